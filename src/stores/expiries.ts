import { stampToTime } from "@alcove/protocol/fields";
import { savedTable } from "./engine/definitions";
import type { Transaction } from "./engine/transaction";
import type { Message } from "./messages";

/**
 * The stamps between which a chat has messages that last `seconds`. Those expire in the order of
 * history, so the next to go is at `from`, and no list of them is needed.
 */
export interface ExpiringSpan {
	conversationId: string;
	seconds: number;
	from: number;
	to: number;
}

export const expiringSpans = savedTable<ExpiringSpan>("expiringSpans");

export const spanId = (conversationId: string, seconds: number): string =>
	`${conversationId}/${seconds}`;

/** In milliseconds on the server's clock. */
export const expiryTime = (stamp: number, seconds: number): number =>
	stampToTime(stamp) + seconds * 1000;

/** A message's timer starts when the server has it. */
export function runningTimerOf({ unsent, body }: Message): number | undefined {
	return unsent ? undefined : body.expiresAfter;
}

/** Such a message may still be on disk for a moment, after the app was closed or asleep. */
export function isExpired(message: Message, now: number): boolean {
	const seconds = runningTimerOf(message);
	return seconds !== undefined && expiryTime(message.stamp, seconds) <= now;
}

export function trackExpiry(tx: Transaction, message: Message): void {
	const { conversationId, stamp } = message;
	const seconds = runningTimerOf(message);
	if (!seconds) return;
	const id = spanId(conversationId, seconds);
	const { from = stamp, to = stamp } = tx.get(expiringSpans, id) ?? {};
	tx.put(expiringSpans, id, {
		conversationId,
		seconds,
		from: Math.min(from, stamp),
		to: Math.max(to, stamp),
	});
}
