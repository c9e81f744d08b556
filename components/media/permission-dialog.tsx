import type { ReactElement } from "react";
import { Dialog } from "@/components/ui/dialog";
import { useDevice } from "@/contexts/device";
import type { PermissionKind } from "@/src/ports/media";

const WORDING: Record<PermissionKind, { title: string; need: string }> = {
	microphone: {
		title: "Microphone is off",
		need: "Alcove needs the microphone for calls and voice notes.",
	},
	camera: {
		title: "Camera is off",
		need: "Alcove needs the camera for photos, video calls and QR codes.",
	},
	gallery: {
		title: "Saving photos is off",
		need: "Alcove needs your permission to add a photo to your gallery.",
	},
};

interface PermissionDialogProps {
	kind: PermissionKind;
	onClose: () => void;
}

export function PermissionDialog({ kind, onClose }: PermissionDialogProps): ReactElement {
	const { launcher } = useDevice();
	const { title, need } = WORDING[kind];
	return (
		<Dialog
			title={title}
			message={`${need} Enable it in your phone’s settings.`}
			confirm={{ label: "Open settings", run: launcher.openSettings }}
			cancelLabel="Not now"
			onClose={onClose}
		/>
	);
}
