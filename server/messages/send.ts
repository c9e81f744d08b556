import type { SealedMessage } from "@alcove/protocol/messages";
import type { Transaction } from "../db/transaction";
import type { Feature } from "../feature";
import type { Commit } from "../mailbox/commit";
import type { Decision } from "../mailbox/post-office";
import { Refusal } from "../refusal";
import { insertMessage, messageById, senderById } from "./queries";

/** Needs the locks of the sender's and the recipients' mailboxes. The decision gives the stamp. */
export async function prepareSend(
	features: readonly Feature[],
	transaction: Transaction,
	senderId: string,
	message: SealedMessage,
): Promise<Decision<number>> {
	const [sender, known, ...verdicts] = await Promise.all([
		transaction.lookUp(senderById, senderId),
		transaction.lookUp(messageById, message.id),
		...features.flatMap((feature) => feature.checkSend?.(transaction, senderId, message) ?? []),
	]);

	return (commit) => {
		if (!sender) return new Refusal("unauthorized");
		// A retry gets its first answer, whatever has changed since.
		if (known?.senderId === senderId && known.stamp !== null) return known.stamp;
		if (known) return new Refusal("conflict");
		for (const { refusal } of verdicts) if (refusal) return refusal;

		const stamp = store(commit, senderId, sender.publicKey, message);
		for (const verdict of verdicts) verdict.onAccept?.(commit);
		return stamp;
	};
}

function store(
	commit: Commit,
	senderId: string,
	senderKey: string,
	message: SealedMessage,
): number {
	const { id, conversationId, kind, nonce, ciphertext, envelopes } = message;
	const stamp = commit.nextStamp();
	const positions = envelopes.map(({ recipientId, envelope }) =>
		commit.append(recipientId, {
			type: "message",
			messageId: id,
			conversationId,
			senderId,
			senderKey,
			stamp,
			kind,
			nonce,
			ciphertext,
			envelope,
		}),
	);
	commit.transaction.defer(
		insertMessage,
		id,
		conversationId,
		senderId,
		senderKey,
		stamp,
		kind,
		nonce,
		ciphertext,
		envelopes.map((envelope) => envelope.recipientId).join(),
		positions.join(),
	);
	return stamp;
}
