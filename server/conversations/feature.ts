import { openDirectConversation } from "@alcove/protocol/conversations";
import { typingReport, typingSeen } from "@alcove/protocol/messages";
import { type Feature, limited, onEvent, route } from "../feature";
import { Refusal } from "../refusal";
import { audienceOf } from "./audience";
import { checkAudience } from "./check-audience";
import { deleteWhereLastMember, openDirect } from "./queries";

export const conversations: Feature = {
	routes: [
		route(openDirectConversation, async ({ database }, { userId, body }) => {
			if (body.userId === userId) throw new Refusal("invalid_request", "That is your own account.");
			return { id: await database.transact(({ db }) => openDirect(db, userId, body.userId)) };
		}),
	],
	events: [
		limited(
			"typing",
			onEvent(typingReport, async ({ database, sockets }, userId, state) => {
				const audience = await database.lookUp(audienceOf, state.conversationId, userId);
				if (!audience) throw new Refusal("not_a_member");
				sockets.emit(audience.listenerIds, typingSeen, { ...state, userId });
				return {};
			}),
		),
	],
	checkSend: checkAudience,
	eraseAccount: (_, commit, userId) => deleteWhereLastMember(commit.transaction.db, userId),
};
