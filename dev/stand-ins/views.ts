import type { NativeViews } from "@/contexts/native-views";
import { PhotoCamera } from "@/device/media/photo-camera";
import { CallVideo } from "./call-video";
import { QrScanner } from "./qr-scanner";

export const views: NativeViews = {
	PhotoCamera,
	CallVideo,
	QrScanner,
};
