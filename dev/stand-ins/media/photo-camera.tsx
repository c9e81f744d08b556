import type { ReactElement } from "react";
import type { PhotoCameraProps } from "@/contexts/native-views";
import { PhotoCamera as PhonePhotoCamera } from "@/device/media/photo-camera";

/** In a browser expo-camera says that it is ready before it has a frame to capture. */
export function PhotoCamera({ onReady, ...props }: PhotoCameraProps): ReactElement {
	return (
		<div onCanPlayThroughCapture={onReady}>
			<PhonePhotoCamera {...props} onReady={() => {}} />
		</div>
	);
}
