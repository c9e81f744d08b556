import type { WebRtc } from "@/src/ports/webrtc";

/** The browser's own WebRTC. A phone plays what it receives by itself; a page needs an element. */
class PlayingConnection extends RTCPeerConnection {
	readonly #speaker = new Audio();

	constructor(configuration: RTCConfiguration) {
		super(configuration);
		this.#speaker.autoplay = true;
		this.addEventListener("track", ({ track }) => {
			if (track.kind === "audio") this.#speaker.srcObject = new MediaStream([track]);
		});
	}

	override close(): void {
		this.#speaker.srcObject = null;
		super.close();
	}
}

export const webrtc: WebRtc = {
	connect: (route) => new PlayingConnection(route),
	async capture(request) {
		const stream = await navigator.mediaDevices.getUserMedia(request);
		const [track] = stream.getTracks();
		if (!track) throw new Error("Nothing was captured");
		return { track, stream, release: () => track.stop() };
	},
};
