import type { NativeViews } from "@/contexts/native-views";
import { CallVideo } from "./call-video";

export const views: NativeViews = {
	CallVideo,
};
