import { accepts } from "../contacts/acceptance";
import type { Bulk } from "../db/bulk";

export interface Audience {
	type: "direct" | "group";
	epoch: number;
	hasMessages: boolean;
	/** The other members, without one who refuses the speaker in their direct chat. */
	listenerIds: string[];
}

/**
 * Whom a member's messages, typing and receipts reach. There is no row for a non-member.
 * A blocker and a deleted account both leave no listener, so nothing above can tell them apart.
 */
export const audienceOf: Bulk<[conversationId: string, speakerId: string], Audience> = {
	name: "audience_of",
	text: `
		select call, type, epoch, has_messages as "hasMessages", to_json(array(
			select other.user_id from memberships other
			where other.conversation_id = asked.conversation_id and other.user_id <> asked.user_id
				and (type <> 'direct' or ${accepts("other.user_id", "asked.user_id")})
		)) as "listenerIds"
		from unnest($1::uuid[], $2::uuid[]) with ordinality as asked (conversation_id, user_id, call)
		join memberships using (conversation_id, user_id)
		join conversations on conversations.id = asked.conversation_id`,
};
