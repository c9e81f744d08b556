import type { NativeViews } from "@/contexts/native-views";
import { CallVideo } from "./call-video";
import { QrScanner } from "./qr-scanner";

export const views: NativeViews = {
	CallVideo,
	QrScanner,
};
