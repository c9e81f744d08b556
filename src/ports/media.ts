import type { FileLabel, PlainFiles } from "./files";

/** "gallery" is for adding a photo to it. Picking one needs no permission. */
export type PermissionKind = "microphone" | "camera" | "gallery";

export interface Permissions {
	/** Shows the system's question if it is still open, and says whether the app may. */
	request(kind: PermissionKind): Promise<boolean>;
}

/** Hands a plain file to the rest of the phone. */
export interface OtherApps {
	share(uri: string, label: FileLabel): Promise<void>;
}

/** The part of a device that deals in sound, pictures and files. */
export interface MediaPorts {
	permissions: Permissions;
	plainFiles: PlainFiles;
	otherApps: OtherApps;
}
