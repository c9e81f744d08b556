import { editDrafts, replyDrafts } from "./drafts";
import { liveTable } from "./engine/definitions";
import type { Transaction } from "./engine/transaction";
import { type Message, messageKey, quoteOf } from "./messages";
import { messagesAround, type Reach } from "./pages";
import { findMessage, preloadPlaces } from "./places";

const STEP = 30;
const HALF_STEP = STEP / 2;
const MOST_IN_MEMORY = 4 * STEP;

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
	hasNewer: boolean;
	/** The stamp that it starts at while the reader is away from the end. Null follows the newest. */
	heldFrom: number | null;
	/** The keys of the messages that these or a draft refer to, which are in `shownMessages` too. */
	quotedKeys: string[];
}

export const timelines = liveTable<Timeline>("timelines");

/** Apart from the timeline, so that a change to one message redraws one bubble. */
export const shownMessages = liveTable<Message>("shownMessages");

/** Where a chat's unread messages began when it was opened. */
export const unreadMarks = liveTable<{ key: string; count: number }>("unreadMarks");

export interface Jump {
	key: string;
	/** Tells two jumps to one message apart. */
	serial: number;
	isHighlighted: boolean;
}

/** The message that each open chat was last asked to show. */
export const jumps = liveTable<Jump>("jumps");

export function closeTimeline(tx: Transaction, conversationId: string): void {
	const { items = [], quotedKeys = [] } = tx.get(timelines, conversationId) ?? {};
	for (const key of [...items.map((item) => item.key), ...quotedKeys])
		tx.put(shownMessages, key, undefined);
	tx.put(timelines, conversationId, undefined);
}

async function show(tx: Transaction, conversationId: string, reach: Reach): Promise<void> {
	const { messages, hasOlder, hasNewer } = await messagesAround(tx, conversationId, reach);
	const isHeld = Number.isFinite(reach.pivot);
	const [oldest] = messages;
	if (isHeld && !oldest) return openTimeline(tx, conversationId);

	closeTimeline(tx, conversationId);
	const quotes = messages.flatMap((message) => quoteOf(message) ?? []);
	for (const id of [tx.get(replyDrafts, conversationId), tx.get(editDrafts, conversationId)?.id]) {
		if (id) quotes.push({ conversationId, id });
	}
	const quotedKeys = quotes.map(messageKey);
	await preloadPlaces(tx, quotes);
	for (const quote of quotes)
		tx.put(shownMessages, messageKey(quote), await findMessage(tx, quote));
	for (const message of messages) tx.put(shownMessages, messageKey(message), message);
	tx.put(timelines, conversationId, {
		items: messages.reverse().map((message) => ({
			key: messageKey(message),
			authorId: message.authorId,
			time: message.time,
			isNotice: message.body.type === "notice",
		})),
		hasOlder,
		hasNewer,
		heldFrom: isHeld && oldest ? oldest.stamp : null,
		quotedKeys,
	});
}

/** Shows a chat's newest messages, and follows them. */
export function openTimeline(tx: Transaction, conversationId: string): Promise<void> {
	return show(tx, conversationId, { pivot: Number.POSITIVE_INFINITY, before: STEP, from: 0 });
}

export function openTimelineAt(tx: Transaction, { conversationId, stamp }: Message): Promise<void> {
	return show(tx, conversationId, { pivot: stamp, before: HALF_STEP, from: HALF_STEP });
}

/** Stops following, so that new messages push out none of those being read. */
export function holdTimeline(tx: Transaction, conversationId: string): void {
	const oldest = tx.get(timelines, conversationId)?.items.at(-1);
	const heldFrom = oldest && tx.get(shownMessages, oldest.key)?.stamp;
	if (heldFrom !== undefined) tx.patch(timelines, conversationId, { heldFrom });
}

/** Adds a step at one end. Past the most that memory holds, it drops as many at the other. */
export async function extendTimeline(
	tx: Transaction,
	conversationId: string,
	towards: "older" | "newer",
): Promise<void> {
	const { items = [] } = tx.get(timelines, conversationId) ?? {};
	const edge = tx.get(shownMessages, items.at(towards === "older" ? -1 : 0)?.key ?? "");
	if (!edge) return;
	const kept = Math.min(items.length, MOST_IN_MEMORY - STEP);
	await show(
		tx,
		conversationId,
		towards === "older"
			? { pivot: edge.stamp, before: STEP, from: kept }
			: { pivot: edge.stamp + 1, before: kept, from: STEP },
	);
}

export async function refreshTimeline(tx: Transaction, conversationId: string): Promise<void> {
	const timeline = tx.get(timelines, conversationId);
	if (!timeline) return;
	if (timeline.heldFrom === null) return openTimeline(tx, conversationId);
	const from = timeline.hasNewer ? timeline.items.length : MOST_IN_MEMORY;
	await show(tx, conversationId, { pivot: timeline.heldFrom, before: 0, from });
}
