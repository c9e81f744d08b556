import { subjectOf, typeOf } from "../../content";
import type { Transaction } from "../../stores/engine/transaction";
import { removeMessage } from "../../stores/history";
import { type MessageOrigin, messageKey } from "../../stores/messages";
import { findMessage } from "../../stores/places";
import { type AwaitedMessage, awaitedMessages } from "../../stores/resends";
import type { OpenedMessage } from "../groups/admission";
import { oweRequest } from "./ask";

const MOST_FOLLOWERS = 64;

/** Only its own author, under the same key, can supply an awaited message. */
export async function findAwaited(
	tx: Transaction,
	origin: MessageOrigin,
	senderKey: string,
): Promise<AwaitedMessage | undefined> {
	const awaited = await tx.read(awaitedMessages, messageKey(origin));
	const isTheirs = awaited?.origin.authorId === origin.authorId && awaited.senderKey === senderKey;
	return isTheirs ? awaited : undefined;
}

export async function startAwaiting(tx: Transaction, awaited: AwaitedMessage): Promise<void> {
	tx.write(awaitedMessages, messageKey(awaited.origin), awaited);
	await oweRequest(tx, awaited);
}

/** Keeps an edit or a reaction until the message that it is about has come. Returns whether it did. */
export async function keepIfEarly(
	tx: Transaction,
	follower: AwaitedMessage["followers"][number],
): Promise<boolean> {
	const { origin, content } = follower;
	const id = subjectOf(origin.id, content);
	if (!id || id === origin.id) return false;
	const key = messageKey({ ...origin, id });
	const awaited = await tx.read(awaitedMessages, key);
	if (!awaited) return false;
	const followers = [...awaited.followers, follower].slice(-MOST_FOLLOWERS);
	tx.write(awaitedMessages, key, { ...awaited, followers });
	return true;
}

/** Takes a resent message's placeholder away, and returns what is to be applied in its place. */
export async function stopAwaiting(
	tx: Transaction,
	{ isResent, ...message }: OpenedMessage,
): Promise<OpenedMessage[]> {
	const { origin, content } = message;
	const awaited = await tx.read(awaitedMessages, messageKey(origin));
	if (!awaited) return [];
	tx.write(awaitedMessages, messageKey(origin), undefined);
	const placeholder = await findMessage(tx, origin);
	if (placeholder) await removeMessage(tx, placeholder);
	// Or an author could slip a post into the past, where nothing had stood.
	else if (typeof content === "string" || typeOf(content).role === "post") return [];
	return [message, ...awaited.followers];
}
