import { chats } from "@/src/stores/chats";
import { groups } from "@/src/stores/groups";
import { nameOf, people } from "@/src/stores/people";
import { useRow } from "./useRow";

/** A group's name, or that of the other person in a direct chat. */
export function useChatTitle(conversationId: string): string {
	const group = useRow(groups, conversationId);
	const peer = useRow(people, useRow(chats, conversationId)?.peerId);
	return group?.name ?? nameOf(peer);
}
