import { openDirectConversation } from "@alcove/protocol/conversations";
import type { SealedMessage } from "@alcove/protocol/messages";
import { hasCode } from "../../errors";
import { chats } from "../../stores/chats";
import type { MessageRef } from "../../stores/messages";
import { withTimeout } from "../../support/timing";
import type { SyncContext } from "../context";
import { sealParcel } from "../sealing/seal";
import { handOver } from "./hand-over";
import { markSent } from "./outcomes";

function emit(context: SyncContext, message: SealedMessage): Promise<void> {
	const { store, timing } = context;
	// An acknowledgement that comes after the timeout still counts, and corrects the tick.
	const acknowledged = handOver(context, message).then(({ stamp }) =>
		store.transact((tx) => markSent(context, tx, message, stamp)),
	);
	return withTimeout(acknowledged, timing.timeout);
}

/** One try at handing a queued message to the server. */
export async function transmit(context: SyncContext, ref: MessageRef): Promise<void> {
	const { store, rest } = context;
	const message = await sealParcel(context, ref);
	if (!message) return;
	try {
		await emit(context, message);
	} catch (error) {
		// The server hears of a direct chat only with its first message.
		const peerId = store.get(chats, ref.conversationId)?.peerId;
		if (!peerId || !hasCode(error, "not_a_member")) throw error;
		await rest(openDirectConversation, { body: { userId: peerId } });
		await emit(context, message);
	}
}
