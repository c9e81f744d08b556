import type { FileSecret } from "../crypto/file";
import type { ErrorCode } from "../errors";
import type { Message } from "./messages";

/** A blob on the server, and what opens it. */
export interface Attachment extends FileSecret {
	id: string;
}

export interface PhotoDetails {
	type: "image";
	mime: "image/jpeg" | "image/webp" | "image/gif";
	width: number;
	height: number;
	/** A tiny JPEG in base64. */
	thumbnail: string;
	text: string;
}

export interface DocumentDetails {
	type: "file";
	mime: string;
	name: string;
	text: string;
}

export interface VoiceDetails {
	type: "voice";
	mime: "audio/mp4" | "audio/webm";
	durationMs: number;
	/** Loudness from 0 to 100, at even steps. */
	waveform: number[];
}

export type FileDetails = PhotoDetails | DocumentDetails | VoiceDetails;

/** Whether this phone has the file. An error's code says why fetching it stopped. */
export type Presence = "here" | "fetching" | "unfetched" | ErrorCode;

export type FileBody = FileDetails & { file: Attachment; presence: Presence };

export type FileMessage = Message & { body: FileBody };

export function hasFile(message: Message | undefined): message is FileMessage {
	return message !== undefined && "file" in message.body;
}
