import type { WebRtc } from "@/src/ports/webrtc";

function refuse(): never {
	throw new Error("Node has no WebRTC");
}

/** A client with this can be rung, but can't answer. */
export const noWebRtc: WebRtc = { connect: refuse, capture: async () => refuse() };
