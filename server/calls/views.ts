import { type CallResult, type CallView, RING_MS } from "@alcove/protocol/calls";
import { participantsOf, partyOf } from "./rules";
import type { Call, Party } from "./tables";

type Heading = Pick<CallView, "callId" | "conversationId" | "kind" | "startedBy">;

function headingOf({ id, conversation_id, kind, started_by }: Call): Heading {
	return { callId: id, conversationId: conversation_id, kind, startedBy: started_by };
}

/** It doesn't say who else is being rung, which would give away a block. */
export function viewOf(call: Call, userId: string, now: Date): CallView {
	const own = partyOf(call, userId);
	const ringsUntil = (own?.status === "ringing" && own.due_at) || now;
	return {
		...headingOf(call),
		stamp: call.stamp,
		state: call.state,
		participants: participantsOf(call).flatMap(({ user_id, seat, has_camera }) =>
			seat ? { userId: user_id, seat, hasCamera: has_camera } : [],
		),
		ringsFor: Math.min(Math.max(ringsUntil.getTime() - now.getTime(), 0), RING_MS),
		outcome: own?.outcome ?? null,
	};
}

export function resultOf(call: Call, { outcome, duration_ms }: Party): CallResult | null {
	return (
		outcome && {
			type: "call",
			...headingOf(call),
			startedAt: call.started_at.getTime(),
			outcome,
			durationMs: duration_ms,
			participantIds: call.parties
				.filter(({ seat }) => seat)
				.sort((one, other) => Number(one.seat) - Number(other.seat))
				.map((party) => party.user_id),
		}
	);
}
