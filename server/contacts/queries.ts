import type { listContacts } from "@alcove/protocol/contacts";
import type { EndpointResponse } from "@alcove/protocol/contract";
import type { RawBuilder } from "kysely";
import { holdUser } from "../accounts/users";
import type { Db } from "../db/tables";
import { Refusal } from "../refusal";

export type Change = { blocked: boolean } | { added_at: RawBuilder<Date> | null };

/** A row lasts while it says "contact" or "blocked". About a deleted account there is none. */
export async function changeContact(
	db: Db,
	ownerId: string,
	contactId: string,
	change: Change,
): Promise<void> {
	if (!(await holdUser(db, contactId))) return;
	const pair = { owner_id: ownerId, contact_id: contactId };
	const row = await db
		.insertInto("contacts")
		.values({ ...pair, ...change })
		.onConflict((conflict) => conflict.columns(["owner_id", "contact_id"]).doUpdateSet(change))
		.returning(["blocked", "added_at"])
		.executeTakeFirstOrThrow();
	if (row.blocked || row.added_at) return;
	await db
		.deleteFrom("contacts")
		.where((where) => where.and(pair))
		.execute();
}

export async function contactsOf(
	db: Db,
	ownerId: string,
): Promise<EndpointResponse<typeof listContacts>> {
	const rows = await db
		.selectFrom("contacts")
		.selectAll()
		.where("owner_id", "=", ownerId)
		.execute();
	const owner = await db
		.selectFrom("users")
		.select("contacts_only")
		.where("id", "=", ownerId)
		.executeTakeFirstOrThrow(() => new Refusal("unauthorized"));
	return {
		contactsOnly: owner.contacts_only,
		contactIds: rows.filter((row) => row.added_at).map((row) => row.contact_id),
		blockedIds: rows.filter((row) => row.blocked).map((row) => row.contact_id),
	};
}

export async function setContactsOnly(db: Db, userId: string, isOn: boolean): Promise<void> {
	await db.updateTable("users").set({ contacts_only: isOn }).where("id", "=", userId).execute();
}
