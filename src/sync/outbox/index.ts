import { AppError, hasCode, isFinal } from "../../errors";
import { isThrottled } from "../../stores/connection";
import { groups } from "../../stores/groups";
import { type QueueEntry, queue } from "../../stores/outbox";
import { people } from "../../stores/people";
import { transfers } from "../../stores/transfers";
import { distinct } from "../../support/lists";
import type { SyncContext } from "../context";
import { isHeld } from "../sealing/audience";
import { inSendingOrder } from "./order";
import { giveUp } from "./outcomes";
import { transmit } from "./transmit";

const MAX_RETRIES = 3;

/** Sends whatever is queued, one message at a time in each conversation so that order holds. */
export function startOutbox(context: SyncContext): void {
	const { store, link, tasks } = context;
	const lanes = new Map<string, () => void>();

	function showThrottle(milliseconds: number): void {
		if (store.value(isThrottled)) return;
		store.set(isThrottled, true);
		tasks.after(milliseconds, () => store.set(isThrottled, false));
	}

	function startLane(conversationId: string): () => void {
		let failed = { stamp: 0, times: 0 };

		async function send(entry: QueueEntry): Promise<void> {
			try {
				await transmit(context, entry);
			} catch (error) {
				if (error instanceof AppError && error.retryAfterMs > 0) showThrottle(error.retryAfterMs);
				if (hasCode(error, "rate_limited", "unavailable")) throw error;
				// Time without a link, a session or the latest roster uses no retries.
				if (!link.isUp() || hasCode(error, "offline", "unauthorized", "stale_epoch")) throw error;
				failed = { stamp: entry.stamp, times: failed.stamp === entry.stamp ? failed.times + 1 : 1 };
				if (!isFinal(error) && failed.times <= MAX_RETRIES) throw error;
				await store.transact((tx) => giveUp(context, tx, entry, error));
			}
		}

		return tasks.chore("sending", async () => {
			for (const entry of inSendingOrder(store, conversationId)) {
				if (!link.isUp() || isHeld(store, entry)) return;
				if (store.get(queue, entry.id)?.stamp === entry.stamp) await send(entry);
			}
		});
	}

	function wake(conversationId: string): void {
		const lane = lanes.get(conversationId) ?? startLane(conversationId);
		lanes.set(conversationId, lane);
		lane();
	}

	function wakeAll(): void {
		distinct(store.all(queue).map((entry) => entry.conversationId)).forEach(wake);
	}

	store.watch(queue, (id) => {
		const entry = store.get(queue, id);
		if (entry) wake(entry.conversationId);
	});
	// Each of these can end a wait: an accepted key, a later roster, the end of an upload.
	store.watch(people, wakeAll);
	store.watch(groups, wakeAll);
	store.watch(transfers, wakeAll);
	link.onUp(wakeAll);
}
