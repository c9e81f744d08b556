import type { Chat } from "./chats";
import type { Transaction } from "./engine/transaction";
import { type Message, type MessageRef, messageKey } from "./messages";
import { pagesBackFrom } from "./pages";
import { findMessage } from "./places";

const PAGES_PER_STEP = 8;

/** How far back a chat has been read: only messages up to this stamp are left. */
interface Cursor {
	conversationId: string;
	upTo: number;
	/** One at first, since the newest matches are spread over the latest pages of many chats. */
	pageCount: number;
}

/** Reads several chats backwards side by side, so that matches come out newest first. */
export class HistoryScan {
	readonly #isMatch: (message: Message) => boolean;
	/** The one with the newest messages left is last. */
	readonly #cursors: Cursor[];
	readonly #waiting = new Map<string, Message>();
	readonly #settled = new Map<string, Message>();

	constructor(chats: Chat[], isMatch: (message: Message) => boolean) {
		this.#isMatch = isMatch;
		this.#cursors = chats
			.flatMap(({ id, last }) =>
				last ? { conversationId: id, upTo: last.stamp, pageCount: 1 } : [],
			)
			.sort((a, b) => a.upTo - b.upTo);
	}

	get isDone(): boolean {
		return this.#cursors.length === 0;
	}

	/** Reads a few more pages. */
	async step(tx: Transaction): Promise<void> {
		const cursor = this.#cursors.at(-1);
		if (!cursor) return;
		const { conversationId, upTo, pageCount } = cursor;
		const pages = await pagesBackFrom(tx, conversationId, upTo, pageCount);
		for (const { messages } of pages) {
			const found = messages.filter((message) => message.stamp <= upTo && this.#isMatch(message));
			for (const message of found) this.#waiting.set(messageKey(message), message);
		}

		this.#cursors.pop();
		const next = { conversationId, upTo: (pages.at(-1)?.from ?? 0) - 1, pageCount: PAGES_PER_STEP };
		const place = this.#cursors.findLastIndex((other) => other.upTo < next.upTo) + 1;
		if (next.upTo >= 0) this.#cursors.splice(place, 0, next);
	}

	/** The matches so far, without those that an unread page could still come before. */
	settled(): Message[] {
		const unreadUpTo = this.#cursors.at(-1)?.upTo ?? 0;
		const ready = [...this.#waiting.values()].filter(({ stamp }) => stamp >= unreadUpTo);
		for (const message of ready.sort((a, b) => b.stamp - a.stamp)) {
			const key = messageKey(message);
			this.#waiting.delete(key);
			this.#settled.set(key, message);
		}
		return [...this.#settled.values()];
	}

	holds(ref: MessageRef): boolean {
		return this.#settled.has(messageKey(ref)) || this.#waiting.has(messageKey(ref));
	}

	/** Looks again at a match that has changed or gone. */
	async reread(tx: Transaction, ref: MessageRef): Promise<void> {
		const message = await findMessage(tx, ref);
		const key = messageKey(ref);
		const home = this.#settled.has(key) ? this.#settled : this.#waiting;
		if (message && this.#isMatch(message)) home.set(key, message);
		else home.delete(key);
	}
}
