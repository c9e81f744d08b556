import type { FileLabel, PlainFiles } from "./files";
import type { Unsubscribe } from "./system";

/** "gallery" is for adding a photo to it. Picking one needs no permission. */
export type PermissionKind = "microphone" | "camera" | "gallery";

export interface Permissions {
	/** Shows the system's question if it is still open, and says whether the app may. */
	request(kind: PermissionKind): Promise<boolean>;
}

/** Hands a plain file to the rest of the phone. */
export type HandOver = (uri: string, label: FileLabel) => Promise<void>;

export interface OtherApps {
	share: HandOver;
	open: HandOver;
	/** Null where that would need access to all of the phone's storage, as before Android 11. */
	saveToGallery: HandOver | null;
}

/** The app's own plain copy of a file. */
export interface PickedFile extends FileLabel {
	uri: string;
}

/** Each gives nothing if the user cancels. */
export interface Pickers {
	photos(most: number): Promise<string[]>;
	documents(): Promise<PickedFile[]>;
}

export interface ShrunkPhoto {
	uri: string;
	/** WebP if it has transparency. */
	mime: "image/jpeg" | "image/webp";
	width: number;
	height: number;
	/** A tiny JPEG in base64. */
	thumbnail: string;
}

export interface Recorder {
	/** The present loudness in dBFS: 0 at most. */
	loudness(): number;
	stop(): Promise<{ uri: string; mime: "audio/mp4" | "audio/webm" }>;
}

export interface PlayerStatus {
	state: "playing" | "paused" | "ended" | "failed";
	positionMs: number;
}

export interface Player {
	seek(positionMs: number): Promise<void>;
	setRate(rate: number): void;
	play(): void;
	close(): Promise<void>;
}

/** One thing at a time may use the microphone or the speaker, whichever profile it belongs to. */
export interface AudioFocus {
	/** Stops whatever had it. Rejects with "in_call" during a call. */
	take(onLost: () => Promise<void> | void): Promise<void>;
	/** Resolves once recording and playback have stopped. Neither can start until the release. */
	holdForCall(): Promise<Unsubscribe>;
}

/** The part of a device that deals in sound, pictures and files. */
export interface MediaPorts {
	permissions: Permissions;
	plainFiles: PlainFiles;
	otherApps: OtherApps;
	pickers: Pickers;
	/** A smaller, upright copy without metadata. */
	shrinkPhoto(uri: string): Promise<ShrunkPhoto>;
	startRecorder(): Promise<Recorder>;
	openPlayer(uri: string, onStatus: (status: PlayerStatus) => void): Promise<Player>;
	audioFocus: AudioFocus;
}
