import {
	type CallOutcome,
	isUnderWay,
	MAX_CAMERAS,
	MAX_PARTICIPANTS,
	RING_MS,
} from "@alcove/protocol/calls";
import { Refusal } from "../refusal";
import type { Call, Party } from "./tables";

/** How long a participant keeps their seat without a word. It is the grace for reconnecting. */
export const SEAT_LEASE_MS = 30_000;

const after = (now: Date, milliseconds: number): Date => new Date(now.getTime() + milliseconds);

export function participantsOf({ parties }: Call): Party[] {
	return parties.filter(({ status }) => status === "joined");
}

export function partyOf({ parties }: Call, userId: string): Party | undefined {
	return parties.find((party) => party.user_id === userId);
}

function isAwaited({ status }: Party): boolean {
	return status === "ringing" || status === "shielded";
}

function hasFreeCamera({ parties }: Call): boolean {
	return parties.filter((party) => party.has_camera).length < MAX_CAMERAS;
}

function addParty(call: Call, userId: string): Party {
	const party: Party = {
		call_id: call.id,
		user_id: userId,
		status: "out",
		due_at: null,
		seat: null,
		has_camera: false,
		talking_since: null,
		duration_ms: 0,
		outcome: null,
	};
	call.parties.push(party);
	return party;
}

function putOut(party: Party, outcome: CallOutcome, now: Date): void {
	if (party.talking_since) {
		party.duration_ms += Math.max(0, now.getTime() - party.talking_since.getTime());
	}
	party.outcome = party.status === "shielded" ? null : outcome;
	party.status = "out";
	party.due_at = null;
	party.has_camera = false;
	party.talking_since = null;
}

/** `outcome` is for whoever is still in the call. Those it still rings have missed it. */
function finish(call: Call, outcome: CallOutcome, now: Date): void {
	for (const party of participantsOf(call)) putOut(party, outcome, now);
	for (const party of call.parties.filter(isAwaited)) putOut(party, "missed", now);
	const unanswered = outcome === "declined" ? "declined" : "missed";
	call.state = call.state === "active" ? "ended" : unanswered;
	call.ended_at = now;
}

interface Callees {
	free: string[];
	busy: string[];
	shielded: string[];
}

export function ring(call: Call, { free, busy, shielded }: Callees, now: Date): void {
	for (const userId of busy) putOut(addParty(call, userId), "missed", now);
	for (const userId of [...free, ...shielded]) {
		const party = addParty(call, userId);
		party.status = free.includes(userId) ? "ringing" : "shielded";
		party.due_at = after(now, RING_MS);
	}
	if (!call.parties.some(isAwaited)) finish(call, "busy", now);
}

/** Someone who wants a camera when all are taken joins without. */
export function join(call: Call, userId: string, wantsCamera: boolean, now: Date): void {
	const others = participantsOf(call).filter((party) => party.user_id !== userId);
	if (others.length >= MAX_PARTICIPANTS) throw new Refusal("call_full");

	const party = partyOf(call, userId) ?? addParty(call, userId);
	party.status = "joined";
	party.outcome = null;
	party.seat = ++call.last_seat;
	party.due_at = after(now, SEAT_LEASE_MS);
	party.has_camera = wantsCamera && (party.has_camera || hasFreeCamera(call));

	if (others.length === 0) return;
	call.state = "active";
	for (const talker of [party, ...others]) talker.talking_since ??= now;
}

export function switchCamera(call: Call, userId: string, isOn: boolean): void {
	const party = partyOf(call, userId);
	if (party?.status !== "joined") throw new Refusal("call_over");
	if (isOn && !party.has_camera && !hasFreeCamera(call)) throw new Refusal("cameras_full");
	party.has_camera = isOn;
}

function stopRinging(call: Call, party: Party, outcome: "missed" | "declined", now: Date): void {
	putOut(party, outcome, now);
	if (call.state === "active" || call.parties.some(isAwaited)) return;
	const callees = call.parties.filter(({ status }) => status === "out");
	const didAllDecline = callees.every((callee) => callee.outcome === "declined");
	finish(call, didAllDecline ? "declined" : "unanswered", now);
}

export function decline(call: Call, userId: string, now: Date): void {
	const party = partyOf(call, userId);
	if (party?.status === "ringing") stopRinging(call, party, "declined", now);
}

/** Ends someone's part, whether they are in the call or still being rung. */
export function leave(call: Call, userId: string, now: Date, hasFailed = false): void {
	const party = partyOf(call, userId);
	if (!party || party.status === "out") return;
	if (isAwaited(party)) stopRinging(call, party, "missed", now);
	else if (call.state === "ringing") finish(call, "cancelled", now);
	else {
		putOut(party, hasFailed ? "failed" : "answered", now);
		// With only two seats ever taken, a failure at one end was a failure at both.
		const isMutual = hasFailed && call.last_seat === 2;
		if (participantsOf(call).length < 2) finish(call, isMutual ? "failed" : "answered", now);
	}
}

/** Applies the deadlines that have passed. */
export function expire(call: Call, now: Date): void {
	for (const { user_id, due_at } of call.parties) {
		if (isUnderWay(call) && due_at && due_at <= now) leave(call, user_id, now);
	}
}
