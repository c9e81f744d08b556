import { type ReactElement, useEffect, useRef } from "react";
import type { CallVideoProps } from "@/contexts/native-views";

export function CallVideo({ stream, isMirrored }: CallVideoProps): ReactElement {
	const video = useRef<HTMLVideoElement>(null);

	useEffect(() => {
		if (video.current && stream instanceof MediaStream) video.current.srcObject = stream;
	}, [stream]);

	return (
		<video
			ref={video}
			autoPlay
			muted
			playsInline
			style={{
				position: "absolute",
				width: "100%",
				height: "100%",
				objectFit: "cover",
				transform: isMirrored ? "scaleX(-1)" : undefined,
			}}
		/>
	);
}
