import { shelf } from "./engine/definitions";
import type { Transaction } from "./engine/transaction";
import type { Message } from "./messages";
import { type PackedMessages, packMessages, unpackMessages } from "./packed-pages";

const MAX_PAGE_MESSAGES = 64;
// In UTF-16 units of JSON, so at most three times as many bytes.
const MAX_PAGE_LENGTH = 48 * 1024;

/** A chat's messages from the stamp `from` up to the next page's, oldest first. */
export interface Page {
	from: number;
	messages: Message[];
}

// The latest page has a fixed name, so that opening a chat or adding to it reads no index.
const latestPages = shelf<Page>("latest-page");
const olderPages = shelf<PackedMessages>("page");
const olderPageStarts = shelf<number[]>("page-starts");

const pageId = (conversationId: string, from: number): string => `${conversationId}/${from}`;

async function latestPage(tx: Transaction, conversationId: string): Promise<Page> {
	return (await tx.read(latestPages, conversationId)) ?? { from: 0, messages: [] };
}

async function startsOf(tx: Transaction, conversationId: string): Promise<number[]> {
	return (await tx.read(olderPageStarts, conversationId)) ?? [];
}

async function olderPage(tx: Transaction, conversationId: string, from: number): Promise<Page> {
	const packed = await tx.read(olderPages, pageId(conversationId, from));
	return { from, messages: packed ? unpackMessages(conversationId, packed) : [] };
}

/** The page where a message with this stamp belongs. */
export async function pageAt(
	tx: Transaction,
	conversationId: string,
	stamp: number,
): Promise<Page> {
	const latest = await latestPage(tx, conversationId);
	if (stamp >= latest.from) return latest;
	const from = (await startsOf(tx, conversationId)).findLast((start) => start <= stamp) ?? 0;
	return olderPage(tx, conversationId, from);
}

/** The page at a stamp and those before it, newest first. The older ones take one trip to the disk. */
export async function pagesBackFrom(
	tx: Transaction,
	conversationId: string,
	stamp: number,
	count: number,
): Promise<Page[]> {
	const first = await pageAt(tx, conversationId, stamp);
	if (count === 1 || first.from === 0) return [first];
	const starts = (await startsOf(tx, conversationId)).filter((start) => start < first.from);
	const wanted = starts.slice(1 - count).reverse();
	await tx.readMany(
		olderPages,
		wanted.map((from) => pageId(conversationId, from)),
	);
	return [first, ...(await Promise.all(wanted.map((from) => olderPage(tx, conversationId, from))))];
}

/** Walks towards the oldest message, from the newest before a stamp, until `visit` returns false. */
export async function walkBack(
	tx: Transaction,
	conversationId: string,
	visit: (message: Message) => boolean,
	before = Number.POSITIVE_INFINITY,
): Promise<void> {
	for (let stamp = before - 1; stamp >= 0;) {
		const page = await pageAt(tx, conversationId, stamp);
		const earlier = page.messages.filter((message) => message.stamp < before);
		if (!earlier.reverse().every(visit)) return;
		stamp = page.from - 1;
	}
}

/** Walks towards the newest message, from the first at or after a stamp, until `visit` returns false. */
export async function walkForward(
	tx: Transaction,
	conversationId: string,
	from: number,
	visit: (message: Message) => boolean,
): Promise<void> {
	const latest = await latestPage(tx, conversationId);
	for (let stamp = from; ;) {
		const page = await pageAt(tx, conversationId, stamp);
		const later = page.messages.filter((message) => message.stamp >= from);
		if (!later.every(visit) || page.from === latest.from) return;
		stamp = (await startsOf(tx, conversationId)).find((start) => start > page.from) ?? latest.from;
	}
}

/** How many messages to take before the stamp `pivot`, and how many from it on. */
export interface Reach {
	pivot: number;
	before: number;
	from: number;
}

/** Oldest first. Messages with one stamp are taken together, so a stamp can say where to go on. */
export async function messagesAround(
	tx: Transaction,
	conversationId: string,
	{ pivot, before, from }: Reach,
): Promise<{ messages: Message[]; hasOlder: boolean; hasNewer: boolean }> {
	const [older, newer] = [collector(before), collector(from)];
	await walkBack(tx, conversationId, older.visit, pivot);
	await walkForward(tx, conversationId, pivot, newer.visit);
	const messages = [...older.taken.reverse(), ...newer.taken];
	return { messages, hasOlder: older.hasMore, hasNewer: newer.hasMore };
}

interface Collector {
	taken: Message[];
	hasMore: boolean;
	visit(message: Message): boolean;
}

function collector(count: number): Collector {
	const self: Collector = {
		taken: [],
		hasMore: false,
		visit(message) {
			self.hasMore = self.taken.length >= count && self.taken.at(-1)?.stamp !== message.stamp;
			if (!self.hasMore) self.taken.push(message);
			return !self.hasMore;
		},
	};
	return self;
}

function isOverfull({ messages }: Page): boolean {
	return messages.length > MAX_PAGE_MESSAGES || JSON.stringify(messages).length > MAX_PAGE_LENGTH;
}

/** Halves a page until each part fits. Messages with one stamp stay together. */
function split(page: Page): Page[] {
	const { from, messages } = page;
	const middle = messages[messages.length >> 1]?.stamp ?? from;
	const cut = messages.findIndex((message) => message.stamp === middle);
	if (cut <= 0 || !isOverfull(page)) return [page];
	return [
		...split({ from, messages: messages.slice(0, cut) }),
		...split({ from: middle, messages: messages.slice(cut) }),
	];
}

/** Puts `pages` in the place of the older page that starts at `from`. */
async function replaceOlder(
	tx: Transaction,
	conversationId: string,
	from: number,
	pages: Page[],
): Promise<void> {
	const others = (await startsOf(tx, conversationId)).filter((start) => start !== from);
	const starts = [...others, ...pages.map((page) => page.from)].sort((a, b) => a - b);
	tx.write(olderPageStarts, conversationId, starts);
	tx.write(olderPages, pageId(conversationId, from), undefined);
	for (const page of pages) {
		tx.write(olderPages, pageId(conversationId, page.from), packMessages(page.messages));
	}
}

async function rebalance(tx: Transaction, conversationId: string, stamp: number): Promise<void> {
	const page = await pageAt(tx, conversationId, stamp);
	const isLatest = page.from === (await latestPage(tx, conversationId)).from;
	// The first page stays even when empty, so that every stamp has a page.
	const parts = page.messages.length === 0 && page.from > 0 ? [] : split(page);
	if (parts.length === 1) return;
	if (!isLatest) return replaceOlder(tx, conversationId, page.from, parts);

	const heir = parts.pop() ?? (await pageAt(tx, conversationId, page.from - 1));
	tx.write(latestPages, conversationId, heir);
	await replaceOlder(tx, conversationId, heir.from, parts);
	await rebalance(tx, conversationId, heir.from);
}

/** Stores a changed page. It is split or dropped, if need be, as the transaction ends. */
export async function savePage(tx: Transaction, conversationId: string, page: Page): Promise<void> {
	const id = pageId(conversationId, page.from);
	const isLatest = page.from === (await latestPage(tx, conversationId)).from;
	if (isLatest) tx.write(latestPages, conversationId, page);
	else tx.write(olderPages, id, packMessages(page.messages));
	tx.finishWith(`rebalance/${id}`, () => rebalance(tx, conversationId, page.from));
}
