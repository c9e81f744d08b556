import { sql } from "kysely";
import type { Db } from "../db/tables";
import type { Services } from "../feature";
import { sendReceipt } from "../receipts/sending";

interface Miss {
	recipientId: string;
	senderId: string;
	conversationId: string;
	upTo: number;
}

/** Leaves a gap in each mailbox that holds one of the messages. Returns those never confirmed. */
async function replaceWithGaps(db: Db, ids: string[]): Promise<Miss[]> {
	const { rows } = await sql<Miss>`
		with replaced as (
			update mailbox_entries entry
			set message_id = null, envelope = null, news = json_build_object(
				'type', 'gap', 'conversationId', conversation_id, 'senderId', sender_id, 'stamp', stamp)
			from messages, unnest(recipient_ids, positions) as placed (user_id, position)
			where id = any(${ids}) and entry.message_id is not null
				and entry.user_id = placed.user_id and entry.position = placed.position
			returning entry.user_id, entry.position, sender_id, conversation_id, stamp
		)
		select user_id as "recipientId", sender_id as "senderId",
			conversation_id as "conversationId", stamp as "upTo"
		from replaced join mailboxes using (user_id)
		where position > acknowledged_position`.execute(db);
	return rows;
}

/** Gives up on those of the messages that are past the operator's expiry, and tells their senders. */
export async function expireMessages(
	{ database, mail, settings }: Services,
	ids: string[],
): Promise<void> {
	if (!settings.expiryDays) return;
	const { rows: expired } = await sql<{ id: string; senderId: string }>`
		select id, sender_id as "senderId" from messages
		where id = any(${ids}) and ciphertext is not null
			and created_at < now() - make_interval(days => ${settings.expiryDays})`.execute(database.db);
	if (expired.length === 0) return;
	const expiredIds = expired.map(({ id }) => id);
	await mail.transact(
		async () => expired.map(({ senderId }) => senderId),
		async (commit) => {
			for (const miss of await replaceWithGaps(commit.transaction.db, expiredIds)) {
				sendReceipt(commit, miss.recipientId, miss.senderId, { ...miss, status: "missed" });
			}
		},
	);
}
