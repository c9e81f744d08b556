import { chats } from "../stores/chats";
import { isExpired } from "../stores/expiries";
import { changedMessages } from "../stores/history";
import { HistoryScan } from "../stores/history-scan";
import type { Message } from "../stores/messages";
import { matches, queryOf } from "../text/query";
import type { ActionContext } from "./context";

export interface SearchResults {
	/** Newest first. */
	messages: Message[];
	/** "paused" has as many as were asked for, and there may be more. */
	state: "searching" | "paused" | "complete";
}

export interface Search {
	/** Reads on until there are this many results or no more history. */
	find(count: number): Promise<void>;
	stop(): void;
}

/** What a person wrote or named, as opposed to the app's own wording. */
export function searchedTextOf({ body }: Message): string {
	if (!("text" in body)) return "";
	return body.type === "file" ? `${body.name} ${body.text}` : body.text;
}

/**
 * Searches all history, or one chat's. It reads the sealed pages themselves, so there is no index
 * to keep secret or to outlive a deleted message. Results follow edits and deletions until `stop`.
 */
export function startSearch(
	{ store, clock, tasks }: ActionContext,
	{ text, conversationId }: { text: string; conversationId?: string },
	onResults: (results: SearchResults) => void,
): Search {
	const query = queryOf(text);
	const chatIds = conversationId ? [conversationId] : store.ids(chats);
	const scan = new HistoryScan(
		query.length > 0 ? chatIds.flatMap((id) => store.get(chats, id) ?? []) : [],
		(message) => matches(query, searchedTextOf(message)) && !isExpired(message, clock.serverNow()),
	);
	let results: SearchResults = { messages: [], state: "searching" };
	let wanted = 0;
	let isStopped = false;

	function publish({ isRevised } = { isRevised: false }): void {
		const settled = scan.settled();
		const unfinished = settled.length < wanted ? "searching" : "paused";
		const state = scan.isDone && settled.length <= wanted ? "complete" : unfinished;
		const messages = settled.slice(0, wanted);
		const isNews = state !== results.state || messages.length !== results.messages.length;
		results = { messages, state };
		if ((isNews || isRevised) && !isStopped) onResults(results);
	}

	const stopFollowing = store.listen(changedMessages, (ref) => {
		if (!scan.holds(ref)) return;
		const rereading = store.transact((tx) => scan.reread(tx, ref));
		tasks.detach(
			"revising a search",
			rereading.then(() => publish({ isRevised: true })),
		);
	});

	return {
		async find(count) {
			wanted = Math.max(wanted, count);
			publish();
			while (results.state === "searching" && !isStopped) {
				await clock.giveWay();
				// Each step is a transaction of its own, so incoming mail waits for one at most.
				if (!isStopped) await store.transact((tx) => scan.step(tx));
				publish();
			}
		},
		stop() {
			isStopped = true;
			stopFollowing();
		},
	};
}
