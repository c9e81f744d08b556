import { drafts, replyDrafts } from "../stores/drafts";
import { refreshTimeline } from "../stores/timeline";
import type { ActionContext } from "./context";

export function saveDraft(
	{ store }: ActionContext,
	conversationId: string,
	text: string,
): Promise<void> {
	const draft = text.trim() === "" ? undefined : text;
	return store.transact((tx) => {
		if (tx.get(drafts, conversationId) !== draft) tx.put(drafts, conversationId, draft);
	});
}

/** Picks the message that the user's next post will quote, or none. */
export function draftReply(
	{ store }: ActionContext,
	conversationId: string,
	messageId: string | undefined,
): Promise<void> {
	return store.transact((tx) => {
		tx.put(replyDrafts, conversationId, messageId);
		return refreshTimeline(tx, conversationId);
	});
}
