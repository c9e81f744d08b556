import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useAuthorName } from "@/components/conversation/useAuthorName";
import { Button } from "@/components/ui/button";
import { Header } from "@/components/ui/header";
import { Text } from "@/components/ui/text";
import { useDevice } from "@/contexts/device";
import { useFeedback } from "@/contexts/feedback";
import { usePermission } from "@/hooks/usePermission";
import type { HandOver } from "@/src/ports/media";
import { type FileMessage, hasFile, type PhotoDetails } from "@/src/stores/attachments";
import type { Message } from "@/src/stores/messages";
import { column, space } from "@/theme";
import { Darkroom } from "../darkroom";
import { PermissionDialog } from "../permission-dialog";
import { Picture } from "../picture";
import { useHandOver } from "../useHandOver";
import { usePhotoUri } from "../usePhotoUri";
import { Zoom } from "./zoom";

interface PhotoViewerProps {
	message: Message;
	onClose: () => void;
}

export function PhotoViewer({ message, onClose }: PhotoViewerProps): ReactElement | null {
	if (!hasFile(message) || message.body.type !== "image") return null;
	return (
		<Darkroom label="Photo" opensSystemSheets onClose={onClose}>
			<Contents message={message} photo={message.body} onClose={onClose} />
		</Darkroom>
	);
}

interface ContentsProps extends PhotoViewerProps {
	message: FileMessage;
	photo: PhotoDetails;
}

function Contents({ message, photo, onClose }: ContentsProps): ReactElement {
	const { share, saveToGallery } = useDevice().otherApps;
	const { toast } = useFeedback();
	const uri = usePhotoUri(message);
	const gallery = usePermission("gallery");
	const handOver = useHandOver(message);

	const save: HandOver = async (copy, label) => {
		if (!(await gallery.request())) return;
		await saveToGallery?.(copy, label);
		toast("Saved to your photos");
	};

	return (
		<>
			<Header title={useAuthorName(message.authorId)} onBack={onClose} />
			<Zoom aspectRatio={photo.width / photo.height}>
				{uri && <Picture source={uri} accessibilityLabel="Photo" />}
			</Zoom>
			<View style={styles.footer}>
				{photo.text ? (
					<Text centered numberOfLines={3}>
						{photo.text}
					</Text>
				) : null}
				<View style={styles.buttons}>
					{saveToGallery && (
						<Button
							label="Save"
							icon="download"
							variant="secondary"
							style={styles.button}
							onPress={() => handOver.run(save)}
						/>
					)}
					<Button
						label="Share"
						icon="share"
						variant="secondary"
						style={styles.button}
						onPress={() => handOver.run(share)}
					/>
				</View>
			</View>
			{gallery.isRefused && <PermissionDialog kind="gallery" onClose={gallery.dismiss} />}
		</>
	);
}

const styles = StyleSheet.create({
	footer: { ...column, gap: space.md, padding: space.lg },
	buttons: { flexDirection: "row", gap: space.sm },
	button: { flex: 1 },
});
