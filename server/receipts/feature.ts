import { receiptDelivered } from "@alcove/protocol/mailbox";
import { receiptRead } from "@alcove/protocol/messages";
import { audienceOf } from "../conversations/audience";
import { type Feature, limited, onEvent } from "../feature";
import { Refusal } from "../refusal";
import { confirm } from "./confirming";
import { noteRead } from "./queries";
import { sendReceipt } from "./sending";

const delivered = onEvent(receiptDelivered, async (services, userId, cursor) => {
	await confirm(services, { userId, ...cursor });
	return {};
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
