import { openDirectConversation } from "@alcove/protocol/conversations";
import type { SealedMessage } from "@alcove/protocol/messages";
import { toUtf8 } from "../../crypto/bytes";
import { encryptMessage } from "../../crypto/message";
import { hasCode } from "../../errors";
import { chats } from "../../stores/chats";
import type { Transaction } from "../../stores/engine/transaction";
import type { MessageRef } from "../../stores/messages";
import { parcels } from "../../stores/outbox";
import { withTimeout } from "../../support/timing";
import type { SyncContext } from "../context";
import { audienceOf } from "./audience";
import { handOver } from "./hand-over";
import { markSent } from "./outcomes";

async function sealOnce(
	context: SyncContext,
	tx: Transaction,
	ref: MessageRef,
): Promise<SealedMessage | undefined> {
	const parcel = await tx.read(parcels, ref.id);
	if (!parcel) return undefined;
	const current = audienceOf(tx, ref);
	const audience = JSON.stringify(current);
	if (parcel.sealed?.audience === audience) return parcel.sealed.message;

	const encrypted = encryptMessage(context, ref, toUtf8(parcel.plain), current.recipients);
	const message = { ...parcel.label, ...encrypted };
	tx.write(parcels, ref.id, { ...parcel, sealed: { audience, message } });
	return message;
}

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
	const message = await store.transact((tx) => sealOnce(context, tx, ref));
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
