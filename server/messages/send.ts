import { isGroupId } from "@alcove/protocol/groups";
import type { SealedMessage } from "@alcove/protocol/messages";
import type { Transaction } from "../db/transaction";
import type { Services, Verdict } from "../feature";
import type { Commit } from "../mailbox/commit";
import type { Decision } from "../mailbox/post-office";
import { sendReceipt } from "../receipts/sending";
import { Refusal } from "../refusal";
import { insertMessage, messageById, senderById } from "./queries";

const NO_POSITION = 0;

/** Needs the locks of the sender's and the recipients' mailboxes. The decision gives the stamp. */
export async function prepareSend(
	services: Services,
	transaction: Transaction,
	senderId: string,
	message: SealedMessage,
): Promise<Decision<number>> {
	const checks: Promise<Verdict>[] = [];
	for (const { checkSend } of services.features) {
		if (checkSend) checks.push(checkSend(transaction, senderId, message));
	}
	const [sender, known, ...verdicts] = await Promise.all([
		transaction.lookUp(senderById, senderId),
		transaction.lookUp(messageById, message.id),
		...checks,
	]);

	return (commit) => {
		if (!sender) return new Refusal("unauthorized");
		// A retry gets its first answer, whatever has changed since.
		if (known?.senderId === senderId && known.stamp !== null) return known.stamp;
		if (known) return new Refusal("conflict");
		for (const { refusal } of verdicts) if (refusal) return refusal;
		if (isTurnedAway(commit, senderId, message)) return new Refusal("mailbox_full");

		const stamp = store(commit, senderId, sender.publicKey, message);
		for (const verdict of verdicts) verdict.onAccept?.(commit, services);
		return stamp;
	};
}

/** Only a direct chat waits for a full mailbox. A group skips it, and so does a deletion. */
function isTurnedAway({ backlogs }: Commit, senderId: string, message: SealedMessage): boolean {
	if (message.retracts || isGroupId(message.conversationId)) return false;
	return message.envelopes.some(({ recipientId }) => backlogs.isFull(recipientId, senderId));
}

function store(
	commit: Commit,
	senderId: string,
	senderKey: string,
	message: SealedMessage,
): number {
	const { id, conversationId, kind, nonce, ciphertext, envelopes } = message;
	const stamp = commit.nextStamp();
	const positions = envelopes.map(({ recipientId, envelope }) => {
		const { backlogs } = commit;
		if (backlogs.isFull(recipientId, senderId)) {
			if (backlogs.opensGap(recipientId, senderId, conversationId)) {
				commit.append(recipientId, { type: "gap", conversationId, senderId, stamp });
			}
			sendReceipt(commit, recipientId, senderId, { status: "missed", conversationId, upTo: stamp });
			return NO_POSITION;
		}
		backlogs.count(
			recipientId,
			senderId,
			Math.ceil(((ciphertext.length + envelope.length) * 3) / 4),
		);
		const position = commit.append(recipientId, {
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
		});
		return position ?? NO_POSITION;
	});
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
