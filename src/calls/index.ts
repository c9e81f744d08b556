import { type Admission, callDecline, callEnd } from "@alcove/protocol/calls";
import { AppError } from "../errors";
import type { Unsubscribe } from "../ports/system";
import type { Stream } from "../ports/webrtc";
import {
	type CurrentCall,
	currentCall,
	type EndedCall,
	endedCall,
	openCalls,
} from "../stores/calls";
import { groups } from "../stores/groups";
import type { Tasks } from "../support/tasks";
import type { SyncContext } from "../sync/context";
import { startBoard } from "./board";
import type { CallContext, CallPorts } from "./context";
import { ENDINGS } from "./endings";
import { startRinging } from "./ringing";
import { runSession } from "./session";

const SHOW_END_MS = 1500;
const SHOW_REASON_MS = 8000;

/** What only the whole app knows, since it may have several profiles open. */
export interface CallGate {
	mayRing(): boolean;
	mayCall(): boolean;
	/** Resolves once nothing else is using the microphone. */
	makeWay(): Promise<unknown>;
}

export interface Calls {
	/** Makes `call` the current one, opens the microphone, and asks the server for a seat. */
	join(call: CurrentCall, enter: () => Promise<Admission>): Promise<void>;
	hangUp(): void;
	decline(callId: string): void;
	showEnding(ending: EndedCall | null): void;
	video(videoId: string): Stream | undefined;
	/** Call it again whenever the gate's answers may have changed. */
	obey(gate: CallGate): void;
}

export function startCalls(syncContext: SyncContext, { webrtc, network }: CallPorts): Calls {
	const { store, link, identity, tasks } = syncContext;
	const board = startBoard(syncContext);
	const context: CallContext = { ...syncContext, webrtc, network, board, videos: new Map() };
	const declinedIds = new Set<string>();
	let gate: CallGate = { mayRing: () => true, mayCall: () => true, async makeWay() {} };
	let session: Tasks | undefined;
	let hasFailed = false;
	let cancelHiding: Unsubscribe | undefined;

	const reconsiderRinging = startRinging(
		context,
		(callId) => !session && !declinedIds.has(callId) && gate.mayRing(),
	);

	// Derived from what the server shows, so it also mends a hang-up made offline, or a crash.
	const tellServer = tasks.chore("leaving a call", () =>
		board.inTurn(async () => {
			for (const { callId, conversationId, participants, ringsFor } of store.all(openCalls)) {
				if (store.value(currentCall)?.conversationId === conversationId) continue;
				if (participants.some(({ userId }) => userId === identity.id)) {
					await link.request(callEnd, { callId, hasFailed });
				} else if (ringsFor > 0 && declinedIds.has(callId)) {
					await link.request(callDecline, { callId });
				}
			}
		}),
	);
	board.onChange(tellServer);

	const lookForCalls = tasks.chore("looking for calls", async () => {
		if (link.isUp()) await board.sync(null);
	});
	link.onUp(lookForCalls);
	// Someone who is added to a group in mid-call hasn't heard of that call.
	store.watch(groups, lookForCalls);

	function showEnding(ending: EndedCall | null): void {
		cancelHiding?.();
		store.set(endedCall, ending);
		if (!ending) return;
		cancelHiding = tasks.after(ending.reason ? SHOW_REASON_MS : SHOW_END_MS, () =>
			showEnding(null),
		);
	}

	async function join(call: CurrentCall, enter: () => Promise<Admission>): Promise<void> {
		if (session || !gate.mayCall()) throw new AppError("already_in_call");
		const { conversationId } = call;
		const own = tasks.branch();
		session = own;
		hasFailed = false;
		showEnding(null);
		own.onStop(() => {
			session = undefined;
			store.set(currentCall, null);
			tellServer();
			reconsiderRinging();
		});

		function end(reason: EndedCall["reason"]): void {
			hasFailed = reason === ENDINGS.failed;
			showEnding({ conversationId, reason });
			own.stop();
		}

		const { makeWay } = gate;
		const seated = runSession({ ...context, tasks: own }, { call, makeWay, enter, end });
		reconsiderRinging();
		try {
			await seated;
		} catch (error) {
			if (own.isStopped) return;
			hasFailed = true;
			own.stop();
			throw error;
		}
	}

	return {
		join,
		hangUp() {
			// Until the server has heard of the answer, it still shows the call as ringing.
			const open = store.get(openCalls, store.value(currentCall)?.conversationId ?? "");
			if (open) declinedIds.add(open.callId);
			session?.stop();
		},
		decline(callId) {
			declinedIds.add(callId);
			reconsiderRinging();
			tellServer();
		},
		showEnding,
		video: (videoId) => context.videos.get(videoId),
		obey(newGate) {
			gate = newGate;
			reconsiderRinging();
		},
	};
}
