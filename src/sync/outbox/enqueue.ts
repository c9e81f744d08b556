import { type Content, encodeContent, subjectOf, typeOf } from "../../content";
import { chats } from "../../stores/chats";
import type { Transaction } from "../../stores/engine/transaction";
import { updateMessage } from "../../stores/history";
import type { MessageOrigin, MessageRef } from "../../stores/messages";
import { joinQueue, type Parcel, parcels, queueOf } from "../../stores/outbox";
import { hasLeft } from "../../stores/participants";
import { continueRun } from "../../stores/places";
import { withTimer } from "../../stores/timers";
import { uploadFirst } from "../../stores/transfers";
import type { SyncContext } from "../context";
import { copiesIn, subjectOfParcel } from "../resends/copies";

type Directions = Pick<Parcel, "onlyFor"> & Pick<Parcel["label"], "roster">;

export function pack(
	tx: Transaction,
	{ id, conversationId }: MessageRef,
	content: Content,
	{ onlyFor, roster }: Directions = {},
): void {
	const label = { id, conversationId, roster, ...typeOf(content).label(content) };
	tx.write(parcels, id, { label, plain: encodeContent(content), onlyFor });
}

/** Applies content on this device and queues it for the others. Sending starts on commit. */
export async function enqueue(
	{ identity, clock, newId }: SyncContext,
	tx: Transaction,
	conversationId: string,
	content: Content,
	{
		id = continueRun(tx, conversationId, newId()),
		...directions
	}: Directions & { id?: string } = {},
): Promise<MessageRef> {
	const ref = { conversationId, id };
	const origin: MessageOrigin = {
		...ref,
		authorId: identity.id,
		stamp: joinQueue(tx, ref, subjectOf(id, content)),
		time: clock.serverNow(),
		unsent: { state: "queued" },
	};
	const type = typeOf(content);
	const timed = type.role === "post" ? withTimer(tx, conversationId, content) : content;
	pack(tx, ref, timed, directions);
	await type.apply(tx, origin, timed);
	return ref;
}

/** Puts a message whose parcel is still there back at the end of the queue. */
export async function requeue(tx: Transaction, ref: MessageRef): Promise<void> {
	const parcel = await tx.read(parcels, ref.id);
	const stamp = joinQueue(tx, ref, parcel && subjectOfParcel(parcel));
	await updateMessage(tx, ref, { stamp, unsent: { state: "queued" } });
	await uploadFirst(tx, ref);
}

/** Queues again all that a restored server may have lost. It answers what it still has as before. */
export async function requeueUndelivered(tx: Transaction): Promise<void> {
	for (const chat of tx.all(chats).filter(({ id }) => !hasLeft(tx, id))) {
		const waiting = queueOf(tx, chat.id);
		for (const { parcel, stamp } of await copiesIn(tx, chat.id)) {
			if (stamp <= chat.ticks.delivered || (await tx.read(parcels, parcel.label.id))) continue;
			tx.write(parcels, parcel.label.id, parcel);
			await updateMessage(tx, parcel.label, { onlyFor: parcel.onlyFor });
			await requeue(tx, parcel.label);
		}
		for (const entry of waiting) await requeue(tx, entry);
	}
}
