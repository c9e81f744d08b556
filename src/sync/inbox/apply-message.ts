import { typeOf } from "../../content";
import { post } from "../../content/content-type";
import { chats } from "../../stores/chats";
import type { Transaction } from "../../stores/engine/transaction";
import { isUnread, removeMessage } from "../../stores/history";
import type { MessageOrigin } from "../../stores/messages";
import { walkForward } from "../../stores/pages";
import { people } from "../../stores/people";
import { findMessage } from "../../stores/places";
import { withTimer } from "../../stores/timers";
import { oweRelease } from "../../stores/transfers";
import { distinct } from "../../support/lists";
import type { SyncContext } from "../context";
import { hasExpired } from "../expiry";
import { keepIfEarly, stopAwaiting } from "../resends/awaiting";
import type { OpenedMessage } from "../sealing/open";

/** Its own timer can't be read, so it takes the chat's. */
export function postPlaceholder(
	tx: Transaction,
	origin: MessageOrigin,
	type: "unreadable" | "unsupported",
): Promise<void> {
	return post(tx, origin, withTimer(tx, origin.conversationId, { type }));
}

async function applyContent(
	context: SyncContext,
	tx: Transaction,
	{ origin, senderKey, content }: OpenedMessage,
): Promise<void> {
	if (typeof content === "string") return postPlaceholder(tx, origin, content);
	if (hasExpired(context, origin, content)) {
		if ("file" in content) oweRelease(tx, content.file);
		return;
	}
	if (await keepIfEarly(tx, { origin, senderKey, content })) return;

	const type = typeOf(content);
	const isUnderPinnedKey = tx.get(people, origin.authorId)?.publicKey === senderKey;
	if (type.role === "post" || isUnderPinnedKey) await type.apply(tx, origin, content);
}

/** A post that lands among those already read would be missed, so the chat is unread from there on. */
async function markUnreadFrom(tx: Transaction, origin: MessageOrigin): Promise<void> {
	const { conversationId, stamp } = origin;
	const chat = tx.get(chats, conversationId);
	if (!chat || chat.readUpTo < stamp || !(await findMessage(tx, origin))) return;
	tx.patch(chats, chat.id, { readUpTo: stamp - 1 });
	const authorIds: string[] = [];
	await walkForward(tx, chat.id, stamp, (message) => {
		if (isUnread(tx, message)) authorIds.push(message.authorId);
		return true;
	});
	tx.patch(chats, chat.id, { unread: authorIds.length, unreadAuthorIds: distinct(authorIds) });
}

async function applyResent(
	context: SyncContext,
	tx: Transaction,
	message: OpenedMessage,
): Promise<void> {
	const { origin, content } = message;
	const awaited = await stopAwaiting(tx, origin);
	if (!awaited) return;
	const placeholder = await findMessage(tx, origin);
	if (placeholder) await removeMessage(tx, placeholder);
	// Or an author could slip a post into the past, where nothing had stood.
	else if (typeof content === "string" || typeOf(content).role === "post") return;
	for (const each of [message, ...awaited.followers]) await applyContent(context, tx, each);
	await markUnreadFrom(tx, origin);
}

/** Shows a post or carries out an instruction. */
export function applyMessage(
	context: SyncContext,
	tx: Transaction,
	message: OpenedMessage,
): Promise<void> {
	return message.isResent ? applyResent(context, tx, message) : applyContent(context, tx, message);
}
