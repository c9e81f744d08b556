import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { MediaStream, RTCView } from "react-native-webrtc";
import type { CallVideoProps } from "@/contexts/native-views";

export function CallVideo({ stream, isMirrored, isInset }: CallVideoProps): ReactElement {
	return (
		<RTCView
			style={StyleSheet.absoluteFill}
			streamURL={stream instanceof MediaStream ? stream.toURL() : undefined}
			objectFit="cover"
			mirror={isMirrored}
			zOrder={isInset ? 1 : 0}
		/>
	);
}
