import { messageNew, messageReceipt, type PlacedEntry } from "@alcove/protocol/mailbox";
import { AppError } from "../../errors";
import { mailboxCursor } from "../../stores/connection";
import type { Transaction } from "../../stores/engine/transaction";
import { inChunks } from "../../support/lists";
import { createSignal, type Subscribe } from "../../support/signal";
import type { Connection } from "../connection";
import type { SyncContext } from "../context";
import { recoverFromRestores } from "../restores";
import { startConfirming } from "./confirmations";
import { pagesAfter } from "./pages";
import { storeEntries } from "./store-entries";

// Each write seals a page for every chat that it touches and redraws the list, so few are better.
const ENTRIES_PER_WRITE = 500;

export interface Inbox {
	/** Fires when all that can be had for now is stored, and so only once for a whole backlog. */
	onStored: Subscribe;
}

/**
 * Takes in the mailbox in order, live or by fetching what was missed. `recover` runs when the
 * server turns out to have been restored from a backup.
 */
export function startInbox(
	context: SyncContext,
	connection: Connection,
	recover: (tx: Transaction) => Promise<void>,
): Inbox {
	const { store, rest, link, tasks } = context;
	const stored = createSignal();
	const position = (): number => store.value(mailboxCursor).position;
	let arrived: PlacedEntry[] = [];
	let isBehind = true;

	const confirm = startConfirming(context, connection);

	/** Returns false if it met a gap. */
	async function takeIn(entries: PlacedEntry[]): Promise<boolean> {
		const next = position() + 1;
		const fresh = entries.filter((entry) => entry.position >= next);
		const gap = fresh.findIndex((entry, index) => entry.position !== next + index);
		for (const chunk of inChunks(gap < 0 ? fresh : fresh.slice(0, gap), ENTRIES_PER_WRITE)) {
			await storeEntries(context, chunk);
		}
		confirm(fresh);
		return gap < 0;
	}

	/** Returns false if the link went down with more to fetch. */
	async function fetchMissed(): Promise<boolean> {
		for await (const page of pagesAfter(rest, store.value(mailboxCursor))) {
			const { entries, hasMore, rewoundTo } = page;
			if (rewoundTo) {
				await store.transact((tx) => {
					tx.set(mailboxCursor, rewoundTo);
					return recover(tx);
				});
			}
			if (!(await takeIn(entries))) throw new AppError("bad_response");
			if (hasMore && !link.isUp()) return false;
		}
		return true;
	}

	async function takeInAll(): Promise<void> {
		while (link.isUp() && (isBehind || arrived.length > 0)) {
			const step = isBehind ? fetchMissed() : takeIn(arrived.splice(0));
			isBehind = false;
			let isLevel = false;
			try {
				isLevel = await step;
			} finally {
				isBehind ||= !isLevel;
			}
			if (isLevel) stored.emit();
		}
	}

	const drain = tasks.chore("taking in mail", () => {
		const start = position();
		return takeInAll().finally(() => {
			const wasCutShort = isBehind && position() !== start;
			if (wasCutShort) stored.emit();
		});
	});

	function catchUp(): void {
		isBehind = true;
		arrived = [];
		drain();
	}

	function onEntries(entries: PlacedEntry[]): void {
		// While behind, the next fetch brings these too.
		if (!isBehind) arrived.push(...entries);
		drain();
	}

	link.on(messageNew, onEntries);
	link.on(messageReceipt, onEntries);
	link.onUp(catchUp);
	recoverFromRestores(context, recover);
	connection.onHeartbeat((last) => last > position() && catchUp());

	return { onStored: stored.subscribe };
}
