import {
	type Admission,
	type CallView,
	callAccept,
	callCamera,
	callDecline,
	callEnd,
	callInvite,
	callSync,
	isUnderWay,
	signalSeen,
	signalSend,
} from "@alcove/protocol/calls";
import { type Feature, limited, onEvent, type Services } from "../feature";
import type { Commit } from "../mailbox/commit";
import { Refusal } from "../refusal";
import { admit, invite } from "./admission";
import { changeCall, holdCall } from "./changes";
import { watchDeadlines } from "./deadlines";
import {
	callUnderWayIn,
	conversationsWithCalls,
	eraseCallsStartedBy,
	eraseEndedCalls,
	membersOf,
	renewLeases,
	seatIn,
} from "./queries";
import { iceServersFor } from "./relay";
import { decline, leave, switchCamera } from "./rules";
import { viewOf } from "./views";

function admissionTo(call: CallView, { settings }: Services, userId: string): Admission {
	return { call, iceServers: isUnderWay(call) ? iceServersFor(settings, call.callId, userId) : [] };
}

async function callsOpenTo({ database }: Services, userId: string): Promise<CallView[]> {
	const found = await database.lookUp(conversationsWithCalls, userId);
	if (!found) return [];
	const calls = await Promise.all(found.ids.map((id) => callUnderWayIn(database.db, id)));
	return calls.flatMap((call) => (call ? viewOf(call, userId, new Date(found.now)) : []));
}

async function putOutOfCall(
	services: Services,
	commit: Commit,
	conversationId: string,
	userId: string,
): Promise<void> {
	const toldIds = new Set([userId, ...(await membersOf(commit.transaction.db, conversationId))]);
	const { call, now, publish } = await holdCall(services, commit, conversationId, [...toldIds]);
	if (!call) return;
	leave(call, userId, now);
	await publish(call);
}

export const calls: Feature = {
	events: [
		limited(
			"calls",
			onEvent(callInvite, async (services, userId, invitation) =>
				admissionTo(await invite(services, userId, invitation), services, userId),
			),
		),
		onEvent(callAccept, async (services, userId, { callId, wantsCamera }) => {
			const viewFor = await changeCall(services, callId, (call, held) =>
				admit(call, held, userId, wantsCamera),
			);
			if (!viewFor) throw new Refusal("call_over");
			return admissionTo(viewFor(userId), services, userId);
		}),
		onEvent(callDecline, async (services, userId, { callId }) => {
			await changeCall(services, callId, (call, { now }) => decline(call, userId, now));
			return {};
		}),
		onEvent(callEnd, async (services, userId, { callId, hasFailed }) => {
			await changeCall(services, callId, (call, { now }) => leave(call, userId, now, hasFailed));
			return {};
		}),
		onEvent(callCamera, async (services, userId, { callId, isOn }) => {
			const viewFor = await changeCall(services, callId, (call) =>
				switchCamera(call, userId, isOn),
			);
			if (!viewFor) throw new Refusal("call_over");
			return viewFor(userId);
		}),
		onEvent(callSync, async (services, userId, { callId }) => {
			const { database, settings } = services;
			const isSeated =
				callId && (await renewLeases(database.db, { call_id: callId, user_id: userId }));
			return {
				calls: await callsOpenTo(services, userId),
				hasRelay: settings.turn !== undefined,
				iceServers: isSeated ? iceServersFor(settings, callId, userId) : [],
			};
		}),
		limited(
			"callSignals",
			onEvent(signalSend, async ({ database, sockets }, senderId, { callId, recipientId, box }) => {
				const [sender, recipient] = await Promise.all(
					[senderId, recipientId].map((userId) => database.lookUp(seatIn, callId, userId)),
				);
				if (!sender) throw new Refusal("call_over");
				if (recipient) sockets.emit([recipientId], signalSeen, { callId, senderId, box });
				return {};
			}),
		),
	],
	start: watchDeadlines,
	sweep: ({ database }) => eraseEndedCalls(database.db),
	leaveGroup: putOutOfCall,
	async eraseAccount(services, commit, userId) {
		const found = await commit.transaction.lookUp(conversationsWithCalls, userId);
		for (const id of found?.ids ?? []) await putOutOfCall(services, commit, id, userId);
		await eraseCallsStartedBy(commit.transaction.db, userId);
	},
};
