import { type Dispatch, type SetStateAction, useEffect, useEffectEvent, useState } from "react";
import { useClient } from "@/contexts/client";
import { saveDraft } from "@/src/actions/drafts";
import { drafts } from "@/src/stores/drafts";
import { useAppPhase } from "./useAppPhase";

const PAUSE_MS = 500;

/** The composer's text. It is saved when typing pauses, and on leaving the chat or the app. */
export function useDraft(conversationId: string): [string, Dispatch<SetStateAction<string>>] {
	const client = useClient();
	const isActive = useAppPhase() === "active";
	const [text, setText] = useState(() => client.store.get(drafts, conversationId) ?? "");
	const save = useEffectEvent(() =>
		client.tasks.detach("saving a draft", saveDraft(client, conversationId, text)),
	);

	useEffect(() => {
		if (text === "" || !isActive) return save();
		const timer = setTimeout(() => save(), PAUSE_MS);
		return () => clearTimeout(timer);
	}, [text, isActive]);
	useEffect(() => () => save(), []);

	return [text, setText];
}
