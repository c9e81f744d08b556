import type { Transaction } from "../../stores/engine/transaction";
import { memberTicks, recipientsAt } from "../../stores/member-ticks";
import type { Message, MessageRef } from "../../stores/messages";
import { type Parcel, parcels } from "../../stores/outbox";

/** For a parcel that was queued in this same transaction, and so isn't sealed yet. */
export async function amendParcel(
	tx: Transaction,
	{ id }: MessageRef,
	change: (parcel: Parcel) => Partial<Parcel>,
): Promise<void> {
	const parcel = await tx.read(parcels, id);
	tx.write(parcels, id, parcel && { ...parcel, ...change(parcel) });
}

/** An edit holds a message's words, so it must not reach those who joined after that was sent. */
export async function keepFromNewcomers(
	tx: Transaction,
	edit: MessageRef,
	original: Message,
): Promise<void> {
	const byMember = tx.get(memberTicks, original.conversationId);
	if (byMember) await amendParcel(tx, edit, () => ({ onlyFor: recipientsAt(byMember, original) }));
}
