import { type ComponentType, createContext, type Ref, use } from "react";
import type { Stream } from "@/src/ports/webrtc";

export interface CallVideoProps {
	stream: Stream;
	isMirrored: boolean;
	/** Drawn on top of another video, which Android has to be told. */
	isInset: boolean;
}

export interface Shutter {
	/** Gives the photo's URI. */
	capture(): Promise<string | undefined>;
}

export interface PhotoCameraProps {
	ref: Ref<Shutter>;
	facing: "back" | "front";
	onReady(): void;
	onFailure(): void;
}

export interface QrScannerProps {
	/** Called again and again while a code is in view. */
	onScan: (text: string) => void;
	onFailure: () => void;
}

/** The components with a native half, which an entry point hands in. Each fills its parent. */
export interface NativeViews {
	PhotoCamera: ComponentType<PhotoCameraProps>;
	CallVideo: ComponentType<CallVideoProps>;
	QrScanner: ComponentType<QrScannerProps>;
}

export const NativeViewsContext = createContext<NativeViews | null>(null);

export function useNativeViews(): NativeViews {
	const views = use(NativeViewsContext);
	if (!views) throw new Error("useNativeViews needs a NativeViewsContext above it");
	return views;
}
