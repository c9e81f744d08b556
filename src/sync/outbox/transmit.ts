import { openDirectConversation } from "@alcove/protocol/conversations";
import { postRoster } from "@alcove/protocol/groups";
import { messageSend } from "@alcove/protocol/messages";
import { hasCode } from "../../errors";
import { chats } from "../../stores/chats";
import type { MessageRef } from "../../stores/messages";
import { withTimeout } from "../../support/timing";
import type { SyncContext } from "../context";
import { type SealedParcel, sealParcel } from "../sealing/seal";
import { markSent } from "./outcomes";

function handOver(context: SyncContext, message: SealedParcel): Promise<void> {
	const { store, link, rest, timing } = context;
	const { roster, epoch = 0 } = message;
	// A change to a group takes a call of its own, because the server stores more than the message.
	const reply = roster
		? rest(postRoster, { body: { ...message, roster, epoch } })
		: link.requestPatiently(messageSend, message);
	// An acknowledgement that comes after the timeout still counts, and corrects the tick.
	const acknowledged = reply.then(({ stamp }) =>
		store.transact((tx) => markSent(context, tx, message, stamp)),
	);
	return withTimeout(acknowledged, timing.timeout);
}

/** One try at sealing a queued message, handing it to the server and marking it as sent. */
export async function transmit(context: SyncContext, ref: MessageRef): Promise<void> {
	const { store, rest } = context;
	const message = await sealParcel(context, ref);
	if (!message) return;
	try {
		await handOver(context, message);
	} catch (error) {
		// The server hears of a direct chat only with its first message.
		const peerId = store.get(chats, ref.conversationId)?.peerId;
		if (!peerId || !hasCode(error, "not_a_member")) throw error;
		await rest(openDirectConversation, { body: { userId: peerId } });
		await handOver(context, message);
	}
}
