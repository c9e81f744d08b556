import { z } from "zod";
import type { MediaTrack, PeerConnection } from "../ports/webrtc";
import type { Tasks } from "../support/tasks";

const LISTEN_EVERY_MS = 500;

/** A mean amplitude of 2% of the loudest, which is above a quiet room and below a low voice. */
const SPEECH_POWER = 0.02 ** 2;

const soundSoFar = z.object({
	type: z.literal("inbound-rtp"),
	totalAudioEnergy: z.number(),
	totalSamplesDuration: z.number(),
});

export function watchSpeaking(
	tasks: Tasks,
	connection: PeerConnection,
	track: MediaTrack,
	report: (isSpeaking: boolean) => void,
): void {
	let before = { totalAudioEnergy: 0, totalSamplesDuration: 0 };

	async function listen(): Promise<void> {
		(await connection.getStats(track)).forEach((stats) => {
			const now = soundSoFar.safeParse(stats).data;
			if (!now) return;
			const seconds = now.totalSamplesDuration - before.totalSamplesDuration;
			report(now.totalAudioEnergy - before.totalAudioEnergy > SPEECH_POWER * seconds);
			before = now;
		});
	}

	function listenSoon(): void {
		tasks.after(LISTEN_EVERY_MS, () => tasks.detach("listening", listen().finally(listenSoon)));
	}
	listenSoon();
}
