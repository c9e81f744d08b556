import { hasCode, isFinal } from "../errors";
import type { Reader } from "../stores/engine/definitions";
import type { Transaction } from "../stores/engine/transaction";
import { type MessageRef, messageKey } from "../stores/messages";
import { type Transfer, transferProgress, transfers } from "../stores/transfers";
import type { MediaContext } from "./context";
import { download } from "./download";
import { upload } from "./upload";

const DIRECTIONS = { up: upload, down: download };
const MAX_RETRIES = 3;
const LARGE_FILE_BYTES = 4 * 1024 * 1024;

/** Files keep their order within a lane, and a large one holds up no photo or voice note. */
const laneOf = ({ direction, file }: Transfer): string =>
	`${direction}/${file.size > LARGE_FILE_BYTES ? "large" : "small"}`;

const isWanted = (reader: Reader, transfer: Transfer): boolean =>
	reader.get(transfers, messageKey(transfer))?.stamp === transfer.stamp;

/** Works through `transfers`. Gives a way to wait until nothing is using a message's file. */
export function startTransfers(context: MediaContext): (ref: MessageRef) => Promise<unknown> {
	const { store, link, tasks } = context;
	const lanes = new Map<string, () => void>();
	const running = new Map<string, { stop: AbortController; moving: Promise<void> }>();
	const failures = new Map<string, { times: number; percent: number }>();

	function conclude(
		transfer: Transfer,
		outcome: (tx: Transaction) => Promise<void>,
	): Promise<void> {
		return store.transact(async (tx) => {
			if (!isWanted(tx, transfer)) return;
			tx.put(transfers, messageKey(transfer), undefined);
			await outcome(tx);
		});
	}

	/** Waiting for a link, a session or a busy server uses no retries, and getting further earns them back. */
	function mayRetry(key: string, error: unknown): boolean {
		if (isFinal(error)) return false;
		if (!link.isUp() || hasCode(error, "unauthorized", "rate_limited", "unavailable")) return true;
		const percent = store.get(transferProgress, key) ?? 0;
		const before = failures.get(key);
		const now =
			before && percent <= before.percent
				? { ...before, times: before.times + 1 }
				: { times: 1, percent };
		failures.set(key, now);
		return now.times <= MAX_RETRIES;
	}

	async function attempt(transfer: Transfer): Promise<void> {
		const { move, succeed, giveUp } = DIRECTIONS[transfer.direction];
		const key = messageKey(transfer);
		const stop = new AbortController();
		const moving = move(context, transfer, stop).finally(() => running.delete(key));
		running.set(key, { stop, moving });
		try {
			await moving;
		} catch (error) {
			if (!isWanted(store, transfer)) return;
			if (mayRetry(key, error)) throw error;
			return conclude(transfer, (tx) => giveUp(context, tx, transfer, error));
		}
		await conclude(transfer, (tx) => succeed(tx, transfer));
	}

	function nextIn(lane: string): Transfer | undefined {
		const waiting = store.all(transfers).filter((transfer) => laneOf(transfer) === lane);
		return waiting.sort((a, b) => a.stamp - b.stamp)[0];
	}

	function wake(transfer: Transfer): void {
		const lane = laneOf(transfer);
		const chore =
			lanes.get(lane) ??
			tasks.chore("moving a file", async () => {
				for (let next = nextIn(lane); next && link.isUp(); next = nextIn(lane)) await attempt(next);
			});
		lanes.set(lane, chore);
		chore();
	}

	function stopAll(): void {
		for (const { stop } of running.values()) stop.abort();
	}

	store.watch(transfers, (key) => {
		const transfer = store.get(transfers, key);
		if (transfer) return wake(transfer);
		running.get(key)?.stop.abort();
		failures.delete(key);
		store.put(transferProgress, key, undefined);
	});
	link.onUp(() => store.all(transfers).forEach(wake));
	tasks.onStop(stopAll);

	return (ref) => Promise.allSettled([running.get(messageKey(ref))?.moving]);
}
