import {
	type Admission,
	type BoxedSignal,
	type CallView,
	isUnderWay,
	type Participant,
	RING_MS,
	signalSeen,
} from "@alcove/protocol/calls";
import { AppError } from "../errors";
import {
	type CallPeer,
	type CurrentCall,
	callPeers,
	currentCall,
	type EndedCall,
} from "../stores/calls";
import { chats } from "../stores/chats";
import { sessionStatus } from "../stores/connection";
import { groups } from "../stores/groups";
import { hasLeft } from "../stores/participants";
import { people } from "../stores/people";
import { runCamera } from "./camera";
import { type CallContext, updateCall } from "./context";
import { ENDINGS } from "./endings";
import { createMesh, type Mesh } from "./mesh";
import { keepSeat } from "./seat";

/** The server ends a call that nobody answers. This is for when it can't be heard. */
export const LONGEST_CALLING_MS = RING_MS + 2000;

type End = (reason: EndedCall["reason"]) => void;

function phaseOf(links: CallPeer["link"][], hasConnected: boolean): CurrentCall["phase"] {
	if (links.length === 0) return "calling";
	if (links.includes("connected")) return "connected";
	return hasConnected ? "reconnecting" : "connecting";
}

/** Sums up the connections, and ends the call when every one has failed. */
function weighPeers(context: CallContext, end: End): void {
	const { store, clock, tasks } = context;
	const call = store.value(currentCall);
	if (!call || tasks.isStopped) return;
	const links = store.all(callPeers).map(({ link }) => link);
	const hasConnected = call.connectedAt !== null;
	const phase = phaseOf(links, hasConnected);
	const connectedAt = call.connectedAt ?? (phase === "connected" ? clock.monotonic() : null);
	updateCall(context, { phase, connectedAt });

	if (links.length === 0 || links.some((link) => link !== "failed" && link !== "held")) return;
	if (!links.includes("failed")) end({ title: new AppError("call_held").message });
	else end(hasConnected ? ENDINGS.lost : ENDINGS.failed);
}

/** Follows the call from the moment that the server has seated the user. */
function takePart(context: CallContext, { call }: Admission, mesh: Mesh, end: End): void {
	const { store, board, identity, tasks, log } = context;
	const { callId, conversationId } = call;
	let own: Participant | undefined;
	const adjustCamera = runCamera(context, { callId, mesh, isGranted: () => !!own?.hasCamera });

	function follow(): void {
		if (tasks.isStopped) return;
		const view = board.latestIn(conversationId);
		const peer = store.get(people, store.get(chats, conversationId)?.peerId ?? "");
		own = view?.participants.find(({ userId }) => userId === identity.id);
		const isSignedOut = store.value(sessionStatus) !== "valid";
		if (view?.callId !== callId || peer?.isBlocked || isSignedOut) end(null);
		else if (!isUnderWay(view)) end(view.outcome && ENDINGS[view.outcome]);
		else if (!own || hasLeft(store, conversationId)) end(ENDINGS.removed);
		else connect(view, own);
	}

	function connect(view: CallView, { seat }: Participant): void {
		try {
			mesh.follow(view, seat);
			adjustCamera();
		} catch (error) {
			log.error("opening a call's connection failed", error);
			end(ENDINGS.failed);
		}
	}

	tasks.onStop(board.onChange(follow));
	for (const table of [people, groups]) tasks.onStop(store.watch(table, follow));
	tasks.onStop(store.watch(callPeers, () => weighPeers(context, end)));
	tasks.onStop(store.watchValue(currentCall, adjustCamera));
	tasks.onStop(store.watchValue(sessionStatus, follow));
	tasks.after(LONGEST_CALLING_MS, () => {
		if (store.value(currentCall)?.phase === "calling") end(ENDINGS.unanswered);
	});
	keepSeat(context, callId, mesh);
	follow();
}

/**
 * The user's part in one call, which lasts until the context's tasks are stopped. It obeys
 * `currentCall`. Resolves once the server has answered `enter`.
 */
export async function runSession(
	context: CallContext,
	enter: () => Promise<Admission>,
	end: End,
): Promise<void> {
	const { store, link, board, tasks, webrtc } = context;

	const microphone = await webrtc.capture({ audio: true }).catch((cause) => {
		throw new AppError("microphone_unavailable", { cause });
	});
	// This lets the connections close first.
	tasks.onStop(() => queueMicrotask(microphone.release));

	const mesh = createMesh(context, microphone);
	function obeyMute(call: CurrentCall | null): void {
		if (call?.isMuted === microphone.track.enabled) mesh.setMuted(call.isMuted);
	}
	obeyMute(store.value(currentCall));
	tasks.onStop(store.watchValue(currentCall, obeyMute));

	// Someone's offer can arrive before the server's answer does.
	let early: BoxedSignal[] | null = [];
	tasks.onStop(
		link.on(signalSeen, (signal) => (early ? early.push(signal) : mesh.receive(signal))),
	);

	const admission = await board.inTurn(async () => (tasks.isStopped ? null : enter()));
	if (!admission) return;
	board.note(admission.call);
	mesh.setIceServers(admission.iceServers);
	takePart(context, admission, mesh, end);
	for (const signal of early) mesh.receive(signal);
	early = null;
}
