export interface Clipboard {
	copy(text: string): Promise<void>;
	paste(): Promise<string>;
}

export interface Sharing {
	shareText(text: string): Promise<void>;
}

export type HapticKind = "tap" | "press" | "success" | "error";

export interface Haptics {
	play(kind: HapticKind): void;
}

export interface Launcher {
	openUrl(url: string): Promise<void>;
	/** This app's page in the phone's settings. */
	openSettings(): Promise<void>;
}

export interface AvatarPicker {
	/** A small, square, upright JPEG without metadata, in base64; null if the user cancelled. */
	pick(): Promise<string | null>;
}
