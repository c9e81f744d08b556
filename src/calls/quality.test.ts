import { MAX_PARTICIPANTS } from "@alcove/protocol/calls";
import { AUDIO_OVERHEAD, audioEncoding, VIDEO_OVERHEAD, videoEncoding } from "./quality";

const PEER_COUNTS = Array.from({ length: MAX_PARTICIPANTS - 1 }, (_, index) => index + 1);

test("at every size, all that is sent fits in 2.5 Mbit/s, and a larger call never gets more", () => {
	for (const count of PEER_COUNTS) {
		const video = videoEncoding(count, 720);
		const sound = audioEncoding(count).maxBitrate + AUDIO_OVERHEAD;
		expect(count * (sound + video.maxBitrate * (1 + VIDEO_OVERHEAD))).toBeLessThanOrEqual(
			2_500_000,
		);
		expect(video.maxBitrate).toBeGreaterThan(90_000);

		const next = videoEncoding(count + 1, 720);
		expect(next.maxBitrate).toBeLessThan(video.maxBitrate);
		expect(next.scaleResolutionDownBy).toBeGreaterThanOrEqual(video.scaleResolutionDownBy);
	}
});

test("a small camera is never scaled up", () => {
	expect(videoEncoding(1, 240).scaleResolutionDownBy).toBe(1);
});
