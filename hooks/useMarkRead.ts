import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { useClient } from "@/contexts/client";
import { markRead } from "@/src/actions/chats";
import type { Chat } from "@/src/stores/chats";
import { timelines } from "@/src/stores/timeline";
import { useAppPhase } from "./useAppPhase";
import { useRow } from "./useRow";

/** Marks messages read while they can be seen. A locked app has no chat mounted at all. */
export function useMarkRead({ id, readUpTo, receivedUpTo }: Chat): void {
	const client = useClient();
	const isFocused = useIsFocused();
	const isActive = useAppPhase() === "active";
	const isLoaded = useRow(timelines, id) !== undefined;
	const isSeen = isFocused && isActive && isLoaded;
	useEffect(() => {
		if (isSeen && readUpTo !== receivedUpTo)
			client.tasks.detach("marking a chat read", markRead(client, id));
	}, [client, id, isSeen, readUpTo, receivedUpTo]);
}
