import { useEffect, useEffectEvent } from "react";
import { useClient } from "@/contexts/client";
import { closeChat, openChat } from "@/src/actions/timeline";
import { type Timeline, timelines } from "@/src/stores/timeline";
import { useAction } from "./useAction";
import { useRow } from "./useRow";

/** Keeps a chat's newest messages in memory for as long as it is shown. */
export function useTimeline(conversationId: string): Timeline | undefined {
	const client = useClient();
	const timeline = useRow(timelines, conversationId);
	const open = useEffectEvent(useAction(openChat).run);

	// Also after another screen with the same chat has closed it.
	useEffect(() => {
		if (!timeline) open(client, conversationId);
	}, [client, conversationId, timeline]);
	useEffect(() => () => closeChat(client, conversationId), [client, conversationId]);

	return timeline;
}
