import type { Bulk } from "../db/bulk";
import type { Transaction } from "../db/transaction";
import type { Limits } from "../limits/limits";
import type { Mailbox } from "./queries";

/** A mailbox is backed up, and its senders are counted, once this many entries wait in it. */
export const UNCOUNTED_ENTRIES = 100;

interface Backlog {
	recipientId: string;
	senderId: string;
	messages: number;
	bytes: number;
	/** The conversations in which the recipient has been left a gap. */
	gapIds: string[];
}

const clearBacklogs: Bulk<[recipientId: string]> = {
	name: "clear_backlogs",
	text: "delete from backlogs where recipient_id = any($1::uuid[])",
};

const saveBacklog: Bulk<
	[recipientId: string, senderId: string, messages: number, bytes: number, gapIds: string]
> = {
	name: "save_backlog",
	text: `
		insert into backlogs
		select unnest($1::uuid[]), unnest($2::uuid[]), unnest($3::integer[]), unnest($4::bigint[]),
			string_to_array(unnest($5::text[]), ',')::uuid[]
		on conflict (recipient_id, sender_id) do update
			set messages = excluded.messages, bytes = excluded.bytes, gap_ids = excluded.gap_ids`,
};

/** What each sender has added to one commit's mailboxes since their owners last took mail in. */
export class Backlogs {
	private readonly transaction: Transaction;
	private readonly limits: Limits;
	private readonly byRecipient = new Map<string, Map<string, Backlog>>();

	constructor(transaction: Transaction, limits: Limits) {
		this.transaction = transaction;
		this.limits = limits;
	}

	async load(mailboxes: Mailbox[]): Promise<void> {
		for (const { userId, lastPosition, acknowledgedPosition } of mailboxes) {
			const isBackedUp = lastPosition - acknowledgedPosition >= UNCOUNTED_ENTRIES;
			if (isBackedUp) this.byRecipient.set(userId, new Map());
		}
		if (this.byRecipient.size === 0) return;
		const rows = await this.transaction.rows<Backlog>({
			name: "backlogs",
			text: `
				select recipient_id as "recipientId", sender_id as "senderId", messages, bytes,
					gap_ids as "gapIds"
				from backlogs where recipient_id = any($1::uuid[]) and sender_id = any($2::uuid[])`,
			values: [[...this.byRecipient.keys()], mailboxes.map((mailbox) => mailbox.userId)],
		});
		for (const row of rows) this.byRecipient.get(row.recipientId)?.set(row.senderId, row);
	}

	isFull(recipientId: string, senderId: string): boolean {
		const backlog = this.byRecipient.get(recipientId)?.get(senderId);
		if (!backlog) return false;
		return (
			backlog.messages >= this.limits.most("waitingMessages") ||
			backlog.bytes >= this.limits.most("waitingBytes")
		);
	}

	count(recipientId: string, senderId: string, bytes: number): void {
		const bySender = this.byRecipient.get(recipientId);
		if (!bySender) return;
		const backlog = bySender.get(senderId) ?? {
			recipientId,
			senderId,
			messages: 0,
			bytes: 0,
			gapIds: [],
		};
		backlog.messages += 1;
		backlog.bytes += bytes;
		bySender.set(senderId, backlog);
	}

	/** True only for the first of a full backlog's skipped messages in a conversation. */
	opensGap(recipientId: string, senderId: string, conversationId: string): boolean {
		const gapIds = this.byRecipient.get(recipientId)?.get(senderId)?.gapIds;
		if (!gapIds || gapIds.includes(conversationId)) return false;
		gapIds.push(conversationId);
		return true;
	}

	clear(recipientId: string): void {
		if (this.byRecipient.delete(recipientId)) this.transaction.defer(clearBacklogs, recipientId);
	}

	save(): void {
		for (const bySender of this.byRecipient.values()) {
			for (const { recipientId, senderId, messages, bytes, gapIds } of bySender.values()) {
				this.transaction.defer(saveBacklog, recipientId, senderId, messages, bytes, gapIds.join());
			}
		}
	}
}
