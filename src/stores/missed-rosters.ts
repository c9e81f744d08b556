import { savedTable } from "./engine/definitions";
import type { Transaction } from "./engine/transaction";
import { groups } from "./groups";

interface MissedRoster {
	groupId: string;
	/** The latest epoch that the server has named. */
	epoch: number;
	/** How many messages wait for the roster to vouch for their senders. */
	waiting: number;
}

/** The groups in which this device is behind. */
export const missedRosters = savedTable<MissedRoster>("missedRosters");

export function expectEpoch(tx: Transaction, groupId: string, epoch: number): void {
	const missed = tx.get(missedRosters, groupId);
	if (epoch <= Math.max(missed?.epoch ?? 0, tx.get(groups, groupId)?.epoch ?? 0)) return;
	tx.put(missedRosters, groupId, { groupId, epoch, waiting: missed?.waiting ?? 0 });
}
