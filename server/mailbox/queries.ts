import { binaryArray } from "../db/arrays";
import type { Bulk } from "../db/bulk";
import type { Transaction } from "../db/transaction";

const CLOCK_STAMP = "(date_part('epoch', clock_timestamp()) * 1000000)::bigint";

/** Stays a key look-up. A plain join, planned while the table was small, would scan it as it grows. */
export function messageWithId(column: string): string {
	return `lateral (select * from messages where messages.id = ${column} limit 1) as message`;
}

export interface Mailbox {
	userId: string;
	lastPosition: number;
	/** The last stamp that it saw, or the clock's if that is later. */
	lastStamp: number;
	acknowledgedPosition: number;
	acknowledgedTag: number;
	/** When the newest row in `confirmations` was written. */
	confirmationStamp: number;
}

/** Locks in id order, so two overlapping commits can't deadlock. */
export function lockMailboxes(transaction: Transaction, userIds: string[]): Promise<Mailbox[]> {
	return transaction.rows<Mailbox>({
		name: "lock_mailboxes",
		text: `
			select user_id as "userId", last_position as "lastPosition",
				greatest(last_stamp, ${CLOCK_STAMP}) as "lastStamp",
				acknowledged_position as "acknowledgedPosition", acknowledged_tag as "acknowledgedTag",
				confirmation_stamp as "confirmationStamp"
			from mailboxes where user_id = any($1::uuid[])
			order by user_id for no key update`,
		values: [binaryArray("uuid", userIds)],
	});
}

export async function readClock(transaction: Transaction): Promise<number> {
	const [clock] = await transaction.rows({ name: "clock", text: `select ${CLOCK_STAMP} as stamp` });
	return clock?.stamp;
}

export const mailboxEnd: Bulk<[userId: string], { position: number; stamp: number }> = {
	name: "mailbox_end",
	text: `
		select call, last_position as position, ${CLOCK_STAMP} as stamp
		from unnest($1::uuid[]) with ordinality as asked (user_id, call)
		join mailboxes using (user_id)`,
};

export const insertEntry: Bulk<
	[
		userId: string,
		position: number,
		tag: number,
		messageId: string | null,
		envelope: string | null,
		news: string | null,
	]
> = {
	name: "insert_entry",
	isIndependent: true,
	text: `
		insert into mailbox_entries (user_id, position, tag, message_id, envelope, news)
		select unnest($1::uuid[]), unnest($2::bigint[]), unnest($3::integer[]), unnest($4::uuid[]),
			unnest($5::bytea[]), unnest($6::json[])`,
};

export const saveMailbox: Bulk<
	[
		userId: string,
		lastPosition: number,
		lastStamp: number,
		acknowledgedPosition: number,
		acknowledgedTag: number,
		confirmationStamp: number,
	]
> = {
	name: "save_mailbox",
	isIndependent: true,
	text: `
		update mailboxes
		set last_position = saved.last_position, last_stamp = saved.last_stamp,
			acknowledged_position = saved.position, acknowledged_tag = saved.tag,
			confirmation_stamp = saved.confirmation_stamp
		from unnest($1::uuid[], $2::bigint[], $3::bigint[], $4::bigint[], $5::integer[], $6::bigint[])
			as saved (user_id, last_position, last_stamp, position, tag, confirmation_stamp)
		where mailboxes.user_id = saved.user_id`,
};

export const noteConfirmation: Bulk<[userId: string, positionBefore: number]> = {
	name: "note_confirmation",
	isIndependent: true,
	text: "insert into confirmations select unnest($1::uuid[]), unnest($2::bigint[])",
};
