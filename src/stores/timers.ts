import { type Reader, savedTable } from "./engine/definitions";
import type { Transaction } from "./engine/transaction";
import type { MessageOrigin, MessageRef, PostTraits } from "./messages";
import { queue } from "./outbox";

/** How many seconds a chat's new messages last. Null keeps them. */
export type Timer = number | null;

/** The setting with the server's latest stamp, which is the same one on every member's device. */
export const agreedTimers = savedTable<{ seconds: Timer; stamp: number }>("agreedTimers");

/** The user's own last setting. It counts only while its message is in the outbox. */
export const proposedTimers = savedTable<{ seconds: Timer; messageId: string }>("proposedTimers");

export function timerOf(reader: Reader, conversationId: string): Timer {
	const proposed = reader.get(proposedTimers, conversationId);
	if (proposed && reader.get(queue, proposed.messageId)) return proposed.seconds;
	return reader.get(agreedTimers, conversationId)?.seconds ?? null;
}

/** Returns whether that is a change. */
export function proposeTimer(
	tx: Transaction,
	{ conversationId, id }: MessageRef,
	seconds: Timer,
): boolean {
	const before = timerOf(tx, conversationId);
	tx.put(proposedTimers, conversationId, { seconds, messageId: id });
	return seconds !== before;
}

/** Returns whether that is a change. */
export function agreeOnTimer(
	tx: Transaction,
	{ conversationId, stamp }: Pick<MessageOrigin, "conversationId" | "stamp">,
	seconds: Timer,
): boolean {
	const before = tx.get(agreedTimers, conversationId) ?? { seconds: null, stamp: 0 };
	if (stamp > before.stamp) tx.put(agreedTimers, conversationId, { seconds, stamp });
	return seconds !== before.seconds;
}

/** Each post carries the timer that its author saw, so that a later change can't lengthen its life. */
export function withTimer<Post extends object>(
	reader: Reader,
	conversationId: string,
	post: Post,
): Post & PostTraits {
	return { ...post, expiresAfter: timerOf(reader, conversationId) ?? undefined };
}
