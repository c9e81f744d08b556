import {
	type CallView,
	callIncoming,
	callState,
	callSync,
	type IceServer,
	isUnderWay,
} from "@alcove/protocol/calls";
import { openCalls, serverHasRelay } from "../stores/calls";
import { createSignal, type Subscribe } from "../support/signal";
import { type InTurn, takeTurns } from "../support/turns";
import type { SyncContext } from "../sync/context";

/** What the server has said about the calls in the user's chats. It keeps `openCalls` true. */
export interface Board {
	onChange: Subscribe;
	/** The conversation's newest call, which may have ended. */
	latestIn(conversationId: string): CallView | undefined;
	note(view: CallView): void;
	/** The server answers requests side by side, so those that must keep their order take turns. */
	inTurn: InTurn;
	/** Asks afresh. Naming a call keeps the user's seat in it. */
	sync(callId: string | null): Promise<IceServer[]>;
}

export function startBoard({ store, link, clock }: SyncContext): Board {
	const changed = createSignal();
	const latest = new Map<string, CallView>();

	function note(view: CallView): void {
		// Replies and events can overtake each other.
		if (view.stamp < (latest.get(view.conversationId)?.stamp ?? 0)) return;
		latest.set(view.conversationId, view);
		const open = { ...view, ringsUntil: clock.monotonic() + view.ringsFor };
		store.put(openCalls, view.conversationId, isUnderWay(view) ? open : undefined);
		changed.emit();
	}

	async function sync(callId: string | null): Promise<IceServer[]> {
		const known = [...latest.values()].filter(isUnderWay);
		const { calls, hasRelay, iceServers } = await link.request(callSync, { callId });
		store.set(serverHasRelay, hasRelay);
		for (const view of known) {
			if (!calls.some((call) => call.callId === view.callId)) note({ ...view, state: "ended" });
		}
		for (const view of calls) note(view);
		return iceServers;
	}

	link.on(callIncoming, note);
	link.on(callState, note);
	link.onDown(() => {
		for (const id of store.ids(openCalls)) store.put(openCalls, id, undefined);
	});

	return {
		onChange: changed.subscribe,
		latestIn: (conversationId) => latest.get(conversationId),
		note,
		inTurn: takeTurns(),
		sync,
	};
}
