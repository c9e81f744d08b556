import { type Generated, type Selectable, sql } from "kysely";
import type { Bulk } from "../db/bulk";
import type { Database } from "../db/database";
import { Refusal } from "../refusal";

export interface AttachmentsTable {
	id: string;
	object_key: Generated<string>;
	owner_id: string | null;
	mime: Generated<string>;
	size_bytes: number;
	duration_ms: number | null;
	missing_chunks: number[];
	/** Null until it is sent. */
	message_id: string | null;
	conversation_id: string | null;
	recipient_ids: Generated<string[]>;
	/** The recipients who haven't released it. */
	awaited_ids: Generated<string[]>;
	created_at: Generated<Date>;
	/** From then on it counts as gone, whenever its blobs are in fact deleted. */
	erase_at: Date;
}

export type Attachment = Pick<
	Selectable<AttachmentsTable>,
	"id" | "object_key" | "owner_id" | "size_bytes" | "missing_chunks"
>;

// Not now(), which stands still in a transaction and could revive what a sweep is deleting.
export const NOW = sql<Date>`clock_timestamp()`;

const IN_A_DAY = "now() + interval '1 day'";

export const TOMORROW = sql.raw<Date>(IN_A_DAY);

export const chunkKey = ({ object_key }: Attachment, index: number): string =>
	`${object_key}.${index}`;

const visibleAttachment: Bulk<[id: string, userId: string], Attachment> = {
	name: "visible_attachment",
	text: `
		select call, id, object_key, owner_id, size_bytes, missing_chunks
		from unnest($1::uuid[], $2::uuid[]) with ordinality as asked (id, user_id, call)
		join attachments using (id)
		where user_id = any(recipient_ids || owner_id) and erase_at > clock_timestamp()`,
};

/** To anyone but its owner and its recipients, an attachment doesn't exist. */
export async function attachmentFor(
	database: Database,
	id: string,
	userId: string,
): Promise<Attachment> {
	const attachment = await database.lookUp(visibleAttachment, id, userId);
	if (!attachment) throw new Refusal("not_found");
	return attachment;
}

export const lockFinishedUpload: Bulk<[id: string, ownerId: string], object> = {
	name: "lock_finished_upload",
	text: `
		select call
		from unnest($1::uuid[], $2::uuid[]) with ordinality as asked (id, sender_id, call)
		cross join lateral (select * from attachments where id = asked.id for update) upload
		where owner_id = sender_id and message_id is null and missing_chunks = '{}'
			and erase_at > clock_timestamp()`,
};

/** The recipients are joined by commas, because `unnest` would flatten nested arrays. */
export const attachToMessage: Bulk<
	[id: string, messageId: string, conversationId: string, recipientIds: string]
> = {
	name: "attach_to_message",
	text: `
		with sent as (
			select id, message_id, conversation_id, string_to_array(recipients, ',')::uuid[] as recipient_ids
			from unnest($1::uuid[], $2::uuid[], $3::uuid[], $4::text[])
				as given (id, message_id, conversation_id, recipients)
		), marked as (
			update messages set attachment_id = sent.id from sent where messages.id = sent.message_id
		)
		update attachments
		set message_id = sent.message_id, recipient_ids = sent.recipient_ids,
			awaited_ids = sent.recipient_ids, conversation_id = sent.conversation_id,
			erase_at = case when sent.recipient_ids = '{}' then ${IN_A_DAY} else 'infinity' end
		from sent where attachments.id = sent.id`,
};

/** Checks the sender itself, because a file that is still awaited outlives its message's row. */
export const condemnByMessage: Bulk<[messageId: string, senderId: string]> = {
	name: "condemn_attachment",
	text: `
		update attachments set erase_at = '-infinity'
		from unnest($1::uuid[], $2::uuid[]) as retracted (id, sender_id)
		where message_id = retracted.id and owner_id = retracted.sender_id`,
};
