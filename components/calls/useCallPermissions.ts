import { useDevice } from "@/contexts/device";
import { usePermission } from "@/hooks/usePermission";
import type { CameraChoice } from "@/src/actions/calls";

interface CallPermissions {
	/** Runs `start` only if the microphone is allowed. A refused camera doesn't stop a call. */
	whenAllowed(wantsCamera: boolean, start: (camera: CameraChoice) => Promise<void>): Promise<void>;
	askForCamera(): Promise<CameraChoice>;
	microphone: ReturnType<typeof usePermission>;
}

export function useCallPermissions(): CallPermissions {
	const { permissions } = useDevice();
	const microphone = usePermission("microphone");

	async function askForCamera(): Promise<CameraChoice> {
		return (await permissions.request("camera")) ? "on" : "denied";
	}

	return {
		async whenAllowed(wantsCamera, start) {
			if (await microphone.request()) await start(wantsCamera ? await askForCamera() : "off");
		},
		askForCamera,
		microphone,
	};
}
