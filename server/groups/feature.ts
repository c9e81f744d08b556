import {
	dropOwnSeat,
	groupAvatar,
	listGroups,
	postRoster,
	requestRoster,
} from "@alcove/protocol/groups";
import { type Feature, limited, type Route, route } from "../feature";
import { storeAvatar } from "../profiles/avatars";
import { discardUnlessInUse, readGroupAvatar } from "./avatars";
import { depart } from "./departures";
import { groupIdsOf, withMembers } from "./queries";
import { passOnRequest, protectRosters, storeRoster } from "./rosters";

const rosterRoute = route(postRoster, async (services, { userId, body }) => {
	const { conversationId: groupId, roster } = body;
	const avatarKey = roster.avatar && (await storeAvatar(services, roster.avatar));
	try {
		const stamp = await services.mail.transact(
			(db) => withMembers(db, groupId, [userId, ...roster.seats.map(({ id }) => id)]),
			(commit) => storeRoster(services, commit, userId, body, avatarKey),
		);
		return { stamp };
	} finally {
		if (avatarKey) await discardUnlessInUse(services, groupId, avatarKey);
	}
});

function memberRoute(
	endpoint: typeof dropOwnSeat | typeof requestRoster,
	work: typeof depart,
): Route {
	return route(endpoint, async (services, { userId, params: { groupId } }) => {
		await services.mail.transact(
			(db) => withMembers(db, groupId, [userId]),
			(commit) => work(services, commit, groupId, userId),
		);
		return {};
	});
}

export const groups: Feature = {
	routes: [
		limited("groupChanges", rosterRoute),
		limited("groupChanges", memberRoute(dropOwnSeat, depart)),
		limited("groupChanges", memberRoute(requestRoster, passOnRequest)),
		route(groupAvatar, async (services, { userId, params }) => ({
			sealed: await readGroupAvatar(services, params.groupId, userId),
		})),
		route(listGroups, async ({ database }, { userId }) => ({
			groupIds: await groupIdsOf(database.db, userId),
		})),
	],
	checkSend: protectRosters,
	async eraseAccount(services, commit, userId) {
		for (const groupId of await groupIdsOf(commit.transaction.db, userId)) {
			await depart(services, commit, groupId, userId);
		}
	},
};
