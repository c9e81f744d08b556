import { stampToTime } from "@alcove/protocol/fields";
import { heartbeat, mailSince } from "@alcove/protocol/mailbox";
import { type Feature, onEvent, route } from "../feature";
import { Refusal } from "../refusal";
import { pageAsJson } from "./json";
import { readPage } from "./pages";
import { mailboxEnd } from "./queries";

export const mailbox: Feature = {
	routes: [
		route(mailSince, async ({ database }, { userId, query }) =>
			pageAsJson(await readPage(database, userId, query.since)),
		),
	],
	events: [
		onEvent(heartbeat, async ({ database, generation }, userId) => {
			const end = await database.lookUp(mailboxEnd, userId);
			if (!end) throw new Refusal("unauthorized");
			return {
				position: end.position,
				now: stampToTime(end.stamp),
				generation: await generation(),
			};
		}),
	],
	eraseAccount: (_, commit, userId) => commit.discardMailbox(userId),
};
