import { isGroupId } from "@alcove/protocol/groups";
import type { IncomingMessage } from "@alcove/protocol/messages";
import type { Transaction } from "../../stores/engine/transaction";
import type { SyncContext } from "../context";
import { witnessKey } from "../directory";
import { admitToGroup } from "../groups/admission";
import { applyMessage } from "./apply-message";
import { claim, originOf } from "./claim";
import { openNew, openRepeat } from "./open-message";

/** A message's whole way from the mailbox to the store: claimed, opened, admitted and applied. */
export async function receiveMessage(
	context: SyncContext,
	tx: Transaction,
	message: IncomingMessage,
): Promise<void> {
	const { senderId, senderKey, conversationId } = message;
	if (senderId === context.identity.id) return;
	await witnessKey(context, tx, { id: senderId, publicKey: senderKey });
	const open = (await claim(context, tx, originOf(message))) ? openNew : openRepeat;
	const opened = await open(context, tx, message);
	if (!opened) return;
	const admitted = isGroupId(conversationId) ? await admitToGroup(context, tx, opened) : [opened];
	for (const each of admitted) await applyMessage(context, tx, each);
}
