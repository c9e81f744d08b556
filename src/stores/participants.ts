import { directConversationId } from "@alcove/protocol/conversations";
import { seatOf } from "@alcove/protocol/roster";
import { account } from "./account";
import { chats, ensureDirectChat } from "./chats";
import type { Reader } from "./engine/definitions";
import type { Transaction } from "./engine/transaction";
import { groups } from "./groups";
import { nameOf, type Person, people } from "./people";

/** Everyone in a chat but the user: the peer of a direct chat, or a group's other members. */
export function othersIn(reader: Reader, conversationId: string): Person[] {
	const peerId = reader.get(chats, conversationId)?.peerId;
	const ids = peerId ? [peerId] : reader.get(groups, conversationId)?.members.map(({ id }) => id);
	// The user has no row among `people`.
	return ids?.flatMap((id) => reader.get(people, id) ?? []) ?? [];
}

/** Whether this is a group that the user left or was removed from, and so can only read. */
export function hasLeft(reader: Reader, conversationId: string): boolean {
	const group = reader.get(groups, conversationId);
	return group !== undefined && !seatOf(group.members, reader.value(account).id);
}

export function titleOf(reader: Reader, conversationId: string): string {
	return reader.get(groups, conversationId)?.name ?? nameOf(othersIn(reader, conversationId)[0]);
}

/** Every chat that the user shares with someone. If there is none, their direct chat is opened. */
export function chatsToWarnIn(tx: Transaction, userId: string, now: number): string[] {
	const groupIds = tx
		.all(groups)
		.filter(({ id, members }) => seatOf(members, userId) && !hasLeft(tx, id))
		.map(({ id }) => id);
	const hasDirectChat = tx.get(chats, directConversationId(tx.value(account).id, userId));
	if (groupIds.length > 0 && !hasDirectChat) return groupIds;
	return [ensureDirectChat(tx, userId, now).id, ...groupIds];
}
