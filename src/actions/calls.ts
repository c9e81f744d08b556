import { type Admission, type CallKind, callAccept, callInvite } from "@alcove/protocol/calls";
import { openDirectConversation } from "@alcove/protocol/conversations";
import { updateCall } from "../calls/context";
import { AppError } from "../errors";
import { eraseCalls, showMoreCalls, unseenMissedIds } from "../stores/call-log";
import {
	alwaysRelay,
	type CurrentCall,
	currentCall,
	type IncomingCall,
	serverHasRelay,
} from "../stores/calls";
import { chats } from "../stores/chats";
import { hasLeft, othersIn } from "../stores/participants";
import { people } from "../stores/people";
import type { ActionContext } from "./context";

/** "denied" is a camera that the user wanted, but that the phone doesn't let the app use. */
export type CameraChoice = "on" | "off" | "denied";

function cameraFields(camera: CameraChoice): Pick<CurrentCall, "facing" | "cameraTrouble"> {
	return {
		facing: camera === "on" ? "user" : null,
		cameraTrouble: camera === "denied" ? camera : null,
	};
}

async function join(
	{ store, link, calls }: ActionContext,
	{ conversationId, kind, phase }: Pick<CurrentCall, "conversationId" | "kind" | "phase">,
	camera: CameraChoice,
	enter: () => Promise<Admission>,
): Promise<void> {
	const peer = store.get(people, store.get(chats, conversationId)?.peerId ?? "");
	if (!link.isUp()) throw new AppError("offline");
	if (peer?.isBlocked) throw new AppError("call_blocked");
	if (hasLeft(store, conversationId)) throw new AppError("not_a_member");
	if (othersIn(store, conversationId).some((other) => other.changedKey))
		throw new AppError("call_held");
	if (store.value(alwaysRelay) && !store.value(serverHasRelay)) throw new AppError("no_relay");

	const fresh = { connectedAt: null, videoId: null, isMuted: false, isSpeakerOn: kind === "video" };
	await calls.join({ conversationId, kind, phase, ...fresh, ...cameraFields(camera) }, enter);
}

/** Rings a chat, or joins the call that it already has. */
export function placeCall(
	context: ActionContext,
	conversationId: string,
	kind: CallKind,
	camera: CameraChoice,
): Promise<void> {
	const { store, rest, link, newId } = context;
	return join(context, { conversationId, kind, phase: "calling" }, camera, async () => {
		const peerId = store.get(chats, conversationId)?.peerId;
		if (peerId) await rest(openDirectConversation, { body: { userId: peerId } });
		const wantsCamera = camera === "on";
		return link.request(callInvite, { callId: newId(), conversationId, kind, wantsCamera });
	});
}

/** Answers a call that rings, or joins a group's call late. */
export function joinCall(
	context: ActionContext,
	call: IncomingCall,
	camera: CameraChoice,
): Promise<void> {
	return join(context, { ...call, phase: "connecting" }, camera, () =>
		context.link.request(callAccept, { callId: call.callId, wantsCamera: camera === "on" }),
	);
}

export function setMuted(context: ActionContext, isMuted: boolean): void {
	updateCall(context, { isMuted });
}

export function setSpeaker(context: ActionContext, isSpeakerOn: boolean): void {
	updateCall(context, { isSpeakerOn });
}

export function setCamera(context: ActionContext, camera: CameraChoice): void {
	updateCall(context, cameraFields(camera));
}

export function switchCamera(context: ActionContext): void {
	const facing = context.store.value(currentCall)?.facing;
	if (facing) updateCall(context, { facing: facing === "user" ? "environment" : "user" });
}

/** Applies from the next connection on. */
export function setAlwaysRelay({ store }: ActionContext, isOn: boolean): Promise<void> {
	return store.transact((tx) => tx.set(alwaysRelay, isOn));
}

/** Brings the next page of the history into `shownCalls`. */
export function showOlderCalls({ store }: ActionContext): Promise<void> {
	return store.transact(showMoreCalls);
}

export function markCallsSeen({ store }: ActionContext): Promise<void> {
	return store.transact((tx) => tx.set(unseenMissedIds, []));
}

export function clearCallHistory({ store }: ActionContext): Promise<void> {
	return store.transact(eraseCalls);
}
