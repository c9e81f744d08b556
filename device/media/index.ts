import { AudioModule } from "expo-audio";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { createAudioFocus } from "@/src/media/audio-focus";
import type { Device } from "@/src/ports/device";
import type { MediaPorts, Recorder } from "@/src/ports/media";
import { otherApps } from "./other-apps";
import { permissions } from "./permissions";
import { createPhotoTools } from "./photos";
import { pickers } from "./pickers";
import { plainFiles } from "./plain-files";
import { openSealedFiles } from "./sealed-files";
import { openPlayer, startRecorder, VOICE_OPTIONS } from "./sound";

const AWAKE_TAG = "voice-note";

/** A screen that turned itself off would end a hands-free recording. */
async function recordWithScreenOn(): Promise<Recorder> {
	const recorder = await startRecorder(new AudioModule.AudioRecorder(VOICE_OPTIONS), "audio/mp4");
	void activateKeepAwakeAsync(AWAKE_TAG);
	return {
		...recorder,
		stop: () => recorder.stop().finally(() => void deactivateKeepAwake(AWAKE_TAG)),
	};
}

export const mediaPorts: MediaPorts & Pick<Device, "openSealedFiles" | "avatarPicker"> = {
	permissions,
	plainFiles,
	openSealedFiles,
	otherApps,
	pickers,
	...createPhotoTools(plainFiles),
	startRecorder: recordWithScreenOn,
	openPlayer,
	audioFocus: createAudioFocus(),
};
