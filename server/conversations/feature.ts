import { openDirectConversation } from "@alcove/protocol/conversations";
import { type SealedMessage, typingReport, typingSeen } from "@alcove/protocol/messages";
import type { Transaction } from "../db/transaction";
import { type Feature, onEvent, route, type Verdict } from "../feature";
import { Refusal } from "../refusal";
import { audienceOf } from "./audience";
import { deleteWhereLastMember, noteFirstMessage, openDirect } from "./queries";

async function checkAudience(
	transaction: Transaction,
	senderId: string,
	{ conversationId, envelopes }: SealedMessage,
): Promise<Verdict> {
	const audience = await transaction.lookUp(audienceOf, conversationId, senderId);
	if (!audience) return { refusal: new Refusal("not_a_member") };
	const { type, listenerIds, hasMessages } = audience;
	if (type === "direct" && listenerIds.length === 0) {
		return { refusal: new Refusal("cannot_deliver") };
	}
	const addressed = new Set(envelopes.map((envelope) => envelope.recipientId));
	if (envelopes.length !== listenerIds.length || !listenerIds.every((id) => addressed.has(id))) {
		const cause = "envelopes: Expected exactly one for each other member";
		return { refusal: new Refusal("invalid_request", cause) };
	}
	if (hasMessages) return {};
	return { onAccept: () => transaction.defer(noteFirstMessage, conversationId) };
}

export const conversations: Feature = {
	routes: [
		route(openDirectConversation, async ({ database }, { userId, body }) => {
			if (body.userId === userId) throw new Refusal("invalid_request", "That is your own account.");
			return { id: await database.transact(({ db }) => openDirect(db, userId, body.userId)) };
		}),
	],
	events: [
		onEvent(typingReport, async ({ database, sockets }, userId, state) => {
			const audience = await database.lookUp(audienceOf, state.conversationId, userId);
			if (!audience) throw new Refusal("not_a_member");
			sockets.emit(audience.listenerIds, typingSeen, { ...state, userId });
			return {};
		}),
	],
	checkSend: checkAudience,
	eraseAccount: (_, commit, userId) => deleteWhereLastMember(commit.transaction.db, userId),
};
