import { mediaDevices, RTCPeerConnection } from "react-native-webrtc";
import type { WebRtc } from "@/src/ports/webrtc";

export const webrtc: WebRtc = {
	connect: (route) => new RTCPeerConnection(route),
	async capture(request) {
		const stream = await mediaDevices.getUserMedia(request);
		const [track] = stream.getTracks();
		if (!track) throw new Error("Nothing was captured");
		// A track's stop() only disables it here. Releasing is what frees the hardware.
		return { track, stream, release: () => stream.release() };
	},
};
