import { CameraView } from "expo-camera";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { QrScannerProps } from "@/contexts/native-views";

export function QrScanner({ onScan, onFailure }: QrScannerProps): ReactElement {
	return (
		<CameraView
			style={StyleSheet.absoluteFill}
			barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
			onBarcodeScanned={({ data }) => onScan(data)}
			onMountError={onFailure}
		/>
	);
}
