import type { Content } from "../content";
import type { Unsubscribe } from "../ports/system";
import type { Transaction } from "../stores/engine/transaction";
import {
	type ExpiringSpan,
	expiringSpans,
	expiryTime,
	isExpired,
	runningTimerOf,
	spanId,
} from "../stores/expiries";
import { removeMessage } from "../stores/history";
import type { Message, MessageOrigin } from "../stores/messages";
import { discardParcel } from "../stores/outbox";
import { walkForward } from "../stores/pages";
import type { SyncContext } from "./context";

const ERASED_PER_WRITE = 200;
// Timers stand still while a phone sleeps, so a long wait could end long after its time.
const LONGEST_WAIT_MS = 2000;

const dueTime = ({ from, seconds }: ExpiringSpan): number => expiryTime(from, seconds);

/** Whether a post's time ran out while it waited on the server. */
export function hasExpired(
	{ clock }: SyncContext,
	{ stamp }: MessageOrigin,
	content: Content,
): boolean {
	const seconds = "expiresAfter" in content ? content.expiresAfter : undefined;
	return seconds !== undefined && expiryTime(stamp, seconds) <= clock.serverNow();
}

/** Erases a span's expired messages, a batch at most, and moves its start to the next one. */
async function shorten(tx: Transaction, id: string, now: number): Promise<void> {
	const span = tx.get(expiringSpans, id);
	if (!span) return;
	const expired: Message[] = [];
	let next: Message | undefined;
	await walkForward(tx, span.conversationId, span.from, (message) => {
		if (runningTimerOf(message) !== span.seconds) return message.stamp <= span.to;
		const goes = isExpired(message, now) && expired.length < ERASED_PER_WRITE;
		if (goes) expired.push(message);
		else next = message;
		return goes;
	});
	tx.put(expiringSpans, id, next && { ...span, from: next.stamp });
	for (const message of expired) {
		for (const editId of message.ownEditIds ?? []) discardParcel(tx, editId);
		await removeMessage(tx, message);
	}
}

/** Erases messages as their time comes. Resolves once those that expired while closed are gone. */
export async function startExpiry({ store, clock, tasks }: SyncContext): Promise<void> {
	const findDue = (): ExpiringSpan | undefined =>
		store.all(expiringSpans).find((span) => dueTime(span) <= clock.serverNow());

	async function eraseExpired(): Promise<void> {
		for (let span = findDue(); span; span = findDue()) {
			const id = spanId(span.conversationId, span.seconds);
			await store.transact((tx) => shorten(tx, id, clock.serverNow()));
		}
	}

	let cancelWait: Unsubscribe | undefined;
	const sweep = tasks.chore("erasing expired messages", async () => {
		cancelWait?.();
		await eraseExpired();
		const waits = store.all(expiringSpans).map((span) => dueTime(span) - clock.serverNow());
		if (waits.length > 0) cancelWait = tasks.after(Math.min(LONGEST_WAIT_MS, ...waits), sweep);
	});

	// A full disk must not keep the app from opening: the chore reports it and tries again.
	await eraseExpired().catch(() => undefined);
	store.watch(expiringSpans, sweep);
	sweep();
}
