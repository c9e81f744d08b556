import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { MediaStream, MediaStreamTrack, RTCView } from "react-native-webrtc";
import type { CallVideoProps } from "@/contexts/native-views";

export function CallVideo({ track, isMirrored, isInset }: CallVideoProps): ReactElement {
	const [streamUrl, setStreamUrl] = useState<string>();

	useEffect(() => {
		if (!(track instanceof MediaStreamTrack)) return;
		const stream = new MediaStream([track]);
		setStreamUrl(stream.toURL());
		// Only the wrapper is released: the track belongs to the call.
		return () => stream.release(false);
	}, [track]);

	return (
		<RTCView
			style={StyleSheet.absoluteFill}
			streamURL={streamUrl}
			objectFit="cover"
			mirror={isMirrored}
			zOrder={isInset ? 1 : 0}
		/>
	);
}
