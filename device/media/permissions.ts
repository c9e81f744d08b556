import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import { Camera } from "expo-camera";
import { getPermissionsAsync, requestPermissionsAsync } from "expo-media-library";
import type { PermissionKind, Permissions } from "@/src/ports/media";

type Question = () => Promise<{ granted: boolean }>;

const ADD_ONLY = true;

const QUESTIONS: Record<PermissionKind, { check: Question; ask: Question }> = {
	microphone: { check: getRecordingPermissionsAsync, ask: requestRecordingPermissionsAsync },
	camera: { check: Camera.getCameraPermissionsAsync, ask: Camera.requestCameraPermissionsAsync },
	gallery: {
		check: () => getPermissionsAsync(ADD_ONLY),
		ask: () => requestPermissionsAsync(ADD_ONLY),
	},
};

export const permissions: Permissions = {
	async request(kind) {
		// On Android, asking pauses the app even when there is nothing to ask.
		const { check, ask } = QUESTIONS[kind];
		return (await check()).granted || (await ask()).granted;
	},
};
