import type { CallView, callInvite } from "@alcove/protocol/calls";
import type { z } from "zod";
import { reachableAmong } from "../contacts/acceptance";
import type { Services } from "../feature";
import { Refusal } from "../refusal";
import { type HeldCall, inConversation } from "./changes";
import { busyAmong, insertCall } from "./queries";
import { join, ring } from "./rules";
import type { Call, CallRow } from "./tables";
import { viewOf } from "./views";

type Invitation = z.infer<typeof callInvite.payload>;

export async function admit(
	call: Call,
	{ db, memberIds, now }: HeldCall,
	userId: string,
	wantsCamera: boolean,
): Promise<void> {
	if (!memberIds.includes(userId)) throw new Refusal("not_a_member");
	if ((await busyAmong(db, [userId], call.id)).length > 0) throw new Refusal("already_in_call");
	join(call, userId, wantsCamera, now);
}

async function startCall(held: HeldCall, callerId: string, invitation: Invitation): Promise<Call> {
	const { db, memberIds, now } = held;
	// As after a first message, the two now hear of each other's profile changes.
	const { type } = await db
		.updateTable("conversations")
		.set({ has_messages: true })
		.where("id", "=", invitation.conversationId)
		.returning("type")
		.executeTakeFirstOrThrow();
	const calleeIds = memberIds.filter((id) => id !== callerId);
	const reachable = await reachableAmong(db, callerId, calleeIds);
	if ((type === "direct" ? reachable : calleeIds).length === 0) throw new Refusal("cannot_deliver");

	const row: CallRow = {
		id: invitation.callId,
		conversation_id: invitation.conversationId,
		kind: invitation.kind,
		started_by: callerId,
		state: "ringing",
		started_at: now,
		ended_at: null,
		stamp: 0,
		last_seat: 0,
	};
	if (!(await insertCall(db, row))) throw new Refusal("conflict");
	const call: Call = { ...row, parties: [] };
	await admit(call, held, callerId, invitation.wantsCamera);

	const busy = await busyAmong(db, reachable, call.id);
	const free = reachable.filter((id) => !busy.includes(id));
	ring(call, { free, busy, shielded: calleeIds.filter((id) => !reachable.includes(id)) }, now);
	return call;
}

/** Two people who call each other at once get one call: the second finds it, and joins. */
export function invite(
	services: Services,
	callerId: string,
	invitation: Invitation,
): Promise<CallView> {
	return inConversation(services, invitation.conversationId, async (held) => {
		if (!held.memberIds.includes(callerId)) throw new Refusal("not_a_member");
		if (held.call) await admit(held.call, held, callerId, invitation.wantsCamera);
		const call = held.call ?? (await startCall(held, callerId, invitation));
		await held.publish(call);
		return viewOf(call, callerId, held.now);
	});
}
