import { typingReport, typingSeen } from "@alcove/protocol/messages";
import type { Unsubscribe } from "../ports/system";
import { chats, typists } from "../stores/chats";
import { people } from "../stores/people";
import { privacy } from "../stores/privacy";
import { distinct } from "../support/lists";
import type { SyncContext } from "./context";

const REPEAT_EVERY_MS = 3000;
const SHOW_FOR_MS = 6000;

export interface Typing {
	/** Cheap enough to call on every keystroke. */
	report(conversationId: string, isTyping: boolean): void;
}

function showTypists({ store, link, tasks }: SyncContext): void {
	const expiries = new Map<string, Unsubscribe>();

	function mark(conversationId: string, userId: string, isTyping: boolean): void {
		const key = `${conversationId}/${userId}`;
		expiries.get(key)?.();
		expiries.delete(key);
		const before = store.get(typists, conversationId) ?? [];
		const now = isTyping ? distinct([...before, userId]) : before.filter((id) => id !== userId);
		store.put(typists, conversationId, now.length > 0 ? now : undefined);
		if (!isTyping) return;
		const expiry = tasks.after(SHOW_FOR_MS, () => mark(conversationId, userId, false));
		expiries.set(key, expiry);
	}

	link.on(typingSeen, ({ conversationId, userId, isTyping }) => {
		const isWelcome =
			store.get(chats, conversationId) && store.get(people, userId)?.isBlocked === false;
		if (isWelcome && store.value(privacy).typingIndicators) mark(conversationId, userId, isTyping);
	});
}

export function startTyping(context: SyncContext): Typing {
	const { store, link, clock } = context;
	const reportedAt = new Map<string, number>();
	showTypists(context);

	return {
		report(conversationId, isTyping) {
			if (!store.value(privacy).typingIndicators) return;
			const last = reportedAt.get(conversationId);
			const isFresh = last !== undefined && clock.monotonic() - last < REPEAT_EVERY_MS;
			if (isTyping ? isFresh : last === undefined) return;
			if (isTyping) reportedAt.set(conversationId, clock.monotonic());
			else reportedAt.delete(conversationId);
			// A lost report costs nothing: the next one replaces it, or the indicator expires.
			link.request(typingReport, { conversationId, isTyping }).catch(() => undefined);
		},
	};
}
