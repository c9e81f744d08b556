import { setTimeout as sleep } from "node:timers/promises";
import type { Services } from "../feature";
import { type Confirmation, findNewlyPassed } from "./queries";

const GATHER_FOR_MS = 100;

const gatherings = new WeakMap<Services, { confirmations: Confirmation[]; done: Promise<void> }>();

async function settle({ database, mail }: Services, confirmations: Confirmation[]): Promise<void> {
	// Read before the commit, because it says which mailboxes the commit must lock.
	const { cursors, receipts } = await findNewlyPassed(database, confirmations);
	if (cursors.length === 0) return;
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

/** A tick can wait a moment, so confirmations gather to share one read and one commit. */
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
