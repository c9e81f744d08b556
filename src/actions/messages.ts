import { isWithinAmendWindow } from "@alcove/protocol/messages";
import { messageText } from "@alcove/protocol/text";
import { AppError, checkInput } from "../errors";
import { findMessage, removeMessage } from "../stores/history";
import type { Message, MessageRef } from "../stores/messages";
import { discardParcel } from "../stores/outbox";
import { enqueue, requeue } from "../sync/outbox/enqueue";
import type { ActionContext } from "./context";

/** Resolves once the message is on disk, which is when the composer may clear. */
export async function sendText(
	context: ActionContext,
	conversationId: string,
	typed: string,
): Promise<MessageRef> {
	const text = checkInput(messageText, typed);
	context.typing.report(conversationId, false);
	return context.store.transact((tx) =>
		enqueue(context, tx, conversationId, { type: "text", text }),
	);
}

export function retrySending({ store }: ActionContext, ref: MessageRef): Promise<void> {
	return store.transact(async (tx) => {
		if ((await findMessage(tx, ref))?.unsent?.state === "failed") await requeue(tx, ref);
	});
}

/** Also stops a message that hasn't gone out yet. */
export function deleteForMe({ store }: ActionContext, ref: MessageRef): Promise<void> {
	return store.transact(async (tx) => {
		const message = await findMessage(tx, ref);
		if (message?.unsent) discardParcel(tx, message.id);
		if (message) await removeMessage(tx, message);
	});
}

export function canDeleteForEveryone(
	{ identity, clock }: ActionContext,
	{ authorId, body, unsent, stamp }: Message,
): boolean {
	if (authorId !== identity.id || body.type === "notice" || body.type === "retracted") return false;
	// One that looks unsent may have arrived all the same, with only its acknowledgement lost.
	return unsent ? unsent.state !== "refused" : isWithinAmendWindow(stamp, clock.serverNow());
}

export async function deleteForEveryone(context: ActionContext, message: Message): Promise<void> {
	if (!canDeleteForEveryone(context, message)) throw new AppError("too_late");
	await context.store.transact((tx) =>
		enqueue(context, tx, message.conversationId, { type: "retract", messageId: message.id }),
	);
}
