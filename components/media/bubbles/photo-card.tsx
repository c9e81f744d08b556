import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { clamp } from "react-native-reanimated";
import { useMessageControls } from "@/components/conversation/message-controls";
import type { PhotoDetails } from "@/src/stores/attachments";
import { radius, space } from "@/theme";
import { Picture } from "../picture";
import { usePhotoUri } from "../usePhotoUri";
import { BubblePart, type FileBodyProps } from "./bubble-part";
import { type Control, RoundControl } from "./round-control";

const TALLEST = 3 / 4;
const WIDEST = 2;

interface PhotoCardProps extends FileBodyProps {
	photo: PhotoDetails;
	transfer: Control | undefined;
}

export function PhotoCard({ photo, transfer, ...bubble }: PhotoCardProps): ReactElement {
	const uri = usePhotoUri(bubble.message);
	const controls = useMessageControls();
	return (
		<View
			style={[styles.frame, { aspectRatio: clamp(photo.width / photo.height, TALLEST, WIDEST) }]}
		>
			<Picture
				source={`data:image/jpeg;base64,${photo.thumbnail}`}
				accessibilityLabel=""
				blurRadius={2}
			/>
			{uri && (
				<BubblePart
					{...bubble}
					aria-label="View photo"
					pressedScale={1}
					onPress={() => controls.open("photo", bubble.message)}
					style={StyleSheet.absoluteFill}
				>
					<Picture source={uri} accessibilityLabel="Photo" />
				</BubblePart>
			)}
			{transfer && <RoundControl {...bubble} control={transfer} />}
		</View>
	);
}

const styles = StyleSheet.create({
	frame: {
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		marginTop: -space.xs,
		marginBottom: space.xxs,
		marginHorizontal: -(space.sm + space.xxs),
		borderRadius: radius.bubble - space.xs,
	},
});
