import { z } from "zod";
import type { ClientEvent, ServerEvent } from "./contract";
import { bytesExactly, bytesUpTo, id, nothing, publicKey, stamp, stampToTime } from "./fields";

export const MAX_RECIPIENTS = 49;
export const MAX_CIPHERTEXT_BYTES = 65 * 1024;
export const MAX_ENVELOPE_BYTES = 2048;

const AMEND_WINDOW_MS = 60 * 60 * 1000;

/** Whether the author may still change a message for everyone, by the server's clock. */
export function isWithinAmendWindow(messageStamp: number, serverNow: number): boolean {
	return serverNow - stampToTime(messageStamp) <= AMEND_WINDOW_MS;
}

const messageKind = z.enum(["text", "voice", "image", "file", "system"]);

export type MessageKind = z.infer<typeof messageKind>;

const envelope = bytesUpTo(MAX_ENVELOPE_BYTES);

/** Counts a group's changes. */
export const epoch = z.int32().nonnegative();

const sealedContent = {
	conversationId: id,
	kind: messageKind,
	ciphertext: bytesUpTo(MAX_CIPHERTEXT_BYTES),
	nonce: bytesExactly(24),
};

export const sealedMessage = z.object({
	id,
	...sealedContent,
	/** In a group: the epoch whose roster it was sealed for. An older one is refused. */
	epoch: epoch.optional(),
	/** One for the other person, or at most one for each of a group's other members. */
	envelopes: z.array(z.object({ recipientId: id, envelope })).max(MAX_RECIPIENTS),
	/** The sender's own message that this one deletes for everyone. */
	retracts: id.optional(),
	/** An upload of the sender's, which this message opens to its recipients. */
	attachmentId: id.optional(),
});

export type SealedMessage = z.infer<typeof sealedMessage>;

/** Acknowledged after COMMIT. A message id that is already stored gets its first reply again. */
export const messageSend = {
	name: "message:send",
	payload: sealedMessage,
	reply: z.object({ stamp }),
} satisfies ClientEvent;

/** A message as one recipient gets it. The sender's key comes along, so it outlives the account. */
export const messageNews = z.object({
	type: z.literal("message"),
	messageId: id,
	senderId: id,
	senderKey: publicKey,
	stamp,
	...sealedContent,
	envelope,
});

export type IncomingMessage = z.infer<typeof messageNews>;

/** Stands where messages weren't kept: they expired, or too many of their sender's were waiting. */
export const gapNews = z.object({
	type: z.literal("gap"),
	conversationId: id,
	senderId: id,
	stamp,
});

export type Gap = z.infer<typeof gapNews>;

/**
 * `userIds` have all of this mailbox owner's messages in the conversation, up to a stamp. "missed"
 * makes an exception of the one with that very stamp, which the server didn't keep for them.
 */
export const receiptNews = z.object({
	type: z.literal("receipt"),
	conversationId: id,
	userIds: z.array(id).max(MAX_RECIPIENTS),
	status: z.enum(["delivered", "read", "missed"]),
	upTo: stamp,
});

export type Receipt = z.infer<typeof receiptNews>;

/** Only the authors of what was newly read are told, so receipts grow no faster than a group. */
export const receiptRead = {
	name: "receipt:read",
	payload: z.object({
		conversationId: id,
		upTo: stamp,
		authorIds: z.array(id).min(1).max(MAX_RECIPIENTS),
	}),
	reply: nothing,
} satisfies ClientEvent;

const typingState = z.object({ conversationId: id, isTyping: z.boolean() });

export const typingReport = {
	name: "typing",
	payload: typingState,
	reply: nothing,
} satisfies ClientEvent;

export const typingSeen = {
	name: "typing",
	payload: typingState.extend({ userId: id }),
} satisfies ServerEvent;
