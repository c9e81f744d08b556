import { AppError } from "../errors";
import type { MediaPorts, Player, PlayerStatus } from "../ports/media";
import { liveValue } from "../stores/engine/definitions";
import type { PlainCopy } from "./plain-file";

export const playbackRate = liveValue("playbackRate", 1);

interface Cue {
	positionMs: number;
	rate: number;
}

export interface Playback {
	seek(positionMs: number): void;
	setRate(rate: number): void;
	stop(): void;
	/** Settles at the sound's end, after `stop`, or when something else takes the speaker. */
	ended: Promise<void>;
}

/** Plays once. A pause is a stop, so that no plain file waits for someone to come back to it. */
export function play(
	{ audioFocus, openPlayer }: MediaPorts,
	sound: PlainCopy,
	from: Cue,
	onPosition: (positionMs: number) => void,
): Playback {
	const cue = { ...from };
	let player: Player | undefined;
	let outcome: PlayerStatus["state"] = "playing";
	let settle = (): void => {};
	const settled = new Promise<void>((resolve) => {
		settle = resolve;
	});

	function follow({ state, positionMs }: PlayerStatus): void {
		if (outcome !== "playing") return;
		outcome = state;
		if (state === "ended") onPosition(0);
		if (state === "playing") onPosition(positionMs);
		else settle();
	}

	const stop = (): void => follow({ state: "paused", positionMs: 0 });

	async function playFile(uri: string): Promise<void> {
		player = await openPlayer(uri, follow);
		try {
			if (cue.positionMs > 0) await player.seek(cue.positionMs);
			player.setRate(cue.rate);
			if (outcome === "playing") player.play();
			await settled;
		} finally {
			const closed = player.close();
			player = undefined;
			await closed;
		}
		if (outcome === "failed") throw new AppError("unplayable");
	}

	async function stopAndWait(): Promise<void> {
		stop();
		await Promise.allSettled([ended]);
	}

	const ended = audioFocus.take(stopAndWait).then(() => sound(playFile));
	return {
		seek(positionMs) {
			cue.positionMs = positionMs;
			player?.seek(positionMs).catch(stop);
		},
		setRate(rate) {
			cue.rate = rate;
			player?.setRate(rate);
		},
		stop,
		ended,
	};
}
