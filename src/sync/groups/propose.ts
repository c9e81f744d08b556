import type { RosterLabel } from "@alcove/protocol/groups";
import { listOfNames } from "../../content/group-wording";
import { rosterContent } from "../../content/roster";
import { AppError } from "../../errors";
import type { Reader } from "../../stores/engine/definitions";
import type { Transaction } from "../../stores/engine/transaction";
import type { Roster } from "../../stores/groups";
import { distinctNameOf } from "../../stores/namesakes";
import { discardParcel } from "../../stores/outbox";
import { type ProposalOutcome, proposalOutcomes, proposals } from "../../stores/proposals";
import { timerOf } from "../../stores/timers";
import type { SyncContext } from "../context";
import { enqueue } from "../outbox/enqueue";
import { prepareSessions } from "../sealing/prepare";

/** Queues a roster, together with what the server has to know of it. Returns the message's id. */
export async function propose(
	context: SyncContext,
	tx: Transaction,
	groupId: string,
	roster: Roster,
	avatar?: RosterLabel["avatar"],
): Promise<string> {
	const content = rosterContent(roster, timerOf(tx, groupId));
	const seats = roster.members.map(({ id, role }) => ({ id, role }));
	const ref = await enqueue(context, tx, groupId, content, { roster: { seats, avatar } });
	tx.put(proposals, ref.id, { ...ref, roster });
	return ref.id;
}

function outcomeOf({ store, tasks, timing }: SyncContext, id: string): Promise<ProposalOutcome> {
	return new Promise((resolve) => {
		function finish(outcome: ProposalOutcome | undefined): void {
			if (!outcome) return;
			stopWatching();
			cancelTimeout();
			resolve(outcome);
		}
		const check = (): void => finish(store.get(proposalOutcomes, id));
		const stopWatching = store.watch(proposalOutcomes, check);
		const cancelTimeout = tasks.after(timing.timeout, () => finish({ code: "timeout" }));
		check();
	});
}

export function cannotAdd(reader: Reader, userIds: string[]): AppError {
	const names = listOfNames(
		userIds.map((userId) => distinctNameOf(reader, userId)),
		userIds.length,
	);
	const message = `Cannot deliver to ${names}. Leave them out and try again.`;
	return new AppError("cannot_deliver", { message });
}

/**
 * Proposes the roster that `plan` makes of the group as it stands, and plans again whenever another
 * change comes first. `plan` returns nothing if there is nothing left to do.
 */
export async function changeRoster(
	context: SyncContext,
	groupId: string,
	plan: (reader: Reader) => Roster | undefined,
	avatar?: RosterLabel["avatar"],
): Promise<void> {
	const { store, link, identity } = context;
	const others = plan(store)?.members.filter(({ id }) => id !== identity.id);
	if (!others) return;
	if (!link.isUp()) throw new AppError("offline");
	// Before the timeout starts: 49 handshakes on a slow phone are no sign of a slow server.
	await prepareSessions(context, others);

	const id = await store.transact((tx) => {
		const roster = plan(tx);
		return roster && propose(context, tx, groupId, roster, avatar);
	});
	if (!id) return;
	const outcome = await outcomeOf(context, id);
	store.put(proposalOutcomes, id, undefined);
	if (outcome === "stored") return;
	if (outcome === "overtaken") return changeRoster(context, groupId, plan, avatar);
	// It isn't tried again behind the user's back. The proposal stays, in case it did get through.
	await store.transact((tx) => discardParcel(tx, id));
	throw outcome.userIds?.length ? cannotAdd(store, outcome.userIds) : new AppError(outcome.code);
}
