import { z } from "zod";
import { callNews } from "./calls";
import type { ClientEvent, Endpoint, ServerEvent } from "./contract";
import { id, nothing } from "./fields";
import { groupNews } from "./groups";
import { gapNews, messageNews, receiptNews } from "./messages";
import { resendNews } from "./resends";

/** Everything a mailbox entry can say. None of it holds a name or a Secure ID. */
export const news = z.discriminatedUnion("type", [
	messageNews,
	receiptNews,
	gapNews,
	resendNews,
	callNews,
	...groupNews,
	z.object({ type: z.literal("profile_changed"), userId: id }),
	z.object({ type: z.literal("account_deleted"), userId: id }),
	// Keeps the place of a message that was erased before this mailbox's owner fetched it.
	z.object({ type: z.literal("erased") }),
]);

export type News = z.infer<typeof news>;

/** An entry's place in a mailbox. Its random tag shows when a restored server has reused a position. */
const cursor = z.object({
	position: z.int().nonnegative(),
	tag: z.int().nonnegative(),
});

export type Cursor = z.infer<typeof cursor>;

export const MAILBOX_START: Cursor = { position: 0, tag: 0 };

export type MailboxEntry = Cursor & News;

/** An entry whose place is known but whose news is unchecked, so a bad one can be stepped over. */
const placedEntry = cursor.loose();

export type PlacedEntry = z.infer<typeof placedEntry>;

export function formatCursor({ position, tag }: Cursor): string {
	return `${position}.${tag}`;
}

const cursorParameter = z
	.string()
	.regex(/^(0|\d{1,15}\.\d{1,15})?$/, "Expected <position>.<tag>")
	.default("")
	.transform((text): Cursor => {
		const [position = 0, tag = 0] = text.split(".").map(Number);
		return { position, tag };
	});

export const mailSince = {
	method: "GET",
	path: "/messages",
	query: z.object({ since: cursorParameter }),
	response: z.object({
		entries: z.array(placedEntry),
		hasMore: z.boolean(),
		/** Set when `since` is not in this mailbox; the entries then follow this cursor instead. */
		rewoundTo: cursor.optional(),
	}),
} satisfies Endpoint;

/** One commit's entries for one mailbox, in order. */
export const messageNew = {
	name: "message:new",
	payload: z.array(placedEntry),
} satisfies ServerEvent;

/** As `message:new`, for a commit that brought this mailbox only receipts. */
export const messageReceipt = { ...messageNew, name: "message:receipt" } satisfies ServerEvent;

/** The device has stored all up to this cursor. The senders of those messages get receipts. */
export const receiptDelivered = {
	name: "receipt:delivered",
	payload: cursor,
	reply: nothing,
} satisfies ClientEvent;

/** Asks for the mailbox's last position, the server's time in milliseconds and its generation. */
export const heartbeat = {
	name: "heartbeat",
	payload: nothing,
	reply: z.object({ position: z.int().nonnegative(), now: z.int().nonnegative(), generation: id }),
} satisfies ClientEvent;
