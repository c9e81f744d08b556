import { type ReactElement, useRef, useState } from "react";
import { View } from "react-native";
import { ErrorText } from "@/components/ui/error-text";
import { Header } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { Touchable } from "@/components/ui/touchable";
import { type Shutter, useNativeViews } from "@/contexts/native-views";
import { useAction } from "@/hooks/useAction";
import { radius, size, space, themedStyles } from "@/theme";

interface CameraProps {
	onPhoto: (uri: string) => void;
	onClose: () => void;
}

export function Camera({ onPhoto, onClose }: CameraProps): ReactElement {
	const styles = useStyles();
	const { PhotoCamera } = useNativeViews();
	const shutter = useRef<Shutter>(null);
	const [facing, setFacing] = useState<"back" | "front">("back");
	const [state, setState] = useState<"starting" | "ready" | "failed">("starting");
	const capture = useAction(async () => {
		const uri = await shutter.current?.capture();
		if (uri) onPhoto(uri);
	});

	return (
		<>
			<Header title="Camera" onBack={onClose} />
			<View style={styles.viewfinder}>
				{state === "failed" ? (
					<ErrorText
						centered
						message="The camera couldn’t be started. Another app may be using it."
					/>
				) : (
					<PhotoCamera
						ref={shutter}
						facing={facing}
						onReady={() => setState("ready")}
						onFailure={() => setState("failed")}
					/>
				)}
			</View>
			<View style={styles.controls}>
				<View style={styles.counterweight} />
				<Touchable
					aria-label="Take photo"
					disabled={state !== "ready" || capture.isBusy}
					pressedScale={0.9}
					onPress={capture.run}
					style={styles.ring}
				>
					<View style={styles.disc} />
				</Touchable>
				<IconButton
					label="Switch camera"
					icon="camera-reverse"
					size="md"
					disabled={state !== "ready"}
					onPress={() => setFacing(facing === "back" ? "front" : "back")}
				/>
			</View>
		</>
	);
}

const useStyles = themedStyles((colors) => ({
	viewfinder: {
		width: "100%",
		aspectRatio: 3 / 4,
		flexShrink: 1,
		justifyContent: "center",
		marginVertical: "auto",
	},
	controls: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-around",
		padding: space.xl,
	},
	counterweight: { width: size.control },
	ring: { padding: space.xs, borderWidth: 3, borderRadius: radius.pill, borderColor: colors.text },
	disc: {
		width: size.fab,
		height: size.fab,
		borderRadius: radius.pill,
		backgroundColor: colors.text,
	},
}));
