import { randomInt } from "node:crypto";
import type { Cursor, MailboxEntry, News } from "@alcove/protocol/mailbox";
import type { Transaction } from "../db/transaction";
import type { Limits } from "../limits/limits";
import { Backlogs } from "./backlogs";
import { insertEntry, lockMailboxes, type Mailbox, noteConfirmation, saveMailbox } from "./queries";

const TAG_LIMIT = 2 ** 31;
const HOUR_IN_STAMPS = 3_600_000_000;

/**
 * A transaction that holds some mailboxes' locks, and the only way to append to them.
 * Work locks the mailbox of everyone that it concerns, its author included, so those locks also
 * order a conversation's sends, a retry and its original, and a send and an account's deletion.
 */
export class Commit {
	readonly transaction: Transaction;
	readonly backlogs: Backlogs;
	readonly appended = new Map<string, MailboxEntry[]>();
	readonly followUps: (() => Promise<void> | void)[] = [];
	private readonly userIds: Set<string>;
	private readonly mailboxes: Map<string, Mailbox>;
	private lastStamp: number;

	static async open(
		transaction: Transaction,
		userIds: Set<string>,
		limits: Limits,
	): Promise<Commit> {
		const mailboxes = await lockMailboxes(transaction, [...userIds]);
		const backlogs = new Backlogs(transaction, limits);
		await backlogs.load(mailboxes);
		return new Commit(transaction, backlogs, userIds, mailboxes);
	}

	private constructor(
		transaction: Transaction,
		backlogs: Backlogs,
		userIds: Set<string>,
		mailboxes: Mailbox[],
	) {
		this.transaction = transaction;
		this.backlogs = backlogs;
		this.userIds = userIds;
		this.mailboxes = new Map(mailboxes.map((mailbox) => [mailbox.userId, mailbox]));
		this.lastStamp = mailboxes.reduce((last, { lastStamp }) => Math.max(last, lastStamp), 0);
	}

	/** Later than every stamp that these mailboxes have seen, even if the clock was set back. */
	nextStamp(): number {
		return ++this.lastStamp;
	}

	/** Returns the entry's position, or nothing if that account is gone. */
	append(userId: string, news: News): number | undefined {
		if (!this.userIds.has(userId)) throw new Error("A mailbox must be locked before an append");
		const mailbox = this.mailboxes.get(userId);
		if (!mailbox) return undefined;
		const position = ++mailbox.lastPosition;
		const entry = { position, tag: randomInt(1, TAG_LIMIT), ...news };
		const entries = this.appended.get(userId);
		if (entries) entries.push(entry);
		else this.appended.set(userId, [entry]);
		return position;
	}

	/** Moves the acknowledged cursor, never backwards. False if it was there already. */
	acknowledge(userId: string, { position, tag }: Cursor): boolean {
		const mailbox = this.mailboxes.get(userId);
		if (!mailbox || position <= mailbox.acknowledgedPosition) return false;
		const before = mailbox.acknowledgedPosition;
		mailbox.acknowledgedPosition = position;
		mailbox.acknowledgedTag = tag;
		this.backlogs.clear(userId);
		// The sweep needs to know when mail was confirmed, but only to the hour.
		if (this.lastStamp > mailbox.confirmationStamp + HOUR_IN_STAMPS) {
			mailbox.confirmationStamp = this.lastStamp;
			this.transaction.defer(noteConfirmation, userId, before);
		}
		return true;
	}

	/** Empties the mailbox, and drops whatever is appended to it from now on. */
	async discardMailbox(userId: string): Promise<void> {
		this.mailboxes.delete(userId);
		this.backlogs.clear(userId);
		await this.transaction.db.deleteFrom("mailbox_entries").where("user_id", "=", userId).execute();
	}

	/** For what can't be rolled back. It runs after COMMIT, and its failure is only logged. */
	afterwards(followUp: () => Promise<void> | void): void {
		this.followUps.push(followUp);
	}

	private saveEntry(userId: string, entry: MailboxEntry): void {
		const { transaction } = this;
		if (entry.type === "message") {
			const { position, tag, messageId, envelope } = entry;
			transaction.defer(insertEntry, userId, position, tag, messageId, envelope, null);
		} else {
			const { position, tag, ...news } = entry;
			transaction.defer(insertEntry, userId, position, tag, null, null, JSON.stringify(news));
		}
	}

	save(): void {
		this.backlogs.save();
		for (const mailbox of this.mailboxes.values()) {
			for (const entry of this.appended.get(mailbox.userId) ?? [])
				this.saveEntry(mailbox.userId, entry);
			this.transaction.defer(
				saveMailbox,
				mailbox.userId,
				mailbox.lastPosition,
				this.lastStamp,
				mailbox.acknowledgedPosition,
				mailbox.acknowledgedTag,
				mailbox.confirmationStamp,
			);
		}
	}
}
