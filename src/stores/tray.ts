import type { DocumentDetails, PhotoDetails, VoiceDetails } from "./attachments";
import { liveTable } from "./engine/definitions";

/** A plain file that is about to be sent. */
export interface Unsent<Details> {
	uri: string;
	size: number;
	details: Details;
}

export type TrayItem = Unsent<PhotoDetails | DocumentDetails>;

export type Take = Unsent<VoiceDetails>;

// Both are by conversation, and outside any screen, so that they survive a lock.

/** What has been picked, to look over before sending. */
export const trays = liveTable<TrayItem[]>("trays");

/** A finished recording, to send or discard. */
export const takes = liveTable<Take>("takes");
