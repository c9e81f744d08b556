import {
	dropBlock,
	dropContact,
	listContacts,
	putBlock,
	putContact,
	putReach,
} from "@alcove/protocol/contacts";
import { sql } from "kysely";
import { type Feature, type Route, route } from "../feature";
import { Refusal } from "../refusal";
import { type Change, changeContact, contactsOf, setContactsOnly } from "./queries";

function contactRoute(endpoint: typeof putContact | typeof dropContact, change: Change): Route {
	return route(endpoint, async ({ database }, { userId, params }) => {
		if (params.userId === userId) throw new Refusal("invalid_request", "That is your own account.");
		await database.transact(({ db }) => changeContact(db, userId, params.userId, change));
		return {};
	});
}

export const contacts: Feature = {
	routes: [
		route(listContacts, ({ database }, { userId }) => contactsOf(database.db, userId)),
		contactRoute(putContact, { added_at: sql`now()` }),
		contactRoute(dropContact, { added_at: null }),
		contactRoute(putBlock, { blocked: true }),
		contactRoute(dropBlock, { blocked: false }),
		route(putReach, async ({ database }, { userId, body }) => {
			await setContactsOnly(database.db, userId, body.contactsOnly);
			return {};
		}),
	],
};
