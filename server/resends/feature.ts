import { resendRequest } from "@alcove/protocol/resends";
import { audienceOf } from "../conversations/audience";
import { type Feature, limited, onEvent } from "../feature";

const passOn = onEvent(resendRequest, ({ mail }, userId, { authorId, ...request }) =>
	mail.share({
		userIds: [userId, authorId],
		async prepare(transaction) {
			const audience = await transaction.lookUp(audienceOf, request.conversationId, userId);
			return (commit) => {
				if (audience?.listenerIds.includes(authorId)) {
					commit.append(authorId, { type: "resend_wanted", userId, ...request });
				}
				return {};
			};
		},
	}),
);

export const resends: Feature = { events: [limited("resendRequests", passOn)] };
