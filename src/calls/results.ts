import type { CallResult } from "@alcove/protocol/calls";
import { logCall } from "../stores/call-log";
import { resurface } from "../stores/chat-marks";
import { chats } from "../stores/chats";
import type { Transaction } from "../stores/engine/transaction";
import type { SyncContext } from "../sync/context";
import { addNotice } from "../sync/notices";
import { openCallersChat } from "./ringing";

/** Adds a call to the history, and a missed one to its chat too. */
export async function applyCallResult(
	context: SyncContext,
	tx: Transaction,
	{ type: _, ...call }: CallResult,
): Promise<void> {
	const { conversationId, startedBy, kind, outcome } = call;
	openCallersChat(context, tx, call);
	if (!tx.get(chats, conversationId)) return;
	await logCall(tx, call);
	if (outcome !== "missed") return;
	resurface(tx, conversationId, context.clock.serverNow());
	const place = { conversationId, authorId: startedBy };
	await addNotice(context, tx, place, { type: "notice", event: "missed_call", kind });
}
