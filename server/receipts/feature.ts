import { setTimeout as sleep } from "node:timers/promises";
import { receiptDelivered } from "@alcove/protocol/mailbox";
import { receiptRead } from "@alcove/protocol/messages";
import { audienceOf } from "../conversations/audience";
import { type Feature, limited, onEvent } from "../feature";
import { Refusal } from "../refusal";
import { newlyPassed, noteRead } from "./queries";
import { sendReceipt } from "./sending";

const GATHER_FOR_MS = 100;

let gathering: Promise<void> | undefined;

/** A tick can wait a moment, so confirmations gather to share one commit, and stay out of sends' way. */
function gather(): Promise<void> {
	gathering ??= sleep(GATHER_FOR_MS).then(() => {
		gathering = undefined;
	});
	return gathering;
}

const delivered = onEvent(receiptDelivered, async ({ database, mail }, userId, cursor) => {
	await gather();
	// Read before the commit, because it says which mailboxes the commit must lock.
	const found = await database.lookUp(newlyPassed, userId, cursor.position, cursor.tag);
	if (!found) return {};
	const { passed } = found;

	return mail.share({
		userIds: [userId, ...passed.map(([, senderId]) => senderId)],
		prepare: async () => (commit) => {
			const alreadyReported = commit.acknowledge(userId, cursor);
			for (const [conversationId, senderId, upTo, position] of passed) {
				if (position <= alreadyReported) continue;
				sendReceipt(commit, userId, senderId, { status: "delivered", conversationId, upTo });
			}
			return {};
		},
	});
});

const read = onEvent(
	receiptRead,
	({ mail }, userId, { conversationId, authorIds, upTo: claimed }) =>
		mail.share({
			userIds: [userId, ...authorIds],
			async prepare(transaction) {
				const audience = await transaction.lookUp(audienceOf, conversationId, userId);
				return (commit) => {
					if (!audience) return new Refusal("not_a_member");
					transaction.defer(noteRead, conversationId, userId);
					// Nobody has read what is yet to be sent.
					const upTo = Math.min(claimed, commit.nextStamp());
					for (const authorId of audience.listenerIds.filter((id) => authorIds.includes(id))) {
						sendReceipt(commit, userId, authorId, { status: "read", conversationId, upTo });
					}
					return {};
				};
			},
		}),
);

export const receipts: Feature = {
	events: [limited("receipts", delivered), limited("receipts", read)],
};
