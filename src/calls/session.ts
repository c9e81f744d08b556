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
import type { Capture } from "../ports/webrtc";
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
function takePart(context: CallContext, call: CallView, mesh: Mesh, end: End): void {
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
			obeyControls();
		} catch (error) {
			log.error("opening a call's connection failed", error);
			end(ENDINGS.failed);
		}
	}

	function obeyControls(): void {
		const controls = store.value(currentCall);
		if (!controls || tasks.isStopped) return;
		mesh.setMuted(controls.isMuted);
		adjustCamera();
	}

	tasks.onStop(board.onChange(follow));
	for (const table of [people, groups]) tasks.onStop(store.watch(table, follow));
	tasks.onStop(store.watch(callPeers, () => weighPeers(context, end)));
	tasks.onStop(store.watchValue(currentCall, obeyControls));
	tasks.onStop(store.watchValue(sessionStatus, follow));
	tasks.after(LONGEST_CALLING_MS, () => {
		if (store.value(currentCall)?.phase === "calling") end(ENDINGS.unanswered);
	});
	keepSeat(context, callId, mesh);
	follow();
}

interface SessionOptions {
	call: CurrentCall;
	makeWay(): Promise<unknown>;
	enter(): Promise<Admission>;
	end: End;
}

async function openMicrophone(
	{ webrtc, tasks }: CallContext,
	{ makeWay }: SessionOptions,
): Promise<Capture> {
	await makeWay();
	const microphone = await webrtc.capture({ audio: true }).catch((cause) => {
		throw new AppError("microphone_unavailable", { cause });
	});
	// This lets the connections close first.
	tasks.onStop(() => queueMicrotask(microphone.release));
	return microphone;
}

/** Null if the user hung up before the server was asked. */
function askForSeat(
	{ board, tasks }: CallContext,
	{ call, enter }: SessionOptions,
): Promise<Admission | null> {
	return board.inTurn(async () => {
		if (tasks.isStopped) return null;
		const admission = await enter();
		// A server must not be able to put the user through to someone else.
		if (admission.call.conversationId !== call.conversationId) throw new AppError("bad_response");
		board.note(admission.call);
		return admission;
	});
}

/**
 * The user's part in one call, which lasts until the context's tasks are stopped. It sets
 * `currentCall`, and from then on obeys it. Resolves once the user is seated.
 */
export async function runSession(context: CallContext, options: SessionOptions): Promise<void> {
	const { store, link, tasks } = context;
	const { call, end } = options;

	// Someone's offer can arrive before there is a connection to give it to.
	const early: BoxedSignal[] = [];
	let receive = (signal: BoxedSignal): unknown => early.push(signal);
	tasks.onStop(link.on(signalSeen, (signal) => receive(signal)));

	const opening = openMicrophone(context, options);
	const ask = (): Promise<Admission | null> => askForSeat(context, options);
	// Nobody is rung for a caller who can't be heard, but an answer doesn't wait.
	const asking = call.phase === "calling" ? opening.then(ask) : ask();
	// Set after both have begun, so that neither waits for the screen to be drawn.
	store.set(currentCall, call);
	const [microphone, admission] = await Promise.all([opening, asking]);
	if (!admission || tasks.isStopped) return;

	const mesh = createMesh(context, microphone, admission.iceServers);
	takePart(context, admission.call, mesh, end);
	receive = mesh.receive;
	for (const signal of early) receive(signal);
}
