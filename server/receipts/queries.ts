import { accepts } from "../contacts/acceptance";
import type { Bulk } from "../db/bulk";
import { messageWithId } from "../mailbox/queries";

/** The last of one sender's messages in one conversation that a cursor passes. */
type Passed = [conversationId: string, senderId: string, stamp: number, position: number];

/**
 * There is no row for a cursor that isn't in the mailbox, or that was acknowledged before.
 * Senders whom the user's messages wouldn't reach are left out.
 */
export const newlyPassed: Bulk<
	[userId: string, position: number, tag: number],
	{ passed: Passed[] }
> = {
	name: "newly_passed",
	text: `
		select call, to_json(array(
			select json_build_array(conversation_id, sender_id, stamp, position)
			from (
				select conversation_id, sender_id, max(stamp) as stamp, max(entry.position) as position
				from mailbox_entries entry cross join ${messageWithId("entry.message_id")}
				where entry.user_id = asked.user_id
					and entry.position > acknowledged_position and entry.position <= asked.position
				group by conversation_id, sender_id
			) newest
			where (
				select count(*) = 2 from memberships
				where conversation_id = newest.conversation_id and user_id in (asked.user_id, sender_id)
			) and (
				(select type = 'group' from conversations where id = conversation_id)
				or ${accepts("sender_id", "asked.user_id")}
			)
		)) as passed
		from unnest($1::uuid[], $2::bigint[], $3::bigint[])
			with ordinality as asked (user_id, position, tag, call)
		join mailboxes using (user_id)
		where asked.position > acknowledged_position and asked.tag = (
			select tag from mailbox_entries where user_id = asked.user_id and position = asked.position
		)`,
};

export const noteRead: Bulk<[conversationId: string, userId: string]> = {
	name: "note_read",
	text: `
		update memberships set last_read_at = now()
		from unnest($1::uuid[], $2::uuid[]) as reader (conversation_id, user_id)
		where memberships.conversation_id = reader.conversation_id
			and memberships.user_id = reader.user_id`,
};
