import { receiptDelivered } from "@alcove/protocol/mailbox";
import { receiptRead } from "@alcove/protocol/messages";
import { audienceOf } from "../conversations/audience";
import { type Feature, limited, onEvent } from "../feature";
import { Refusal } from "../refusal";
import { newlyPassed, noteRead } from "./queries";

const delivered = onEvent(receiptDelivered, async ({ database, mail }, userId, cursor) => {
	// Read before the commit, because it says which mailboxes the commit must lock.
	const found = await database.lookUp(newlyPassed, userId, cursor.position, cursor.tag);
	if (!found) return {};
	const { passed } = found;

	return mail.share({
		userIds: [userId, ...passed.map(([, senderId]) => senderId)],
		async prepare(transaction) {
			const audiences = await Promise.all(
				passed.map(([conversationId]) => transaction.lookUp(audienceOf, conversationId, userId)),
			);
			return (commit) => {
				const alreadyReported = commit.acknowledge(userId, cursor);
				for (const [index, [conversationId, senderId, upTo, position]] of passed.entries()) {
					if (position <= alreadyReported) continue;
					if (!audiences[index]?.listenerIds.includes(senderId)) continue;
					commit.append(senderId, {
						type: "receipt",
						status: "delivered",
						conversationId,
						userId,
						upTo,
					});
				}
				return {};
			};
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
						commit.append(authorId, {
							type: "receipt",
							status: "read",
							conversationId,
							userId,
							upTo,
						});
					}
					return {};
				};
			},
		}),
);

export const receipts: Feature = {
	events: [limited("receipts", delivered), limited("receipts", read)],
};
