import { useEffect, useRef } from "react";
import { useClient } from "@/contexts/client";
import { markRead } from "@/src/actions/chats";
import { chats } from "@/src/stores/chats";
import { useDerived } from "./useDerived";
import { useIsSeen } from "./useIsSeen";

const TABLES = [chats];

/**
 * Marks a chat read when it is first seen, and after that whenever the reader is at its end.
 * A locked app has no chat mounted at all.
 */
export function useMarkRead(conversationId: string, isAtEnd: boolean): void {
	const client = useClient();
	const isSeen = useIsSeen();
	const wasSeen = useRef(false);
	const unreadUpTo = useDerived(TABLES, (reader) => {
		const chat = reader.get(chats, conversationId);
		return chat && chat.readUpTo !== chat.receivedUpTo ? chat.receivedUpTo : null;
	});
	useEffect(() => {
		if (!isSeen) return;
		if (unreadUpTo !== null && (isAtEnd || !wasSeen.current))
			client.tasks.detach("marking a chat read", markRead(client, conversationId));
		wasSeen.current = true;
	}, [client, conversationId, isSeen, isAtEnd, unreadUpTo]);
}
