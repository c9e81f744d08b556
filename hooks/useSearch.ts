import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useClient } from "@/contexts/client";
import { type Search, type SearchResults, searchedTextOf, startSearch } from "@/src/actions/search";
import { AppError } from "@/src/errors";
import { matches, queryOf } from "@/src/text/query";

const RESULTS_PER_STEP = 100;

export interface MessageSearch extends SearchResults {
	/** Why the search stopped short. */
	problem?: string;
	findMore(): void;
}

/** The messages that hold a text, in one chat or in all. Each change of text starts afresh. */
export function useSearch(text: string, conversationId?: string): MessageSearch {
	const client = useClient();
	const search = useRef<Search>(null);
	const [shown, setShown] = useState<SearchResults & { text: string; problem?: string }>();

	function find(count: number): void {
		search.current?.find(count).catch((error: unknown) => {
			const problem = error instanceof AppError ? error.message : "The search didn’t finish.";
			setShown((last) => ({ text, messages: last?.messages ?? [], state: "paused", problem }));
		});
	}

	const findFirst = useEffectEvent(() => find(RESULTS_PER_STEP));
	useEffect(() => {
		search.current = startSearch(client, { text, conversationId }, (results) =>
			setShown({ ...results, text }),
		);
		findFirst();
		return search.current.stop;
	}, [client, text, conversationId]);

	const findMore = (): void => find((shown?.messages.length ?? 0) + RESULTS_PER_STEP);
	if (shown?.text === text) return { ...shown, findMore };
	// What still matches stays on screen meanwhile, so that the list doesn't blink at each letter.
	const query = queryOf(text);
	const messages = shown?.messages.filter((message) => matches(query, searchedTextOf(message)));
	return { messages: (query.length > 0 && messages) || [], state: "searching", findMore };
}
