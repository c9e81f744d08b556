import { liveTable } from "./engine/definitions";
import type { Transaction } from "./engine/transaction";
import { type Message, messageKey } from "./messages";
import { walkBack } from "./pages";

const MESSAGES_PER_STEP = 30;

export interface TimelineItem {
	/** The message's row in `shownMessages`. */
	key: string;
	authorId: string;
	time: number;
	isNotice: boolean;
}

/** The stretch of an open chat that is in memory. */
export interface Timeline {
	/** Newest first. */
	items: TimelineItem[];
	hasOlder: boolean;
	/** The stamp that the reader has scrolled back to. Until then only the newest are kept. */
	reachedStamp: number | null;
}

export const timelines = liveTable<Timeline>("timelines");

/** Apart from the timeline, so that a change to one message redraws one bubble. */
export const shownMessages = liveTable<Message>("shownMessages");

export function closeTimeline(tx: Transaction, conversationId: string): void {
	for (const { key } of tx.get(timelines, conversationId)?.items ?? []) {
		tx.put(shownMessages, key, undefined);
	}
	tx.put(timelines, conversationId, undefined);
}

async function show(
	tx: Transaction,
	conversationId: string,
	atLeast: number,
	backTo: number | null,
): Promise<void> {
	const messages: Message[] = [];
	let hasOlder = false;
	await walkBack(tx, conversationId, (message) => {
		hasOlder = messages.length >= atLeast && (backTo === null || message.stamp < backTo);
		if (!hasOlder) messages.push(message);
		return !hasOlder;
	});

	closeTimeline(tx, conversationId);
	for (const message of messages) tx.put(shownMessages, messageKey(message), message);
	tx.put(timelines, conversationId, {
		items: messages.map((message) => ({
			key: messageKey(message),
			authorId: message.authorId,
			time: message.time,
			isNotice: message.body.type === "notice",
		})),
		hasOlder,
		reachedStamp: backTo === null ? null : (messages.at(-1)?.stamp ?? null),
	});
}

export function openTimeline(tx: Transaction, conversationId: string): Promise<void> {
	return show(tx, conversationId, MESSAGES_PER_STEP, null);
}

export async function extendTimeline(tx: Transaction, conversationId: string): Promise<void> {
	const timeline = tx.get(timelines, conversationId);
	if (!timeline?.hasOlder) return;
	const size = timeline.items.length + MESSAGES_PER_STEP;
	await show(tx, conversationId, size, Number.POSITIVE_INFINITY);
}

export async function refreshTimeline(tx: Transaction, conversationId: string): Promise<void> {
	const timeline = tx.get(timelines, conversationId);
	if (timeline) await show(tx, conversationId, MESSAGES_PER_STEP, timeline.reachedStamp);
}
