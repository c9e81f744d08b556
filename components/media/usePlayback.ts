import { useEffect, useRef, useState } from "react";
import { useDevice } from "@/contexts/device";
import { useAction } from "@/hooks/useAction";
import { useValue } from "@/hooks/useValue";
import type { PlainCopy } from "@/src/media/plain-file";
import { type Playback, play, playbackRate } from "@/src/media/playback";

interface PlaybackControls {
	isPlaying: boolean;
	positionMs: number;
	start(): void;
	pause(): void;
	seek(positionMs: number): void;
}

/** Plays a voice note for as long as its component is there. */
export function usePlayback(sound: PlainCopy): PlaybackControls {
	const device = useDevice();
	const rate = useValue(playbackRate);
	const [positionMs, setPositionMs] = useState(0);
	const playback = useRef<Playback>(undefined);
	const { run, isBusy } = useAction(() => {
		playback.current = play(device, sound, { positionMs, rate }, setPositionMs);
		return playback.current.ended;
	});

	useEffect(() => playback.current?.setRate(rate), [rate]);
	useEffect(() => () => playback.current?.stop(), []);

	return {
		isPlaying: isBusy,
		positionMs,
		start: run,
		pause: () => playback.current?.stop(),
		seek(toMs) {
			setPositionMs(toMs);
			playback.current?.seek(toMs);
		},
	};
}
