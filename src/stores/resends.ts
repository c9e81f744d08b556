import type { Content } from "../content";
import { account } from "./account";
import { shelf } from "./engine/definitions";
import type { Transaction } from "./engine/transaction";
import { type Message, type MessageOrigin, messageKey } from "./messages";
import { type Addressee, discardParcel, type Parcel } from "./outbox";

/** What is kept of a parcel once the server has it, in case a recipient can't open it. */
export interface SentCopy {
	parcel: Omit<Parcel, "sealed">;
	addressees: Addressee[];
	stamp: number;
}

/** By message id. */
export const sentCopies = shelf<SentCopy>("sent-copy");

/** What is known of a received message without opening it. */
export interface MessageSource {
	origin: MessageOrigin;
	senderKey: string;
}

/** A message that didn't open, and that its author was asked to send again. */
export interface AwaitedMessage extends MessageSource {
	/** Edits and reactions that came in the meantime. */
	followers: (MessageSource & { content: Content })[];
}

/** By `messageKey`. */
export const awaitedMessages = shelf<AwaitedMessage>("awaited");

/** Erases all that could bring back a message which is being deleted. */
export function forgetResends(tx: Transaction, message: Message): void {
	const { id, authorId, body, ownEditIds = [], resendIds = [] } = message;
	if (body.type === "unreadable") tx.write(awaitedMessages, messageKey(message), undefined);
	if (authorId === tx.value(account).id) tx.write(sentCopies, id, undefined);
	for (const each of [...ownEditIds, ...resendIds]) tx.write(sentCopies, each, undefined);
	for (const each of resendIds) discardParcel(tx, each);
}
