import { stampToTime } from "@alcove/protocol/fields";
import { isWithinAmendWindow, type SealedMessage } from "@alcove/protocol/messages";
import type { Transaction } from "../db/transaction";
import type { Verdict } from "../feature";
import { readClock } from "../mailbox/queries";
import { Refusal } from "../refusal";
import { eraseMessage, messageById } from "./queries";

function invalid(cause: string): Verdict {
	return { refusal: new Refusal("invalid_request", `retracts: ${cause}`) };
}

/** A target that never arrived gets a tombstone too, so that a stalled send can't bring it back. */
export async function checkRetraction(
	transaction: Transaction,
	senderId: string,
	{ id, conversationId, retracts }: SealedMessage,
): Promise<Verdict> {
	if (!retracts) return {};
	if (retracts === id) return invalid("A message can't delete itself");
	const [target, now] = await Promise.all([
		transaction.lookUp(messageById, retracts),
		readClock(transaction),
	]);
	if (target && (target.senderId !== senderId || target.conversationId !== conversationId)) {
		return invalid("Expected a message of your own in this conversation");
	}
	if (target?.deletedForAll) return {};
	if (target?.stamp && !isWithinAmendWindow(target.stamp, stampToTime(now))) {
		return { refusal: new Refusal("too_late") };
	}
	return { onAccept: () => transaction.defer(eraseMessage, retracts, conversationId, senderId) };
}
