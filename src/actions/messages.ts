import { isWithinAmendWindow } from "@alcove/protocol/messages";
import { messageText } from "@alcove/protocol/text";
import { reaction } from "../content/reaction";
import type { ChosenTraits } from "../content/traits";
import { AppError, checkInput } from "../errors";
import type { Transaction } from "../stores/engine/transaction";
import { removeMessage } from "../stores/history";
import { isStandingPost, type Message, type MessageRef } from "../stores/messages";
import { discardParcel } from "../stores/outbox";
import { findMessage } from "../stores/places";
import { enqueue, pack, requeue } from "../sync/outbox/enqueue";
import { witnessesOf } from "../sync/sealing/audience";
import { sealAhead } from "../sync/sealing/seal";
import type { ActionContext } from "./context";

/** Resolves once the message is on disk, which is when the composer may clear. */
export async function sendText(
	context: ActionContext,
	conversationId: string,
	typed: string,
	traits: ChosenTraits = {},
): Promise<MessageRef> {
	const text = checkInput(messageText, typed);
	context.typing.report(conversationId, false);
	return context.store.transact(async (tx) => {
		const ref = await enqueue(context, tx, conversationId, { type: "text", text, ...traits });
		await sealAhead(context, tx, ref);
		return ref;
	});
}

export function retrySending(context: ActionContext, ref: MessageRef): Promise<void> {
	return context.store.transact(async (tx) => {
		const message = await findMessage(tx, ref);
		if (message?.unsent?.state !== "failed") return;
		await requeue(tx, ref);
		// The user's own reaction went out when this failed, and found nothing there.
		const emoji = message.reactions?.[context.identity.id]?.emoji;
		if (emoji)
			await enqueue(context, tx, ref.conversationId, {
				type: "reaction",
				messageId: ref.id,
				emoji,
			});
	});
}

/** Whether the others have the message or will get it, so that it can be quoted or reacted to. */
export function canAnswer(message: Message): boolean {
	return isStandingPost(message) && (!message.unsent || message.unsent.state === "queued");
}

/** Null takes the user's reaction back. */
export async function react(
	context: ActionContext,
	{ conversationId, id }: MessageRef,
	emoji: string | null,
): Promise<void> {
	const content = checkInput(reaction.schema, { type: "reaction", messageId: id, emoji });
	await context.store.transact((tx) => enqueue(context, tx, conversationId, content));
}

/** Also stops a message that hasn't gone out yet. */
export function discardMessage(tx: Transaction, message: Message): Promise<void> {
	if (message.unsent) for (const id of carriersOf(message)) discardParcel(tx, id);
	return removeMessage(tx, message);
}

export function deleteForMe({ store }: ActionContext, ref: MessageRef): Promise<void> {
	return store.transact(async (tx) => {
		const message = await findMessage(tx, ref);
		if (message) await discardMessage(tx, message);
	});
}

export function canDeleteForEveryone(
	{ identity, clock }: ActionContext,
	message: Message,
): boolean {
	const { authorId, unsent, stamp } = message;
	if (authorId !== identity.id || !isStandingPost(message)) return false;
	// One that looks unsent may have arrived all the same, with only its acknowledgement lost.
	return unsent ? unsent.state !== "refused" : isWithinAmendWindow(stamp, clock.serverNow());
}

/** Each edit and resend travelled as a message of its own, and holds the words too. */
function carriersOf({ id, ownEditIds = [], resendIds = [] }: Message): string[] {
	return [id, ...ownEditIds, ...resendIds];
}

export async function deleteForEveryone(context: ActionContext, message: Message): Promise<void> {
	if (!canDeleteForEveryone(context, message)) throw new AppError("too_late");
	await context.store.transact(async (tx) => {
		for (const messageId of carriersOf(message)) {
			discardParcel(tx, messageId);
			await enqueue(context, tx, message.conversationId, { type: "retract", messageId });
		}
	});
}

export function canEdit(context: ActionContext, message: Message): boolean {
	return message.body.type === "text" && canDeleteForEveryone(context, message);
}

export async function editMessage(
	context: ActionContext,
	ref: MessageRef,
	typed: string,
): Promise<void> {
	const text = checkInput(messageText, typed);
	await context.store.transact(async (tx) => {
		const message = await findMessage(tx, ref);
		if (message?.body.type !== "text" || !canEdit(context, message))
			throw new AppError("too_late", { message: "This message can no longer be edited." });
		if (message.body.text === text) return;
		// If it fails and is retried, it will arrive after its edit.
		if (message.unsent) pack(tx, message, { ...message.body, text }, { onlyFor: message.onlyFor });
		const edit = { type: "edit", messageId: ref.id, text } as const;
		await enqueue(context, tx, ref.conversationId, edit, { onlyFor: witnessesOf(tx, message) });
	});
}
