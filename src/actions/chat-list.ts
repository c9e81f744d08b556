import { eraseCalls } from "../stores/call-log";
import { chatMarks, FOREVER, markChat } from "../stores/chat-marks";
import { chats } from "../stores/chats";
import { drafts, replyDrafts } from "../stores/drafts";
import type { Transaction } from "../stores/engine/transaction";
import { stampAtEnd } from "../stores/history";
import type { Message } from "../stores/messages";
import { walkBack } from "../stores/pages";
import { hasLeft } from "../stores/participants";
import { ownRuns } from "../stores/places";
import { forgetGroup } from "../sync/groups/adopt";
import type { ActionContext } from "./context";
import { discardMessage } from "./messages";

// Few enough that deleting a long history holds up neither the screen nor incoming mail.
const ERASED_PER_WRITE = 250;

export function setPinned(
	{ store, clock }: ActionContext,
	conversationId: string,
	isPinned: boolean,
): Promise<void> {
	const pinnedAt = isPinned ? clock.serverNow() : undefined;
	return store.transact((tx) => markChat(tx, conversationId, { pinnedAt, putAway: undefined }));
}

/** `duration` is in milliseconds, or `FOREVER`. Null unmutes. */
export function muteFor(
	{ store, clock }: ActionContext,
	conversationId: string,
	duration: number | null,
): Promise<void> {
	const mutedUntil = duration ? Math.min(clock.serverNow() + duration, FOREVER) : undefined;
	return store.transact((tx) => markChat(tx, conversationId, { mutedUntil }));
}

export function setArchived(
	{ store }: ActionContext,
	conversationId: string,
	isArchived: boolean,
): Promise<void> {
	const putAway = isArchived ? "archived" : undefined;
	return store.transact((tx) => markChat(tx, conversationId, { putAway, pinnedAt: undefined }));
}

function dropFromList(tx: Transaction, conversationId: string): void {
	if (hasLeft(tx, conversationId)) {
		tx.put(chats, conversationId, undefined);
		tx.put(ownRuns, conversationId, undefined);
		forgetGroup(tx, conversationId);
		tx.put(chatMarks, conversationId, undefined);
	} else {
		markChat(tx, conversationId, { putAway: "deleted", pinnedAt: undefined });
	}
}

/** Erases the newest messages before the stamp `end`. Returns whether none are left. */
async function eraseSome(tx: Transaction, conversationId: string, end: number): Promise<boolean> {
	const doomed: Message[] = [];
	let hasNews = false;
	await walkBack(tx, conversationId, (message) => {
		if (message.unsent || message.stamp < end) doomed.push(message);
		else hasNews = true;
		return doomed.length < ERASED_PER_WRITE;
	});
	for (const message of doomed) await discardMessage(tx, message);
	if (doomed.length === ERASED_PER_WRITE) return false;
	if (!hasNews) dropFromList(tx, conversationId);
	return true;
}

/**
 * Erases a chat from this device, with its draft and what hasn't been sent. The user stays in a
 * group, and a message that arrives meanwhile is kept.
 */
export async function eraseChat({ store }: ActionContext, conversationId: string): Promise<void> {
	let end = 0;
	let isDone = await store.transact(async (tx) => {
		end = await stampAtEnd(tx, conversationId);
		tx.put(drafts, conversationId, undefined);
		tx.put(replyDrafts, conversationId, undefined);
		await eraseCalls(tx, conversationId);
		return eraseSome(tx, conversationId, end);
	});
	while (!isDone) isDone = await store.transact((tx) => eraseSome(tx, conversationId, end));
}
