import { directConversationId } from "@alcove/protocol/conversations";
import { account } from "./account";
import { liveTable, savedTable } from "./engine/definitions";
import type { Transaction } from "./engine/transaction";
import type { Message } from "./messages";

/** The stamps up to which the other side has this user's messages. They never go back. */
export interface Ticks {
	delivered: number;
	read: number;
	/** Spans of stamps that the server didn't keep for them, and that stay at "sent". */
	missed?: [first: number, last: number][];
	/** The last of those spans can still grow, since they have taken in nothing after it. */
	isAway?: boolean;
}

/** All that the chat list needs, so that start-up reads no history. */
export interface Chat {
	id: string;
	/** Null in a group, whose name and members are in `groups`. */
	peerId: string | null;
	/** Orders the list, in milliseconds. */
	activeAt: number;
	/** The newest message, with its text cut short. */
	last: Message | null;
	unread: number;
	/** Whose messages have come since the chat was last read. */
	unreadAuthorIds: string[];
	/** The stamps of the newest message received, and of the newest one read. */
	receivedUpTo: number;
	readUpTo: number;
	ticks: Ticks;
}

export const chats = savedTable<Chat>("chats");

/** Who is typing, by conversation. */
export const typists = liveTable<string[]>("typists");

export function ensureDirectChat(tx: Transaction, peerId: string, now: number): Chat {
	return ensureChat(tx, { id: directConversationId(tx.value(account).id, peerId), peerId }, now);
}

export function ensureChat(
	tx: Transaction,
	{ id, peerId }: Pick<Chat, "id" | "peerId">,
	now: number,
): Chat {
	const existing = tx.get(chats, id);
	if (existing) return existing;
	const chat: Chat = {
		id,
		peerId,
		activeAt: now,
		last: null,
		unread: 0,
		unreadAuthorIds: [],
		receivedUpTo: 0,
		readUpTo: 0,
		ticks: { delivered: 0, read: 0 },
	};
	tx.put(chats, id, chat);
	return chat;
}

export type DeliveryStatus = "sending" | "failed" | "refused" | "sent" | "delivered" | "read";

/** Derived from the chat's ticks, so that a receipt rewrites no history. */
export function deliveryStatus({ unsent, stamp }: Message, ticks: Ticks): DeliveryStatus {
	if (unsent) return unsent.state === "queued" ? "sending" : unsent.state;
	if (ticks.missed?.some(([first, last]) => first <= stamp && stamp <= last)) return "sent";
	if (stamp <= ticks.read) return "read";
	return stamp <= ticks.delivered ? "delivered" : "sent";
}
