import { changePrekeys, claimPrekeys, offeredPrekeys } from "@alcove/protocol/prekeys";
import { type Feature, route } from "../feature";
import type { Limits } from "../limits/limits";
import { Throttled } from "../refusal";
import { changeStock, lastResortBundles, offeredBy, takeOneTime } from "./queries";

/** Past their share a claimer still gets a bundle, but can't use up someone's one-time prekeys. */
async function isWithinShare(limits: Limits, claimerId: string, ownerId: string): Promise<boolean> {
	try {
		await limits.spend("prekeysOfOnePerson", `${claimerId}/${ownerId}`);
		return true;
	} catch (error) {
		if (error instanceof Throttled) return false;
		throw error;
	}
}

const claim = route(claimPrekeys, async ({ database: { db }, limits }, { userId, body }) => {
	await limits.spend("prekeyFetches", userId, body.userIds.length);
	const bundles = await lastResortBundles(db, body.userIds);
	const ownerIds = bundles.map((bundle) => bundle.userId);
	const allowed = await Promise.all(ownerIds.map((id) => isWithinShare(limits, userId, id)));
	const taken = await takeOneTime(
		db,
		ownerIds.filter((_, index) => allowed[index]),
	);
	return {
		bundles: bundles.map((bundle) => ({ ...bundle, oneTime: taken.get(bundle.userId) ?? null })),
	};
});

/** The server doesn't check prekeys' signatures: devices have to, since they don't trust it. */
export const prekeys: Feature = {
	routes: [
		route(offeredPrekeys, ({ database }, { userId }) => offeredBy(database.db, userId)),
		route(changePrekeys, async ({ database }, { userId, body }) => {
			await database.transact(({ db }) => changeStock(db, userId, body));
			return {};
		}),
		claim,
	],
};
