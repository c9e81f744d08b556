import { chats } from "../stores/chats";
import type { Transaction } from "../stores/engine/transaction";
import { isUnread } from "../stores/history";
import { type Message, type MessageRef, messageKey } from "../stores/messages";
import { walkForward } from "../stores/pages";
import { findMessage } from "../stores/places";
import {
	closeTimeline,
	extendTimeline,
	holdTimeline,
	jumps,
	openTimeline,
	openTimelineAt,
	timelines,
	unreadMarks,
} from "../stores/timeline";
import type { ActionContext } from "./context";

async function jumpTo(tx: Transaction, message: Message, isHighlighted: boolean): Promise<void> {
	const serial = (tx.get(jumps, message.conversationId)?.serial ?? 0) + 1;
	tx.put(jumps, message.conversationId, { key: messageKey(message), serial, isHighlighted });
	await openTimelineAt(tx, message);
}

/** Returns the first unread message, if there is one. */
async function markUnread(tx: Transaction, conversationId: string): Promise<Message | undefined> {
	const chat = tx.get(chats, conversationId);
	if (!chat?.unread) return undefined;
	let first: Message | undefined;
	await walkForward(tx, conversationId, chat.readUpTo + 1, (message) => {
		if (isUnread(tx, message)) first = message;
		return !first;
	});
	tx.put(unreadMarks, conversationId, first && { key: messageKey(first), count: chat.unread });
	return first;
}

/**
 * Brings a chat into `timelines` until `closeChat`: at the given message, or else at the first
 * unread one, or else at its end.
 */
export function openChat(
	{ store }: ActionContext,
	conversationId: string,
	messageId?: string,
): Promise<void> {
	return store.transact(async (tx) => {
		const firstUnread = await markUnread(tx, conversationId);
		const wanted = messageId ? await findMessage(tx, { conversationId, id: messageId }) : undefined;
		const start = wanted ?? firstUnread;
		await (start ? jumpTo(tx, start, start === wanted) : openTimeline(tx, conversationId));
	});
}

/** Reads what `openChat` will need from the disk, and changes nothing. */
export function prepareChat({ store, tasks }: ActionContext, conversationId: string): void {
	const reading = store.transact(async (tx) => {
		if (tx.get(timelines, conversationId)) return;
		await openTimeline(tx, conversationId);
		closeTimeline(tx, conversationId);
	});
	tasks.detach("preparing a chat", reading);
}

/** Moves an open chat to a message, however old. Does nothing if the message is gone. */
export function showMessage({ store }: ActionContext, ref: MessageRef): Promise<void> {
	return store.transact(async (tx) => {
		const message = await findMessage(tx, ref);
		if (message) await jumpTo(tx, message, true);
	});
}

export function showLatestMessages(
	{ store }: ActionContext,
	conversationId: string,
): Promise<void> {
	return store.transact((tx) => openTimeline(tx, conversationId));
}

export function showOlderMessages({ store }: ActionContext, conversationId: string): Promise<void> {
	return store.transact((tx) => extendTimeline(tx, conversationId, "older"));
}

export function showNewerMessages({ store }: ActionContext, conversationId: string): Promise<void> {
	return store.transact((tx) => extendTimeline(tx, conversationId, "newer"));
}

export function stopFollowing({ store }: ActionContext, conversationId: string): Promise<void> {
	return store.transact((tx) => holdTimeline(tx, conversationId));
}

export function closeChat({ store, tasks }: ActionContext, conversationId: string): void {
	const closing = store.transact((tx) => {
		tx.put(unreadMarks, conversationId, undefined);
		tx.put(jumps, conversationId, undefined);
		closeTimeline(tx, conversationId);
	});
	tasks.detach("closing a chat", closing);
}
