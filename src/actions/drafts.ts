import { drafts } from "../stores/drafts";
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
