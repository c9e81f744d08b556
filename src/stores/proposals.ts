import type { ErrorCode } from "../errors";
import { liveTable, savedTable } from "./engine/definitions";
import type { Transaction } from "./engine/transaction";
import type { Roster } from "./groups";
import type { MessageRef } from "./messages";
import { discardParcel } from "./outbox";

/** A roster that the user sent. It counts once the server has placed it in their mailbox. */
interface Proposal extends MessageRef {
	roster: Roster;
	/** It changes nothing for the members, and only brings a restored server up to date. */
	isRepair?: true;
}

export const proposals = savedTable<Proposal>("proposals");

/** "overtaken" means that another change took the proposal's epoch first. */
export type ProposalOutcome = "stored" | "overtaken" | { code: ErrorCode; userIds?: string[] };

export const proposalOutcomes = liveTable<ProposalOutcome>("proposalOutcomes");

export function settleProposal(tx: Transaction, id: string, outcome: ProposalOutcome): void {
	discardParcel(tx, id);
	tx.put(proposals, id, undefined);
	tx.put(proposalOutcomes, id, outcome);
}
