import type { CallKind, CallView } from "@alcove/protocol/calls";
import type { Facing } from "../ports/webrtc";
import { liveTable, liveValue, savedValue } from "./engine/definitions";

export interface OpenCall extends CallView {
	/** On the monotonic clock, so that ringing stops even if the server is never heard again. */
	ringsUntil: number;
}

/** The calls under way in the user's chats, by conversation. Empty while offline. */
export const openCalls = liveTable<OpenCall>("openCalls");

export type IncomingCall = Pick<CallView, "callId" | "conversationId" | "kind" | "startedBy">;

/** The one that rings now. */
export const incomingCall = liveValue<IncomingCall | null>("incomingCall", null);

export type CameraTrouble = "denied" | "full" | "unavailable";

export interface CurrentCall {
	conversationId: string;
	kind: CallKind;
	phase: "calling" | "connecting" | "connected" | "reconnecting";
	/** When media first got through, on the monotonic clock. */
	connectedAt: number | null;
	isMuted: boolean;
	isSpeakerOn: boolean;
	/** The camera that the user has chosen, or null for none. */
	facing: Facing | null;
	/** Names the camera's stream once it is open. */
	videoId: string | null;
	/** Why the camera is off against the user's wish. */
	cameraTrouble: CameraTrouble | null;
}

/** The call that the user is in. */
export const currentCall = liveValue<CurrentCall | null>("currentCall", null);

export interface EndedCall {
	/** Set when it was answering this call that failed. It may still be ringing. */
	callId?: string;
	conversationId: string;
	/** Null for a call that simply finished. */
	reason: { title: string; advice?: string } | null;
}

/** Set for a moment after a call has ended other than by the user's hand. */
export const endedCall = liveValue<EndedCall | null>("endedCall", null);

export interface CallPeer {
	userId: string;
	seat: number;
	/** "held" is someone whose key this device can't trust yet. */
	link: "held" | "connecting" | "connected" | "reconnecting" | "failed";
	isMuted: boolean;
	isSpeaking: boolean;
	hasCamera: boolean;
	videoId: string | null;
}

/** The others in the current call. */
export const callPeers = liveTable<CallPeer>("callPeers");

/** Until the server says that it has none, nobody is connected directly who shouldn't be. */
export const serverHasRelay = liveValue("serverHasRelay", true);

export const alwaysRelay = savedValue("alwaysRelay", false);
