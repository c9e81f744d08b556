import { z } from "zod";
import type { ClientEvent, ServerEvent } from "./contract";
import { bytesUpTo, id, nothing, stamp } from "./fields";

export const RING_MS = 45_000;
export const MAX_PARTICIPANTS = 16;
export const MAX_CAMERAS = 8;

const MAX_SIGNAL_BYTES = 65 * 1024;

const milliseconds = z.int().nonnegative();

const callKind = z.enum(["voice", "video"]);

export type CallKind = z.infer<typeof callKind>;

/** How a call went for one person. Only its caller can get "unanswered", "cancelled" or "busy". */
const callOutcome = z.enum([
	"answered",
	"missed",
	"declined",
	"unanswered",
	"cancelled",
	"busy",
	"failed",
]);

export type CallOutcome = z.infer<typeof callOutcome>;

/** Seats count up as people join, so someone who leaves and comes back has a new one. */
const participant = z.object({ userId: id, seat: z.int().positive(), hasCamera: z.boolean() });

export type Participant = z.infer<typeof participant>;

const callHeading = { callId: id, conversationId: id, kind: callKind, startedBy: id };

/** A call as one member of its conversation sees it. */
const callView = z.object({
	...callHeading,
	/** Of two views of a conversation's calls, the one with the higher stamp is the newer. */
	stamp,
	state: z.enum(["ringing", "active", "ended", "missed", "declined"]),
	participants: z.array(participant).max(MAX_PARTICIPANTS),
	/** How much longer it rings for this member. */
	ringsFor: milliseconds.max(RING_MS),
	/** Set once this member's part in it is over. */
	outcome: callOutcome.nullable(),
});

export type CallView = z.infer<typeof callView>;

export function isUnderWay({ state }: Pick<CallView, "state">): boolean {
	return state === "ringing" || state === "active";
}

const iceServer = z.object({
	urls: z.array(z.string().regex(/^(stun|turns?):/)),
	username: z.string(),
	credential: z.string(),
});

export type IceServer = z.infer<typeof iceServer>;

const admission = z.object({ call: callView, iceServers: z.array(iceServer) });

export type Admission = z.infer<typeof admission>;

/** Starts a call, or joins the one that the conversation already has. */
export const callInvite = {
	name: "call:invite",
	payload: z.object({ callId: id, conversationId: id, kind: callKind, wantsCamera: z.boolean() }),
	reply: admission,
} satisfies ClientEvent;

/** Also joins a group's call late. */
export const callAccept = {
	name: "call:accept",
	payload: z.object({ callId: id, wantsCamera: z.boolean() }),
	reply: admission,
} satisfies ClientEvent;

export const callDecline = {
	name: "call:decline",
	payload: z.object({ callId: id }),
	reply: nothing,
} satisfies ClientEvent;

/** Hangs up. `hasFailed` says that no media ever got through. */
export const callEnd = {
	name: "call:end",
	payload: z.object({ callId: id, hasFailed: z.boolean().default(false) }),
	reply: nothing,
} satisfies ClientEvent;

/** Takes or gives back one of the call's cameras. Refuses with `cameras_full`. */
export const callCamera = {
	name: "call:camera",
	payload: z.object({ callId: id, isOn: z.boolean() }),
	reply: callView,
} satisfies ClientEvent;

/**
 * Lists the calls under way in the asker's conversations. A participant repeats it, naming their
 * call, to keep their seat and to get fresh relay credentials.
 */
export const callSync = {
	name: "call:sync",
	payload: z.object({ callId: id.nullable() }),
	reply: z.object({
		calls: z.array(callView),
		hasRelay: z.boolean(),
		iceServers: z.array(iceServer),
	}),
} satisfies ClientEvent;

const boxedSignal = { callId: id, box: bytesUpTo(MAX_SIGNAL_BYTES) };

/** Passed between two participants and never stored. */
export const signalSend = {
	name: "call:signal",
	payload: z.object({ ...boxedSignal, recipientId: id }),
	reply: nothing,
} satisfies ClientEvent;

export const signalSeen = {
	name: "call:signal",
	payload: z.object({ ...boxedSignal, senderId: id }),
} satisfies ServerEvent;

export type BoxedSignal = z.infer<typeof signalSeen.payload>;

/** Goes to every member of the conversation whenever its call changes. */
export const callState = { name: "call:state", payload: callView } satisfies ServerEvent;

/** As `call:state`, for the members whom a new call rings. */
export const callIncoming = { ...callState, name: "call:incoming" } satisfies ServerEvent;

/** A line for the call history. A later one about the same call replaces it. */
export const callNews = z.object({
	type: z.literal("call"),
	...callHeading,
	startedAt: milliseconds,
	outcome: callOutcome,
	durationMs: milliseconds,
	participantIds: z.array(id),
});

export type CallResult = z.infer<typeof callNews>;
