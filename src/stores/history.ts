import { firstCharacters } from "@alcove/protocol/text";
import { distinct } from "../support/lists";
import { account } from "./account";
import { chats } from "./chats";
import { channel } from "./engine/definitions";
import type { Transaction } from "./engine/transaction";
import { trackExpiry } from "./expiries";
import type { Message, MessageRef } from "./messages";
import { pageAt, savePage, walkBack } from "./pages";
import { findMessage, setPlace } from "./places";
import { forgetResends } from "./resends";
import { refreshTimeline } from "./timeline";
import { trackFile } from "./transfers";

const PREVIEW_CHARACTERS = 120;

/** Each message that is added, changed or removed. */
export const changedMessages = channel<MessageRef>("changedMessages");

export async function newestMessage(
	tx: Transaction,
	conversationId: string,
	matches: (message: Message) => boolean = () => true,
): Promise<Message | undefined> {
	let found: Message | undefined;
	await walkBack(tx, conversationId, (message) => {
		if (matches(message)) found = message;
		return !found;
	});
	return found;
}

/**
 * A place for something that has no stamp from the server: after all that the chat shows, and
 * before whatever comes next, however wrong this device's clock is.
 */
export async function stampAtEnd(tx: Transaction, conversationId: string): Promise<number> {
	const newest = await newestMessage(
		tx,
		conversationId,
		({ unsent }) => unsent?.state !== "queued",
	);
	return (newest?.stamp ?? 0) + 1;
}

export function isUnread(
	tx: Transaction,
	{ conversationId, authorId, stamp, body }: Message,
): boolean {
	if (body.type === "notice" || body.type === "retracted") return false;
	return (
		authorId !== tx.value(account).id && stamp > (tx.get(chats, conversationId)?.readUpTo ?? 0)
	);
}

function abridge(message: Message): Message {
	if (!("text" in message.body)) return message;
	const text = firstCharacters(message.body.text, PREVIEW_CHARACTERS);
	return { ...message, body: { ...message.body, text } };
}

async function summarise(tx: Transaction, conversationId: string): Promise<void> {
	const last = await newestMessage(tx, conversationId);
	tx.patch(
		chats,
		conversationId,
		last ? { last: abridge(last), activeAt: last.time } : { last: null },
	);
	await refreshTimeline(tx, conversationId);
}

function countUnread(tx: Transaction, message: Message, change: 1 | -1): void {
	const chat = tx.get(chats, message.conversationId);
	if (!chat || !isUnread(tx, message)) return;
	tx.patch(chats, chat.id, {
		unread: chat.unread + change,
		unreadAuthorIds: distinct([...chat.unreadAuthorIds, message.authorId]),
		receivedUpTo: Math.max(chat.receivedUpTo, message.stamp),
	});
}

async function editPage(
	tx: Transaction,
	{ conversationId, id, stamp }: Message,
	edit: (messages: Message[]) => Message[],
): Promise<void> {
	const page = await pageAt(tx, conversationId, stamp);
	await savePage(tx, conversationId, { ...page, messages: edit(page.messages) });
	tx.announce(changedMessages, { conversationId, id });
	tx.finishWith(`summarise/${conversationId}`, () => summarise(tx, conversationId));
}

export async function addMessage(tx: Transaction, message: Message): Promise<void> {
	await setPlace(tx, message, message.stamp);
	countUnread(tx, message, 1);
	trackExpiry(tx, message);
	await editPage(tx, message, (messages) => {
		const index = messages.findLastIndex(({ stamp }) => stamp <= message.stamp) + 1;
		return [...messages.slice(0, index), message, ...messages.slice(index)];
	});
}

async function takeOut(tx: Transaction, stored: Message): Promise<void> {
	await setPlace(tx, stored, null);
	trackFile(tx, stored);
	countUnread(tx, stored, -1);
	await editPage(tx, stored, (messages) => messages.filter(({ id }) => id !== stored.id));
}

/** `stored` is the message as `findMessage` gave it in this transaction. */
export function removeMessage(tx: Transaction, stored: Message): Promise<void> {
	forgetResends(tx, stored);
	return takeOut(tx, stored);
}

/** Does nothing if the message is gone. A new stamp moves it. */
export async function updateMessage(
	tx: Transaction,
	ref: MessageRef,
	fields: Partial<Message>,
): Promise<void> {
	const stored = await findMessage(tx, ref);
	if (!stored) return;
	trackFile(tx, stored);
	const updated = { ...stored, ...fields };
	if (updated.body.type === "retracted") forgetResends(tx, stored);
	if (updated.stamp !== stored.stamp) {
		await takeOut(tx, stored);
		return addMessage(tx, updated);
	}
	countUnread(tx, stored, -1);
	countUnread(tx, updated, 1);
	await editPage(tx, stored, (messages) =>
		messages.map((each) => (each.id === stored.id ? updated : each)),
	);
}
