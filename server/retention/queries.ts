import { sql } from "kysely";
import type { Db } from "../db/tables";

const CONFIRMATIONS_PER_STEP = 100;
const MESSAGES_PER_STEP = 2000;

/**
 * Erases those of the messages that no mailbox holds any more. The id and stamp stay for a week,
 * so that a sender who never got the acknowledgement can't deliver the message a second time.
 */
async function eraseUnheld(db: Db, ids: string[]): Promise<void> {
	await sql`
		update messages
		set ciphertext = null, nonce = null, sender_key = null, kind = null,
			recipient_ids = '{}', positions = '{}', review_at = now() + interval '7 days'
		where id = any(${ids}) and ciphertext is not null and not exists (
			select from unnest(recipient_ids, positions) as placed (user_id, position)
			join mailbox_entries using (user_id, position)
			where message_id is not null
		)`.execute(db);
}

/** Drops the mailbox entries that were confirmed over a day ago. False if there were none. */
export async function dropConfirmed(db: Db): Promise<boolean> {
	// A confirmation's hour ends where the next one's begins, or else at the acknowledged cursor.
	const { rows } = await sql<{ hours: number; ids: string[] }>`
		with due as (
			delete from confirmations where (user_id, position) in (
				select user_id, position from confirmations
				where created_at < now() - interval '25 hours'
				order by created_at limit ${CONFIRMATIONS_PER_STEP}
			)
			returning user_id, position
		), dropped as (
			delete from mailbox_entries entry using due
			where entry.user_id = due.user_id and entry.position <= coalesce(
				(select min(position) from confirmations where user_id = due.user_id and position > due.position),
				(select acknowledged_position from mailboxes where user_id = due.user_id)
			)
			returning message_id
		)
		select (select count(*) from due) as hours,
			array(select distinct message_id from dropped where message_id is not null) as ids`.execute(
		db,
	);
	await eraseUnheld(db, rows[0]?.ids ?? []);
	return rows[0]?.hours !== 0;
}

/**
 * Each message is looked at once a day for as long as it has content, which catches those that no
 * confirmation will: expired ones, and those whose recipients are gone.
 */
export async function dueForReview(db: Db): Promise<string[]> {
	const { rows } = await sql<{ id: string }>`
		select id from messages where review_at < now()
		order by review_at limit ${MESSAGES_PER_STEP}`.execute(db);
	return rows.map((row) => row.id);
}

export async function reviewMessages(db: Db, ids: string[]): Promise<void> {
	await sql`delete from messages where id = any(${ids}) and ciphertext is null`.execute(db);
	await eraseUnheld(db, ids);
	await sql`
		update messages set review_at = now() + interval '1 day'
		where id = any(${ids}) and ciphertext is not null`.execute(db);
}
