import {
	type AudioRecorder,
	type AudioStatus,
	createAudioPlayer,
	type RecordingOptions,
	RecordingPresets,
	setAudioModeAsync,
	setIsAudioActiveAsync,
} from "expo-audio";
import { Platform } from "react-native";
import type { Player, PlayerStatus, Recorder } from "@/src/ports/media";

const STATUS_INTERVAL_MS = 100;
const SESSION = { playsInSilentMode: true, interruptionMode: "doNotMix" } as const;

// AAC in m4a plays everywhere. Android's low-quality preset is AMR, which iOS can't play.
const AAC = RecordingPresets.HIGH_QUALITY;

/** Flat, as a recorder's constructor takes them. */
export const VOICE_OPTIONS: RecordingOptions = {
	...AAC,
	...Platform.select<object>({ ios: AAC.ios, android: AAC.android }),
	numberOfChannels: 1,
	bitRate: 48_000,
	isMeteringEnabled: true,
};

/** Lets other apps' sound resume. Android sees to that itself. */
async function leaveSession(): Promise<void> {
	// iOS reports an error if sound was still running out, but leaves all the same.
	if (Platform.OS === "ios") await setIsAudioActiveAsync(false).catch(() => {});
}

export async function startRecorder(
	recorder: AudioRecorder,
	mime: "audio/mp4" | "audio/webm",
): Promise<Recorder> {
	// While recording is allowed, iOS plays through the earpiece.
	function release(): Promise<void> {
		recorder.release();
		return setAudioModeAsync({ ...SESSION, allowsRecording: false }).then(leaveSession);
	}

	try {
		await setAudioModeAsync({ ...SESSION, allowsRecording: true });
		await recorder.prepareToRecordAsync();
		recorder.record();
	} catch (error) {
		await release();
		throw error;
	}
	return {
		loudness: () => recorder.getStatus().metering ?? Number.NEGATIVE_INFINITY,
		stop: () =>
			recorder
				.stop()
				.then(() => ({ uri: recorder.uri ?? "", mime }))
				.finally(release),
	};
}

export async function openPlayer(
	uri: string,
	onStatus: (status: PlayerStatus) => void,
): Promise<Player> {
	await setAudioModeAsync({ ...SESSION, allowsRecording: false });
	const player = createAudioPlayer(uri, {
		updateInterval: STATUS_INTERVAL_MS,
		// Or it would end the session 100 ms after a pause, under the recording or ring that follows.
		keepAudioSessionActive: true,
	});
	let hasPlayed = false;

	function stateOf(status: AudioStatus): PlayerStatus["state"] | undefined {
		if (status.error) return "failed";
		if (status.didJustFinish) return "ended";
		if (status.playing) return "playing";
		// It also stands still while it loads or seeks. A pause is the system's: unplugged headphones, say.
		return hasPlayed && player.paused && !status.isBuffering ? "paused" : undefined;
	}

	const subscription = player.addListener("playbackStatusUpdate", (status) => {
		const state = stateOf(status);
		hasPlayed ||= status.playing;
		if (state) onStatus({ state, positionMs: status.currentTime * 1000 });
	});
	return {
		seek(positionMs) {
			hasPlayed = false;
			return player.seekTo(positionMs / 1000);
		},
		setRate: (rate) => player.setPlaybackRate(rate, "high"),
		play: () => player.play(),
		close() {
			subscription.remove();
			player.pause();
			player.remove();
			player.release();
			return leaveSession();
		},
	};
}
