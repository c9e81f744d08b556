import type { RosterLabel } from "@alcove/protocol/groups";
import type { SealedMessage } from "@alcove/protocol/messages";
import type { Peer } from "../crypto/identity";
import type { SealedContent } from "../crypto/message";
import { type Reader, savedTable, savedValue, shelf } from "./engine/definitions";
import type { Transaction } from "./engine/transaction";
import type { MessageRef } from "./messages";

/** Someone a message was sealed for, and the session that its key went through, if any. */
export interface Addressee extends Peer {
	sessionId?: string;
}

export interface Sealing {
	content: SealedContent;
	envelopes: { to: Addressee; envelope: string }[];
}

/** A message that the server hasn't acknowledged. It stays here when it fails, for a retry. */
export interface Parcel {
	/** What the server sees. */
	label: Omit<SealedMessage, "nonce" | "ciphertext" | "envelopes"> & { roster?: RosterLabel };
	/** The encoded content. */
	plain: string;
	/** Stored before the first try, so that every try sends the same bytes to the same audience. */
	sealed?: Sealing;
	/** Narrows the audience to the people with these ids. */
	onlyFor?: string[];
	/** Which resend of its original this is, and the identity key that the original was sealed for. */
	resend?: { count: number; publicKey: string };
}

export const parcels = shelf<Parcel>("parcel");

export interface QueueEntry extends MessageRef {
	stamp: number;
	/** The post that it makes or changes. */
	subjectId?: string;
}

export const queue = savedTable<QueueEntry>("queue");

// Beyond any real stamp, so that waiting messages stay at the end of their chat, in order.
const lastQueueStamp = savedValue("lastQueueStamp", 8e15);

/** Returns the stamp that the message has while it waits. */
export function joinQueue(
	tx: Transaction,
	{ id, conversationId }: MessageRef,
	subjectId?: string,
): number {
	const stamp = tx.value(lastQueueStamp) + 1;
	tx.set(lastQueueStamp, stamp);
	tx.put(queue, id, { id, conversationId, stamp, subjectId });
	return stamp;
}

export function queueOf(reader: Reader, conversationId: string): QueueEntry[] {
	return reader
		.all(queue)
		.filter((entry) => entry.conversationId === conversationId)
		.sort((a, b) => a.stamp - b.stamp);
}

export function discardParcel(tx: Transaction, messageId: string): void {
	tx.put(queue, messageId, undefined);
	tx.write(parcels, messageId, undefined);
}
