import type { EndpointResponse } from "@alcove/protocol/contract";
import type { Cursor, MailboxEntry, mailSince, News } from "@alcove/protocol/mailbox";
import type { IncomingMessage } from "@alcove/protocol/messages";
import type { Bulk } from "../db/bulk";
import type { Database } from "../db/database";
import { typesWithBase64 } from "../db/types";
import { Refusal } from "../refusal";
import { messageWithId } from "./queries";

const MAX_PAGE_ENTRIES = 500;
const MAX_PAGE_BYTES = 256 * 1024;

export interface Page extends EndpointResponse<typeof mailSince> {
	entries: MailboxEntry[];
}

/** With `news`, the message's columns are null. */
interface EntryRow extends Cursor, IncomingMessage {
	news: News | null;
}

const mailboxAt: Bulk<
	[userId: string, position: number],
	{ lastPosition: number; acknowledged: Cursor; storedTag: number | null }
> = {
	name: "mailbox_at",
	text: `
		select call, last_position as "lastPosition",
			json_build_object('position', acknowledged_position, 'tag', acknowledged_tag) as acknowledged,
			(select tag from mailbox_entries where user_id = asked.user_id and position = asked.position)
				as "storedTag"
		from unnest($1::uuid[], $2::bigint[]) with ordinality as asked (user_id, position, call)
		join mailboxes using (user_id)`,
};

export async function readPage(database: Database, userId: string, since: Cursor): Promise<Page> {
	const { lastPosition, rewoundTo } = await locate(database, userId, since);
	const { position } = rewoundTo ?? since;
	const entries = position < lastPosition ? await entriesAfter(database, userId, position) : [];
	const hasMore = (entries.at(-1)?.position ?? lastPosition) < lastPosition;
	return { entries, hasMore, rewoundTo };
}

async function locate(
	database: Database,
	userId: string,
	since: Cursor,
): Promise<{ lastPosition: number; rewoundTo?: Cursor }> {
	// The start has no entry of its own, and holds for as long as the first entry is kept.
	const isStart = since.position === 0;
	const found = await database.lookUp(mailboxAt, userId, isStart ? 1 : since.position);
	if (!found) throw new Refusal("unauthorized");
	const { lastPosition, storedTag, acknowledged } = found;

	const isStored = isStart ? storedTag !== null : storedTag === since.tag;
	const isAcknowledged = since.position === acknowledged.position && since.tag === acknowledged.tag;
	return isStored || isAcknowledged ? { lastPosition } : { lastPosition, rewoundTo: acknowledged };
}

/** A page ends with the entry that takes it past the byte limit, so it always makes progress. */
const ENTRIES_AFTER = `
	select position, tag, news, 'message' as type, message_id as "messageId",
		conversation_id as "conversationId", sender_id as "senderId", sender_key as "senderKey",
		stamp, kind, nonce, ciphertext, envelope
	from (
		select *, sum(octet_length(ciphertext) + octet_length(envelope))
			over (order by position rows between unbounded preceding and 1 preceding) as bytes_before
		from mailbox_entries left join ${messageWithId("message_id")} on true
		where user_id = $1 and position > $2 and position <= $2 + ${MAX_PAGE_ENTRIES}
	) page
	where coalesce(bytes_before, 0) < ${MAX_PAGE_BYTES}
	order by position`;

async function entriesAfter(
	database: Database,
	userId: string,
	after: number,
): Promise<MailboxEntry[]> {
	const rows = await database.rows<EntryRow>({
		name: "entries_after",
		text: ENTRIES_AFTER,
		values: [userId, after],
		types: typesWithBase64,
	});
	return rows.map((row) =>
		row.news ? { position: row.position, tag: row.tag, ...row.news } : row,
	);
}
