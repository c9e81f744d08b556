import { dropBlock, dropContact, putBlock, putContact } from "@alcove/protocol/contacts";
import { type RawBuilder, sql } from "kysely";
import { holdUser } from "../accounts/users";
import type { Db } from "../db/tables";
import { type Feature, type Route, route } from "../feature";
import { Refusal } from "../refusal";

type Change = { blocked: boolean } | { added_at: RawBuilder<Date> | null };

/** A row lasts while it says "contact" or "blocked". About a deleted account there is none. */
async function changeContact(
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

function contactRoute(endpoint: typeof putContact | typeof dropContact, change: Change): Route {
	return route(endpoint, async ({ database }, { userId, params }) => {
		if (params.userId === userId) throw new Refusal("invalid_request", "That is your own account.");
		await database.transact(({ db }) => changeContact(db, userId, params.userId, change));
		return {};
	});
}

export const contacts: Feature = {
	routes: [
		contactRoute(putContact, { added_at: sql`now()` }),
		contactRoute(dropContact, { added_at: null }),
		contactRoute(putBlock, { blocked: true }),
		contactRoute(dropBlock, { blocked: false }),
	],
};
