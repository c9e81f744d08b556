import { stampToTime } from "@alcove/protocol/fields";
import { decodeContent, typeOf } from "../../content";
import { AppError, isFinal } from "../../errors";
import type { Transaction } from "../../stores/engine/transaction";
import { stampAtEnd, updateMessage } from "../../stores/history";
import type { MessageRef } from "../../stores/messages";
import { discardParcel, parcels, queue } from "../../stores/outbox";
import type { SyncContext } from "../context";
import { addNotice } from "../notices";
import { keepCopy } from "../resends/copies";

/** Safe to repeat, and right even for a message that had already been given up on. */
export async function markSent(
	context: SyncContext,
	tx: Transaction,
	{ id, conversationId }: MessageRef,
	stamp: number,
): Promise<void> {
	const sent = { id, conversationId, stamp, authorId: context.identity.id };
	const parcel = await tx.read(parcels, id);
	discardParcel(tx, id);
	await updateMessage(tx, sent, { stamp, time: stampToTime(stamp), unsent: undefined });
	if (parcel) await keepCopy(tx, parcel, stamp);

	const content = parcel?.label.kind === "system" ? decodeContent(parcel.plain) : undefined;
	const notice = typeof content === "object" && (await typeOf(content).onSent?.(tx, sent, content));
	if (notice) await addNotice(context, tx, sent, notice);
}

/** Takes a message out of the queue and shows why. Rethrows for one that has to keep trying. */
export async function giveUp(
	context: SyncContext,
	tx: Transaction,
	ref: MessageRef,
	error: unknown,
): Promise<void> {
	const parcel = await tx.read(parcels, ref.id);
	if (!parcel) return;
	const content = decodeContent(parcel.plain);
	const type = typeof content === "string" ? undefined : typeOf(content);
	const state = isFinal(error) ? "refused" : "failed";
	const reason = error instanceof AppError ? error.code : "internal";
	if (state === "failed" && (type?.role === "instruction" || parcel.resend)) throw error;

	if (state === "refused") discardParcel(tx, ref.id);
	else tx.put(queue, ref.id, undefined);
	const stamp = await stampAtEnd(tx, ref.conversationId);
	await updateMessage(tx, ref, { stamp, unsent: { state, reason } });

	if (error instanceof AppError) type?.onRefused?.(tx, ref, error);
	const notice = type?.refusalNotice?.(reason);
	if (notice) await addNotice(context, tx, { ...ref, authorId: context.identity.id }, notice);
}
