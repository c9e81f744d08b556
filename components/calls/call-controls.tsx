import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { useClient } from "@/contexts/client";
import { setCamera, setMuted, setSpeaker, switchCamera } from "@/src/actions/calls";
import type { CurrentCall } from "@/src/stores/calls";
import { space } from "@/theme";
import { useCallPermissions } from "./useCallPermissions";

const ROOM_FOR_LARGE_BUTTONS = 370;

const litIf = (isOn: boolean): "primary" | "secondary" => (isOn ? "primary" : "secondary");

export function CallControls({ call }: { call: CurrentCall }): ReactElement {
	const { isMuted, isSpeakerOn } = call;
	const hasCamera = call.facing !== null;
	const client = useClient();
	const { askForCamera } = useCallPermissions();
	const size = useWindowDimensions().width < ROOM_FOR_LARGE_BUTTONS ? "md" : "lg";
	return (
		<View style={styles.row}>
			<IconButton
				label={isMuted ? "Unmute" : "Mute"}
				icon={isMuted ? "mic-off" : "mic"}
				variant={litIf(isMuted)}
				size={size}
				onPress={() => setMuted(client, !isMuted)}
			/>
			<IconButton
				label={hasCamera ? "Turn camera off" : "Turn camera on"}
				icon={hasCamera ? "videocam" : "videocam-off"}
				variant={litIf(hasCamera)}
				size={size}
				onPress={async () => setCamera(client, hasCamera ? "off" : await askForCamera())}
			/>
			<IconButton
				label="Switch camera"
				icon="camera-reverse"
				size={size}
				disabled={!hasCamera}
				onPress={() => switchCamera(client)}
			/>
			<IconButton
				label={isSpeakerOn ? "Turn speaker off" : "Turn speaker on"}
				icon={isSpeakerOn ? "volume-high" : "volume-low"}
				variant={litIf(isSpeakerOn)}
				size={size}
				onPress={() => setSpeaker(client, !isSpeakerOn)}
			/>
			<View style={styles.putDown}>
				<IconButton
					label="Hang up"
					icon="call"
					variant="danger"
					size={size}
					onPress={client.calls.hangUp}
				/>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", justifyContent: "center", gap: space.sm },
	putDown: { transform: [{ rotate: "135deg" }] },
});
