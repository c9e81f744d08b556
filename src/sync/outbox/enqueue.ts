import { type Content, decodeContent, encodeContent, typeOf } from "../../content";
import { chats } from "../../stores/chats";
import type { Transaction } from "../../stores/engine/transaction";
import { updateMessage } from "../../stores/history";
import type { Message, MessageOrigin, MessageRef } from "../../stores/messages";
import { joinQueue, parcels, queueOf } from "../../stores/outbox";
import { walkBack } from "../../stores/pages";
import { withTimer } from "../../stores/timers";
import { uploadFirst } from "../../stores/transfers";
import type { SyncContext } from "../context";

export function pack(tx: Transaction, { id, conversationId }: MessageRef, content: Content): void {
	const label = { id, conversationId, ...typeOf(content).label(content) };
	tx.write(parcels, id, { label, plain: encodeContent(content) });
}

/** Applies content on this device and queues it for the others. Sending starts on commit. */
export async function enqueue(
	{ identity, clock, newId }: SyncContext,
	tx: Transaction,
	conversationId: string,
	content: Content,
	id = newId(),
): Promise<MessageRef> {
	const ref = { conversationId, id };
	const origin: MessageOrigin = {
		...ref,
		authorId: identity.id,
		stamp: joinQueue(tx, ref),
		time: clock.serverNow(),
		unsent: { state: "queued" },
	};
	const type = typeOf(content);
	const timed = type.role === "post" ? withTimer(tx, conversationId, content) : content;
	pack(tx, ref, timed);
	await type.apply(tx, origin, timed);
	return ref;
}

/** Puts a message whose parcel is still there back at the end of the queue. */
export async function requeue(tx: Transaction, ref: MessageRef): Promise<void> {
	await updateMessage(tx, ref, { stamp: joinQueue(tx, ref), unsent: { state: "queued" } });
	await uploadFirst(tx, ref);
}

/** Queues again all that a restored server may have lost. It answers what it still has as before. */
export async function requeueUndelivered(
	{ identity }: SyncContext,
	tx: Transaction,
): Promise<void> {
	for (const chat of tx.all(chats)) {
		const undelivered: Message[] = [];
		await walkBack(tx, chat.id, (message) => {
			if (message.stamp <= chat.ticks.delivered) return false;
			if (message.authorId === identity.id && !message.unsent) undelivered.unshift(message);
			return true;
		});
		const waiting = queueOf(tx, chat.id);
		for (const message of undelivered) {
			const content = decodeContent(encodeContent(message.body));
			if (typeof content === "string") continue;
			pack(tx, message, content);
			await requeue(tx, message);
		}
		for (const entry of waiting) await requeue(tx, entry);
	}
}
