import { MAX_VOICE_MS, WAVEFORM_BARS } from "../content/attachments";
import { AppError } from "../errors";
import type { MediaPorts, Recorder } from "../ports/media";
import type { Clock, Lifecycle } from "../ports/system";
import type { Take } from "../stores/tray";
import { sizeOf } from "./plain-file";

const SAMPLE_INTERVAL_MS = 100;
const SHORTEST_TAKE_MS = 700;
const SILENCE_DBFS = -50;

type RecordingPorts = MediaPorts & { clock: Clock; lifecycle: Lifecycle };

export interface Meter {
	elapsedMs: number;
	/** The latest loudnesses, from 0 to 100, oldest first. */
	levels: number[];
}

export interface Recording {
	stop(): void;
	/**
	 * Settles after `stop`, or by itself at the time limit, for a call or when the app is left.
	 * Rejects, with nothing left on disk, if there is nothing worth sending.
	 */
	take: Promise<Take>;
}

const levelOf = (dbfs: number): number =>
	Math.round(100 * Math.min(1, Math.max(0, 1 - dbfs / SILENCE_DBFS)));

/** The loudest moment of each bar's share of the time. */
function waveformOf(levels: number[]): number[] {
	const step = levels.length / WAVEFORM_BARS;
	return Array.from({ length: WAVEFORM_BARS }, (_, bar) =>
		Math.max(0, ...levels.slice(Math.floor(bar * step), Math.ceil((bar + 1) * step))),
	);
}

async function finish(
	{ plainFiles }: RecordingPorts,
	recorder: Recorder,
	{ elapsedMs, levels }: Meter,
): Promise<Take> {
	const { uri, mime } = await recorder.stop();
	const size = await sizeOf(plainFiles, uri).catch(() => 0);
	if (elapsedMs < SHORTEST_TAKE_MS || size === 0) {
		plainFiles.remove(uri);
		throw new AppError(elapsedMs < SHORTEST_TAKE_MS ? "take_too_short" : "take_empty");
	}
	const durationMs = Math.min(Math.round(elapsedMs), MAX_VOICE_MS);
	return { uri, size, details: { type: "voice", mime, durationMs, waveform: waveformOf(levels) } };
}

export function record(ports: RecordingPorts, onMeter: (meter: Meter) => void): Recording {
	const { clock, lifecycle, audioFocus } = ports;
	let stop = (): void => {};
	const stopped = new Promise<void>((resolve) => {
		stop = resolve;
	});

	async function stopAndWait(): Promise<void> {
		stop();
		await Promise.allSettled([take]);
	}

	async function run(): Promise<Take> {
		await audioFocus.take(stopAndWait);
		const recorder = await ports.startRecorder().catch((cause: unknown) => {
			throw new AppError("microphone_unavailable", { cause });
		});
		// Timed here, because some phones' recorders report no duration at all.
		const startedAt = clock.monotonic();
		const levels: number[] = [];
		const sampling = setInterval(() => {
			const elapsedMs = clock.monotonic() - startedAt;
			levels.push(levelOf(recorder.loudness()));
			if (elapsedMs >= MAX_VOICE_MS) stop();
			else onMeter({ elapsedMs, levels: levels.slice(-WAVEFORM_BARS) });
		}, SAMPLE_INTERVAL_MS);
		const unsubscribe = lifecycle.onChange((phase) => phase === "background" && stop());

		await stopped;
		clearInterval(sampling);
		unsubscribe();
		return finish(ports, recorder, { elapsedMs: clock.monotonic() - startedAt, levels });
	}

	const take = run();
	return { stop, take };
}
