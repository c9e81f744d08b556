import { directConversationId } from "@alcove/protocol/conversations";
import { stampToTime } from "@alcove/protocol/fields";
import { isGroupId } from "@alcove/protocol/groups";
import type { IncomingMessage } from "@alcove/protocol/messages";
import { chats, ensureDirectChat } from "../../stores/chats";
import type { Transaction } from "../../stores/engine/transaction";
import type { MessageOrigin } from "../../stores/messages";
import { people } from "../../stores/people";
import { placeOf, setPlace } from "../../stores/places";
import type { SyncContext } from "../context";

type Heading = Pick<IncomingMessage, "messageId" | "conversationId" | "senderId" | "stamp">;

export function originOf({ messageId, conversationId, senderId, stamp }: Heading): MessageOrigin {
	return { id: messageId, conversationId, authorId: senderId, stamp, time: stampToTime(stamp) };
}

/** Whether that is the author's chat with the user. A stranger's first message opens it. */
function admitToDirectChat(
	{ identity }: SyncContext,
	tx: Transaction,
	{ conversationId, authorId, time }: MessageOrigin,
): boolean {
	const author = tx.get(people, authorId);
	const chat = tx.get(chats, conversationId);
	if (chat) return chat.peerId === authorId;
	if (!author || conversationId !== directConversationId(identity.id, authorId)) return false;
	if (!author.isBlocked) ensureDirectChat(tx, authorId, time);
	return true;
}

/** True once for each message that may belong here, however often it arrives. */
export async function claim(
	context: SyncContext,
	tx: Transaction,
	origin: MessageOrigin,
): Promise<boolean> {
	if ((await placeOf(tx, origin)) !== undefined) return false;
	// A group decides once the message is open, since it may be the roster that lets its author in.
	if (!isGroupId(origin.conversationId) && !admitToDirectChat(context, tx, origin)) return false;
	await setPlace(tx, origin, null);
	return true;
}
