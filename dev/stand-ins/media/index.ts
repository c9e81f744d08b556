import { AudioModule } from "expo-audio";
import { createPhotoTools } from "@/device/media/photos";
import { pickers } from "@/device/media/pickers";
import { openPlayer, startRecorder, VOICE_OPTIONS } from "@/device/media/sound";
import { createAudioFocus } from "@/src/media/audio-focus";
import type { Device } from "@/src/ports/device";
import type { Launcher } from "@/src/ports/interaction";
import type { MediaPorts } from "@/src/ports/media";
import { otherApps } from "./other-apps";
import { createPermissions } from "./permissions";
import { plainFiles } from "./plain-files";
import { openSealedFiles } from "./sealed-files";

// expo-audio's types describe only its phone build.
const WebRecorder: typeof AudioModule.AudioRecorder = Reflect.get(AudioModule, "AudioRecorderWeb");

export function createBrowserMedia(
	deviceName: string,
	launcher: Launcher,
): MediaPorts & Pick<Device, "launcher" | "openSealedFiles" | "avatarPicker"> {
	return {
		...createPermissions(launcher),
		plainFiles,
		openSealedFiles: (folder) => openSealedFiles(encodeURIComponent(`${deviceName}/${folder}`)),
		otherApps,
		pickers,
		...createPhotoTools(plainFiles),
		startRecorder: () => startRecorder(new WebRecorder(VOICE_OPTIONS), "audio/webm"),
		openPlayer,
		audioFocus: createAudioFocus(),
	};
}
