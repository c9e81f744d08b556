import { chats } from "./chats";
import type { Reader } from "./engine/definitions";
import { hasLeft } from "./participants";
import { people } from "./people";

/** False for a group that the user has left, and for someone blocked or whose account is gone. */
export function isWritable(reader: Reader, conversationId: string): boolean {
	const peerId = reader.get(chats, conversationId)?.peerId;
	if (!peerId) return !hasLeft(reader, conversationId);
	const peer = reader.get(people, peerId);
	return Boolean(peer?.profile && !peer.isBlocked);
}
