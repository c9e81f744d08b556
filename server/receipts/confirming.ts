import { setTimeout as sleep } from "node:timers/promises";
import type { Services } from "../feature";
import { type Confirmation, findNewlyPassed, type NewlyPassed } from "./queries";

const GATHER_FOR_MS = 100;

const gatherings = new WeakMap<Services, { confirmations: Confirmation[]; done: Promise<void> }>();

/**
 * Keeps together only those who share a receipt. One job for all would need every mailbox at once,
 * and so would stop every send.
 */
function divide({ cursors, receipts }: NewlyPassed): NewlyPassed[] {
	const partOf = new Map<string, NewlyPassed>(
		cursors.map((cursor) => [cursor.userId, { cursors: [cursor], receipts: [] }]),
	);
	for (const receipt of receipts) {
		const [part, ...others] = new Set(receipt.holderIds.flatMap((id) => partOf.get(id) ?? []));
		if (!part) continue;
		for (const other of others) {
			part.cursors.push(...other.cursors);
			part.receipts.push(...other.receipts);
			for (const { userId } of other.cursors) partOf.set(userId, part);
		}
		part.receipts.push(receipt);
	}
	return [...new Set(partOf.values())];
}

async function record({ mail }: Services, { cursors, receipts }: NewlyPassed): Promise<void> {
	await mail.share({
		userIds: [...cursors.map(({ userId }) => userId), ...receipts.map(({ authorId }) => authorId)],
		prepare: async () => (commit) => {
			const moved = new Set<string>();
			for (const { userId, ...cursor } of cursors) {
				if (commit.acknowledge(userId, cursor)) moved.add(userId);
			}
			for (const { authorId, conversationId, upTo, holderIds } of receipts) {
				const userIds = holderIds.filter((id) => moved.has(id));
				if (userIds.length === 0) continue;
				commit.append(authorId, {
					type: "receipt",
					status: "delivered",
					conversationId,
					upTo,
					userIds,
				});
			}
		},
	});
}

async function settle(services: Services, confirmations: Confirmation[]): Promise<void> {
	// Read before the commit, because it says which mailboxes the commit must lock.
	const passed = await findNewlyPassed(services.database, confirmations);
	await Promise.all(divide(passed).map((part) => record(services, part)));
}

/** A tick can wait a moment, so confirmations gather to share a read and their commits. */
export function confirm(services: Services, confirmation: Confirmation): Promise<void> {
	let gathering = gatherings.get(services);
	if (!gathering) {
		const confirmations: Confirmation[] = [];
		const done = sleep(GATHER_FOR_MS).then(() => {
			gatherings.delete(services);
			return settle(services, confirmations);
		});
		gathering = { confirmations, done };
		gatherings.set(services, gathering);
	}
	gathering.confirmations.push(confirmation);
	return gathering.done;
}
