import { chatMarks, markChat } from "../stores/chat-marks";
import { chats, ensureDirectChat } from "../stores/chats";
import { privacy } from "../stores/privacy";
import { oweReadReceipt } from "../sync/receipts";
import type { ActionContext } from "./context";

/** Returns the id of the chat with someone already known. Works offline. */
export function startChat({ store, clock }: ActionContext, userId: string): Promise<string> {
	return store.transact((tx) => {
		const { id } = ensureDirectChat(tx, userId, clock.serverNow());
		if (tx.get(chatMarks, id)?.putAway === "deleted") {
			markChat(tx, id, { putAway: undefined });
			tx.patch(chats, id, { activeAt: clock.serverNow() });
		}
		return id;
	});
}

/** Only for a chat that is on screen in the unlocked app. */
export function markRead({ store }: ActionContext, conversationId: string): Promise<void> {
	return store.transact((tx) => {
		const chat = tx.get(chats, conversationId);
		if (!chat || chat.readUpTo === chat.receivedUpTo) return;
		if (tx.value(privacy).readReceipts) oweReadReceipt(tx, chat);
		tx.patch(chats, chat.id, { unread: 0, unreadAuthorIds: [], readUpTo: chat.receivedUpTo });
	});
}
