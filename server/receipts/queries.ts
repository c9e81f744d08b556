import type { Cursor } from "@alcove/protocol/mailbox";
import { accepts } from "../contacts/acceptance";
import type { Bulk } from "../db/bulk";
import type { Database } from "../db/database";
import { messageWithId } from "../mailbox/queries";

export interface Confirmation extends Cursor {
	userId: string;
}

export interface NewlyPassed {
	/** Each user's furthest, of those that are in the mailbox and weren't acknowledged before. */
	cursors: Confirmation[];
	/** Oldest first. A holder whose own messages wouldn't reach the author is left out. */
	receipts: { authorId: string; conversationId: string; upTo: number; holderIds: string[] }[];
}

// Grouped by message first, so that a group's is looked up once and not for each member.
const NEWLY_PASSED = `
	with cursors as (
		select distinct on ("userId") asked.*, acknowledged_position as before
		from json_to_recordset($1) as asked ("userId" uuid, position bigint, tag bigint),
			lateral (select acknowledged_position from mailboxes where user_id = "userId" limit 1) mailbox
		where position > acknowledged_position and tag = (
			select tag from mailbox_entries where user_id = "userId" and position = asked.position
		)
		order by "userId", position desc
	), held as (
		select message_id, array_agg("userId") as holder_ids
		from cursors, unnest(array(
			select message_id from mailbox_entries
			where user_id = "userId" and position > before and position <= cursors.position
				and message_id is not null
		)) as message_id
		group by message_id
	), newest as (
		select conversation_id, sender_id, holder_ids, max(stamp) as stamp,
			(select type from conversations where id = conversation_id)
		from held cross join ${messageWithId("message_id")}
		group by conversation_id, sender_id, holder_ids
		order by max(stamp)
	), receipts as (
		select sender_id as "authorId", conversation_id as "conversationId", stamp as "upTo", array(
			select user_id from memberships holder
			where conversation_id = newest.conversation_id and array_position(holder_ids, user_id) > 0
				and (type = 'group' or ${accepts("sender_id", "holder.user_id")})
				and (
					select true from memberships
					where conversation_id = newest.conversation_id and user_id = sender_id
				)
		) as "holderIds"
		from newest
	)
	select to_json(array(select cursors from cursors)) as cursors,
		to_json(array(select receipts from receipts)) as receipts`;

export async function findNewlyPassed(
	database: Database,
	confirmations: Confirmation[],
): Promise<NewlyPassed> {
	const [passed = { cursors: [], receipts: [] }] = await database.rows<NewlyPassed>({
		name: "newly_passed",
		text: NEWLY_PASSED,
		values: [JSON.stringify(confirmations)],
	});
	return passed;
}

export const noteRead: Bulk<[conversationId: string, userId: string]> = {
	name: "note_read",
	text: `
		update memberships set last_read_at = now()
		from unnest($1::uuid[], $2::uuid[]) as reader (conversation_id, user_id)
		where memberships.conversation_id = reader.conversation_id
			and memberships.user_id = reader.user_id`,
};
