import type { NativeViews } from "@/contexts/native-views";
import { CallVideo } from "./call-video";
import { PhotoCamera } from "./media/photo-camera";
import { QrScanner } from "./qr-scanner";

export const views: NativeViews = {
	PhotoCamera,
	CallVideo,
	QrScanner,
};
