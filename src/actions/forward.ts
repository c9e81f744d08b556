import { AppError } from "../errors";
import { hasFile } from "../stores/attachments";
import type { Message, MessageRef } from "../stores/messages";
import { findMessage } from "../stores/places";
import { forwardAttachment } from "./attachments";
import type { ActionContext } from "./context";
import { sendText } from "./messages";

export function canForward({ body }: Message): boolean {
	return body.type === "text" || ("file" in body && body.presence === "here");
}

/** Sends a copy that names neither the author nor the chat that it came from. */
export async function forwardMessage(
	context: ActionContext,
	ref: MessageRef,
	conversationId: string,
): Promise<void> {
	const message = await context.store.transact((tx) => findMessage(tx, ref));
	if (hasFile(message)) return void (await forwardAttachment(context, message, conversationId));
	if (message?.body.type !== "text")
		throw new AppError("invalid_input", { message: "This message is no longer here to forward." });
	await sendText(context, conversationId, message.body.text, { isForwarded: true });
}
