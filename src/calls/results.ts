import type { CallResult } from "@alcove/protocol/calls";
import { logCall, unseenMissedIds } from "../stores/call-log";
import { resurface } from "../stores/chat-marks";
import { chats } from "../stores/chats";
import type { Transaction } from "../stores/engine/transaction";
import { people } from "../stores/people";
import type { SyncContext } from "../sync/context";
import { addNotice } from "../sync/notices";
import { isMutedGroup, openCallersChat } from "./ringing";

/** Adds a call to the history, and a missed one to its chat too. */
export async function applyCallResult(
	context: SyncContext,
	tx: Transaction,
	{ type: _, ...call }: CallResult,
): Promise<void> {
	const { callId, conversationId, startedBy, startedAt, kind, outcome } = call;
	openCallersChat(context, tx, call);
	if (!tx.get(chats, conversationId)) return;
	// The server goes on ringing for a caller who was blocked after it began.
	if (outcome === "missed" && tx.get(people, startedBy)?.isBlocked) return;
	const isNew = await logCall(tx, call);
	const unseen = tx.value(unseenMissedIds).filter((id) => id !== callId);
	if (outcome !== "missed") return tx.set(unseenMissedIds, unseen);
	if (!isNew) return;

	if (!isMutedGroup(context, conversationId)) tx.set(unseenMissedIds, [...unseen, callId]);
	resurface(tx, conversationId, context.clock.serverNow());
	const place = { conversationId, authorId: startedBy, time: startedAt };
	await addNotice(context, tx, place, { type: "notice", event: "missed_call", kind });
}
