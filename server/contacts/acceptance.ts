import { sql } from "kysely";
import type { Db } from "../db/tables";

/**
 * A SQL condition: whether one user takes messages, calls and group adds from another. A block,
 * "Only contacts can reach me" and a deleted recipient all make it false, so nothing can tell
 * them apart. The arguments are column names, never input.
 */
export function accepts(recipientColumn: string, senderColumn: string): string {
	return `exists (
		select from users reached
		left join contacts standing
			on standing.owner_id = reached.id and standing.contact_id = ${senderColumn}
		where reached.id = ${recipientColumn} and standing.blocked is not true
			and (not reached.contacts_only or standing.added_at is not null)
	)`;
}

/** Those of `recipientIds` whom the sender may reach, in the order given. */
export async function reachableAmong(
	db: Db,
	senderId: string,
	recipientIds: string[],
): Promise<string[]> {
	const { rows } = await sql<{ id: string }>`
		select asked.id
		from unnest(${recipientIds}::uuid[]) with ordinality as asked (id, place),
			(select ${senderId}::uuid as id) as sender
		where ${sql.raw(accepts("asked.id", "sender.id"))}
		order by place`.execute(db);
	return rows.map((row) => row.id);
}
