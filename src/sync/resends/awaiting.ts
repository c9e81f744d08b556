import { subjectOf } from "../../content";
import type { Transaction } from "../../stores/engine/transaction";
import { type MessageOrigin, type MessageRef, messageKey } from "../../stores/messages";
import { type AwaitedMessage, awaitedMessages, type MessageSource } from "../../stores/resends";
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

export async function startAwaiting(tx: Transaction, source: MessageSource): Promise<void> {
	tx.write(awaitedMessages, messageKey(source.origin), { ...source, followers: [] });
	await oweRequest(tx, source);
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

/** Returns what was awaited, unless it was supplied or deleted meanwhile. */
export async function stopAwaiting(
	tx: Transaction,
	ref: MessageRef,
): Promise<AwaitedMessage | undefined> {
	const awaited = await tx.read(awaitedMessages, messageKey(ref));
	tx.write(awaitedMessages, messageKey(ref), undefined);
	return awaited;
}
