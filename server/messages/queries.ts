import type { Bulk } from "../db/bulk";
import { messageWithId } from "../mailbox/queries";

interface StoredMessage {
	senderId: string;
	conversationId: string;
	/** Null if it was deleted for everyone before it arrived. */
	stamp: number | null;
	deletedForAll: boolean;
}

export const messageById: Bulk<[id: string], StoredMessage> = {
	name: "message_by_id",
	text: `
		select call, sender_id as "senderId", conversation_id as "conversationId", stamp,
			deleted_for_all as "deletedForAll"
		from unnest($1::uuid[]) with ordinality as asked (id, call)
		cross join ${messageWithId("asked.id")}`,
};

export const senderById: Bulk<[userId: string], { publicKey: string }> = {
	name: "sender_by_id",
	text: `
		select call, public_key as "publicKey"
		from unnest($1::uuid[]) with ordinality as asked (id, call)
		join users using (id)`,
};

/** The last two are lists joined by commas, because `unnest` would flatten nested arrays. */
export const insertMessage: Bulk<
	[
		id: string,
		conversationId: string,
		senderId: string,
		senderKey: string,
		stamp: number,
		kind: string,
		nonce: string,
		ciphertext: string,
		recipientIds: string,
		positions: string,
	]
> = {
	name: "insert_message",
	isIndependent: true,
	text: `
		insert into messages (id, conversation_id, sender_id, sender_key, stamp, kind, nonce,
			ciphertext, recipient_ids, positions)
		select unnest($1::uuid[]), unnest($2::uuid[]), unnest($3::uuid[]), unnest($4::text[]),
			unnest($5::bigint[]), unnest($6::text[]), unnest($7::text[]), unnest($8::bytea[]),
			string_to_array(unnest($9::text[]), ',')::uuid[],
			string_to_array(unnest($10::text[]), ',')::bigint[]`,
};

export const eraseMessage: Bulk<[id: string, conversationId: string, senderId: string]> = {
	name: "erase_message",
	text: `
		with tombstones as (
			insert into messages (id, conversation_id, sender_id, deleted_for_all)
			select unnest($1::uuid[]), unnest($2::uuid[]), unnest($3::uuid[]), true
			on conflict (id) do update
				set deleted_for_all = true, ciphertext = null, nonce = null, sender_key = null, kind = null
				where messages.sender_id = excluded.sender_id
			returning recipient_ids, positions
		)
		update mailbox_entries entry
		set message_id = null, envelope = null, news = '{"type":"erased"}'
		from tombstones, unnest(recipient_ids, positions) as placed (user_id, position)
		where entry.user_id = placed.user_id and entry.position = placed.position`,
};
