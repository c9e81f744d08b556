import { directConversationId } from "@alcove/protocol/conversations";
import { stampToTime } from "@alcove/protocol/fields";
import { isGroupId } from "@alcove/protocol/groups";
import { type IncomingMessage, messageNews } from "@alcove/protocol/messages";
import type { z } from "zod";
import { typeOf } from "../../content";
import { post } from "../../content/content-type";
import { chats, ensureDirectChat } from "../../stores/chats";
import type { Transaction } from "../../stores/engine/transaction";
import { markKnown, whichAreKnown } from "../../stores/history";
import type { MessageOrigin } from "../../stores/messages";
import { people } from "../../stores/people";
import { withTimer } from "../../stores/timers";
import { oweRelease } from "../../stores/transfers";
import type { SyncContext } from "../context";
import { witnessKey } from "../directory";
import { hasExpired } from "../expiry";
import { admitToGroup, isFromMember, type OpenedMessage } from "../groups/admission";
import { keepIfEarly, stopAwaiting } from "../resends/awaiting";
import { openEntry } from "./open-message";

const messageHeading = messageNews.pick({
	type: true,
	messageId: true,
	conversationId: true,
	senderId: true,
	stamp: true,
});

export function originOf({
	messageId,
	conversationId,
	senderId,
	stamp,
}: z.infer<typeof messageHeading>): MessageOrigin {
	return { id: messageId, conversationId, authorId: senderId, stamp, time: stampToTime(stamp) };
}

/** Whether the author belongs in that conversation. A stranger's first message opens their chat. */
function admit(
	{ identity }: SyncContext,
	tx: Transaction,
	{ conversationId, authorId, time }: MessageOrigin,
): boolean {
	// A group decides once the message is open, since it may be the roster that lets its author in.
	if (isGroupId(conversationId)) return true;
	const author = tx.get(people, authorId);
	const chat = tx.get(chats, conversationId);
	if (chat) return chat.peerId === authorId;
	if (!author || conversationId !== directConversationId(identity.id, authorId)) return false;
	if (!author.isBlocked) ensureDirectChat(tx, authorId, time);
	return true;
}

/** True once for each message that belongs here, however often it arrives. */
export async function claim(
	context: SyncContext,
	tx: Transaction,
	origin: MessageOrigin,
): Promise<boolean> {
	const [isKnown] = await whichAreKnown(tx, [origin]);
	if (isKnown || !admit(context, tx, origin)) return false;
	markKnown(tx, origin);
	return true;
}

export async function receiveMessage(
	context: SyncContext,
	tx: Transaction,
	message: IncomingMessage,
): Promise<void> {
	const origin = originOf(message);
	if (message.senderId === context.identity.id) return;
	await witnessKey(context, tx, { id: message.senderId, publicKey: message.senderKey });
	const isNew = await claim(context, tx, origin);
	const opened = await openEntry(context, tx, message, { origin, isNew });
	if (!opened) return;
	const due = isGroupId(origin.conversationId) ? await admitToGroup(context, tx, opened) : [opened];
	for (const each of due) await deliver(context, tx, each);
}

async function deliver(
	context: SyncContext,
	tx: Transaction,
	message: OpenedMessage,
): Promise<void> {
	if (message.isResent) {
		for (const each of await stopAwaiting(tx, message)) await deliver(context, tx, each);
		return;
	}
	const { origin, senderKey, content } = message;
	if (typeof content === "string") {
		return post(tx, origin, withTimer(tx, origin.conversationId, { type: content }));
	}
	if (hasExpired(context, origin, content)) {
		if ("file" in content) oweRelease(tx, content.file);
		return;
	}
	if (await keepIfEarly(tx, { origin, senderKey, content })) return;

	const type = typeOf(content);
	const isUnderPinnedKey = tx.get(people, origin.authorId)?.publicKey === senderKey;
	if (type.role === "post" || isUnderPinnedKey) await type.apply(tx, origin, content);
}

/** Leaves a placeholder for an entry that couldn't be taken in, if it says whose message it was. */
export async function markUnreadable(
	context: SyncContext,
	tx: Transaction,
	entry: unknown,
): Promise<void> {
	const heading = messageHeading.safeParse(entry).data;
	const origin = heading && originOf(heading);
	if (!origin || (isGroupId(origin.conversationId) && !isFromMember(tx, origin))) return;
	if (await claim(context, tx, origin)) await post(tx, origin, { type: "unreadable" });
}
