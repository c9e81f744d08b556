import { isDeepStrictEqual } from "node:util";
import { type CallView, callIncoming, callState } from "@alcove/protocol/calls";
import { stampToTime } from "@alcove/protocol/fields";
import type { Db } from "../db/tables";
import type { Services } from "../feature";
import type { Commit } from "../mailbox/commit";
import { readClock } from "../mailbox/queries";
import { callUnderWayIn, conversationOf, membersOf, saveCall } from "./queries";
import { partyOf } from "./rules";
import type { Call, Party } from "./tables";
import { resultOf, viewOf } from "./views";

/**
 * A conversation's call, in a commit that has locked every member's mailbox. Those locks put all
 * changes to a call in order, on any number of nodes, and keep one person out of two calls.
 */
export interface HeldCall {
	db: Db;
	now: Date;
	memberIds: string[];
	/** The one under way, if there is one. Change it with the rules, then publish it. */
	call: Call | undefined;
	/** Stores what changed, posts the results that it settled, and tells every member. */
	publish(call: Call): Promise<void>;
}

export async function holdCall(
	{ sockets }: Services,
	commit: Commit,
	conversationId: string,
	memberIds: string[],
): Promise<HeldCall> {
	const { db } = commit.transaction;
	const now = new Date(stampToTime(await readClock(commit.transaction)));
	const found = await callUnderWayIn(db, conversationId);
	const before: Party[] = found?.parties.map((party) => ({ ...party })) ?? [];

	async function publish(call: Call): Promise<void> {
		const changed = call.parties.filter((party, index) => !isDeepStrictEqual(party, before[index]));
		if (changed.length === 0) return;
		call.stamp = commit.nextStamp();
		await saveCall(db, call, changed);
		for (const party of changed) {
			const result = resultOf(call, party);
			if (result) commit.append(party.user_id, result);
		}
		commit.afterwards(() => {
			for (const userId of memberIds) {
				const startsRinging = !found && partyOf(call, userId)?.status === "ringing";
				sockets.emit([userId], startsRinging ? callIncoming : callState, viewOf(call, userId, now));
			}
		});
	}

	return { db, now, memberIds, call: found, publish };
}

export function inConversation<Result>(
	services: Services,
	conversationId: string,
	work: (held: HeldCall) => Promise<Result>,
): Promise<Result> {
	return services.mail.transact(
		(db) => membersOf(db, conversationId),
		async (commit, memberIds) => work(await holdCall(services, commit, conversationId, memberIds)),
	);
}

/** Does nothing, and returns nothing, if the call is over. Otherwise gives each member's view. */
export async function changeCall(
	services: Services,
	callId: string,
	change: (call: Call, held: HeldCall) => Promise<void> | void,
): Promise<((userId: string) => CallView) | undefined> {
	const conversationId = await conversationOf(services.database.db, callId);
	if (!conversationId) return undefined;
	return inConversation(services, conversationId, async (held) => {
		const { call, now } = held;
		if (call?.id !== callId) return undefined;
		await change(call, held);
		await held.publish(call);
		return (userId) => viewOf(call, userId, now);
	});
}
