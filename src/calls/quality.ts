import type { Encoding } from "../ports/webrtc";

/** Everyone sends a copy to everyone else, so this is shared among the others. */
export const UPLOAD_BUDGET = 2_500_000;

/** IP, UDP, TURN and SRTP headers: on sound's 50 packets a second, and as a share of video. */
export const AUDIO_OVERHEAD = 30_000;
export const VIDEO_OVERHEAD = 0.15;

const MOST_VIDEO_BITRATE = 1_700_000;

const SMALLEST_PICTURE = { lines: 180, maxFramerate: 12 };
const PICTURES = [
	{ needs: 1_200_000, lines: 720, maxFramerate: 30 },
	{ needs: 800_000, lines: 480, maxFramerate: 24 },
	{ needs: 400_000, lines: 360, maxFramerate: 24 },
	{ needs: 200_000, lines: 240, maxFramerate: 15 },
];

export function audioEncoding(peerCount: number): { maxBitrate: number } {
	return { maxBitrate: peerCount < 8 ? 32_000 : 24_000 };
}

/** `cameraLines` is the shorter side of what the camera gives. */
export function videoEncoding(
	peerCount: number,
	cameraLines: number,
): Record<keyof Encoding, number> {
	const share = UPLOAD_BUDGET / peerCount - audioEncoding(peerCount).maxBitrate - AUDIO_OVERHEAD;
	const maxBitrate = Math.min(Math.floor(share / (1 + VIDEO_OVERHEAD)), MOST_VIDEO_BITRATE);
	const { lines, maxFramerate } =
		PICTURES.find(({ needs }) => needs <= maxBitrate) ?? SMALLEST_PICTURE;
	return { maxBitrate, maxFramerate, scaleResolutionDownBy: Math.max(cameraLines / lines, 1) };
}
