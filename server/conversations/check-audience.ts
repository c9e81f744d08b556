import type { SealedMessage } from "@alcove/protocol/messages";
import type { Transaction } from "../db/transaction";
import type { Verdict } from "../feature";
import { Refusal } from "../refusal";
import { type Audience, audienceOf } from "./audience";
import { epochOf, noteFirstMessage } from "./queries";

function isForListeners({ envelopes }: SealedMessage, { listenerIds }: Audience): boolean {
	const unaddressed = new Set(listenerIds);
	return envelopes.every(({ recipientId }) => unaddressed.delete(recipientId));
}

function checkDirect(message: SealedMessage, audience: Audience): Refusal | undefined {
	if (audience.listenerIds.length === 0) return new Refusal("cannot_deliver");
	if (message.envelopes.length === 1 && isForListeners(message, audience)) return undefined;
	return new Refusal("invalid_request", "envelopes: Expected exactly one, for the other person");
}

/** The sealed roster says who gets an envelope, so a member row alone is owed none. */
function checkGroup(message: SealedMessage, audience: Audience): Refusal | undefined {
	const { epoch = 0 } = message;
	if (epoch < audience.epoch) return new Refusal("stale_epoch");
	if (isForListeners(message, audience)) return undefined;
	if (epoch > audience.epoch) return new Refusal("unknown_epoch");
	return new Refusal("invalid_request", "envelopes: Expected at most one for each other member");
}

/** A server that was restored from a backup may not have heard yet that the sender joined. */
async function refuseOutsider(
	transaction: Transaction,
	{ conversationId, epoch = 0, envelopes }: SealedMessage,
): Promise<Refusal> {
	const isAhead =
		epoch > 0 &&
		envelopes.length > 0 &&
		epoch > ((await transaction.lookUp(epochOf, conversationId))?.epoch ?? 0);
	return new Refusal(isAhead ? "unknown_epoch" : "not_a_member");
}

export async function checkAudience(
	transaction: Transaction,
	senderId: string,
	message: SealedMessage,
): Promise<Verdict> {
	const { conversationId } = message;
	const audience = await transaction.lookUp(audienceOf, conversationId, senderId);
	if (!audience) return { refusal: await refuseOutsider(transaction, message) };
	const refusal = (audience.type === "direct" ? checkDirect : checkGroup)(message, audience);
	if (refusal || audience.hasMessages) return { refusal };
	return { onAccept: () => transaction.defer(noteFirstMessage, conversationId) };
}
