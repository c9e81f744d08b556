import { MAX_RECIPIENTS, type Receipt, receiptRead } from "@alcove/protocol/messages";
import type { z } from "zod";
import { isFinal } from "../errors";
import { type Chat, chats, type Ticks } from "../stores/chats";
import { savedTable } from "../stores/engine/definitions";
import type { Transaction } from "../stores/engine/transaction";
import { memberTicks, saveMemberTicks } from "../stores/member-ticks";
import { distinct } from "../support/lists";
import type { SyncContext } from "./context";

/** Read receipts that the server hasn't taken yet, by conversation. */
const owedReads = savedTable<z.infer<typeof receiptRead.payload>>("owedReads");

export function oweReadReceipt(tx: Transaction, chat: Chat): void {
	const stillOwed = tx.get(owedReads, chat.id)?.authorIds ?? [];
	tx.put(owedReads, chat.id, {
		conversationId: chat.id,
		upTo: chat.receivedUpTo,
		authorIds: distinct([...stillOwed, ...chat.unreadAuthorIds]).slice(-MAX_RECIPIENTS),
	});
}

export function startReadReceipts({ store, link, tasks }: SyncContext): void {
	const report = tasks.chore("reporting reads", async () => {
		for (const owed of link.isUp() ? store.all(owedReads) : []) {
			await link.request(receiptRead, owed).catch((error: unknown) => {
				if (!isFinal(error)) throw error;
			});
			await store.transact((tx) => {
				const isCurrent = tx.get(owedReads, owed.conversationId)?.upTo === owed.upTo;
				if (isCurrent) tx.put(owedReads, owed.conversationId, undefined);
			});
		}
	});
	store.watch(owedReads, report);
	link.onUp(report);
}

/** All that someone misses in one absence makes one span. */
function withMissed(ticks: Ticks, stamp: number): Ticks {
	const { delivered, missed = [], isAway } = ticks;
	if (stamp <= delivered) return ticks;
	const earlier = isAway ? missed.slice(0, -1) : missed;
	const latest = [...missed.slice(earlier.length).flat(), stamp];
	return {
		...ticks,
		isAway: true,
		missed: [...earlier, [Math.min(...latest), Math.max(...latest)]],
	};
}

export function advance(ticks: Ticks, { status, upTo }: Receipt): Ticks {
	if (status === "missed") return withMissed(ticks, upTo);
	return {
		...ticks,
		isAway: undefined,
		delivered: Math.max(ticks.delivered, upTo),
		read: status === "read" ? Math.max(ticks.read, upTo) : ticks.read,
	};
}

export function applyReceipt(tx: Transaction, receipt: Receipt): void {
	const { conversationId, userIds } = receipt;
	const chat = tx.get(chats, conversationId);
	if (chat?.peerId && userIds.includes(chat.peerId))
		tx.patch(chats, chat.id, { ticks: advance(chat.ticks, receipt) });

	const before = tx.get(memberTicks, conversationId);
	if (!before) return;
	const after = { ...before };
	for (const userId of userIds) {
		const ticks = before[userId];
		if (ticks) after[userId] = { ...ticks, ...advance(ticks, receipt) };
	}
	saveMemberTicks(tx, conversationId, after);
}
