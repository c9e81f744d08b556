import { CameraView } from "expo-camera";
import { type ReactElement, useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";
import type { PhotoCameraProps } from "@/contexts/native-views";

export function PhotoCamera({ ref, facing, onReady, onFailure }: PhotoCameraProps): ReactElement {
	const camera = useRef<CameraView>(null);
	useImperativeHandle(ref, () => ({
		capture: async () => (await camera.current?.takePictureAsync())?.uri,
	}));
	return (
		<CameraView
			ref={camera}
			facing={facing}
			flash="auto"
			onCameraReady={onReady}
			onMountError={onFailure}
			style={StyleSheet.absoluteFill}
		/>
	);
}
