import { requestRoster } from "@alcove/protocol/groups";
import { isAdmin, seatOf } from "@alcove/protocol/roster";
import { rosterContent } from "../../content/roster";
import type { Transaction } from "../../stores/engine/transaction";
import { groups } from "../../stores/groups";
import { missedRosters } from "../../stores/missed-rosters";
import { hasLeft } from "../../stores/participants";
import { proposals } from "../../stores/proposals";
import { timerOf } from "../../stores/timers";
import type { SyncContext } from "../context";
import { enqueue } from "../outbox/enqueue";
import { askForResends } from "../resends/ask";
import { propose } from "./propose";

/** Asks for each missed roster: once on every connection, and again if the group changes meanwhile. */
export function startRosterRequests(context: SyncContext): void {
	const { store, link, rest, tasks } = context;
	const askedAtEpoch = new Map<string, number>();
	const ask = tasks.chore("asking for a roster", async () => {
		for (const { groupId, epoch } of link.isUp() ? store.all(missedRosters) : []) {
			if (askedAtEpoch.get(groupId) === epoch) continue;
			// First, because the rosters themselves also vouch for someone who came and went.
			await askForResends(context);
			await rest(requestRoster, { params: { groupId } });
			askedAtEpoch.set(groupId, epoch);
		}
	});
	store.watch(missedRosters, ask);
	link.onUp(() => {
		askedAtEpoch.clear();
		ask();
	});
}

/** The copy is an ordinary message: it raises no epoch. */
export async function sendRosterCopy(
	context: SyncContext,
	tx: Transaction,
	groupId: string,
	askerId: string,
): Promise<void> {
	const group = tx.get(groups, groupId);
	if (!group || hasLeft(tx, groupId) || !seatOf(group.members, askerId)) return;
	const copy = rosterContent(group, timerOf(tx, groupId));
	await enqueue(context, tx, groupId, copy, { onlyFor: [askerId] });
}

/** Brings a server that was restored from a backup up to date with the groups that the user runs. */
export async function republishRosters(context: SyncContext, tx: Transaction): Promise<void> {
	for (const group of tx.all(groups)) {
		if (!isAdmin(group.members, context.identity.id)) continue;
		const id = await propose(context, tx, group.id, { ...group, epoch: group.epoch + 1 });
		tx.patch(proposals, id, { isRepair: true });
	}
}
