import { useEffect, useEffectEvent } from "react";
import { useClient } from "@/contexts/client";
import { closeChat, openChat, showMessage } from "@/src/actions/timeline";
import { type Timeline, timelines } from "@/src/stores/timeline";
import { useAction } from "./useAction";
import { useRow } from "./useRow";

/** Keeps a stretch of a chat in memory for as long as it is shown, starting at `messageId` if given. */
export function useTimeline(conversationId: string, messageId?: string): Timeline | undefined {
	const client = useClient();
	const timeline = useRow(timelines, conversationId);
	const isOpen = timeline !== undefined;
	const open = useEffectEvent(useAction(() => openChat(client, conversationId, messageId)).run);
	const move = useEffectEvent(
		useAction((id: string) => isOpen && showMessage(client, { conversationId, id })).run,
	);

	// Also after another screen with the same chat has closed it.
	useEffect(() => {
		if (!isOpen) open();
	}, [isOpen]);
	useEffect(() => {
		if (messageId) move(messageId);
	}, [messageId]);
	useEffect(() => () => closeChat(client, conversationId), [client, conversationId]);

	return timeline;
}
