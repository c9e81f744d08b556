import { aboutServer } from "@alcove/protocol/about";
import {
	dropPushToken,
	eraseAccount,
	registerAccount,
	renewToken,
	requestChallenge,
	savePushToken,
} from "@alcove/protocol/accounts";
import { WIRE_VERSION } from "@alcove/protocol/version";
import { type Feature, limited, route } from "../feature";
import { deleteAccount } from "./deletion";
import { checkJoinCode } from "./join-code";
import { issueChallenge, redeemChallenge } from "./renewal";
import { issueToken } from "./sessions";
import { createUser } from "./users";

const register = route(registerAccount, async ({ database, settings }, { body }) => {
	checkJoinCode(settings.joinCode, body.joinCode);
	return database.transact(async ({ db }) => {
		const user = await createUser(db, body.publicKey);
		return { ...user, token: await issueToken(db, user.userId) };
	});
});

const challenge = route(requestChallenge, async ({ database }, { body }) => ({
	challenge: await database.transact(({ db }) => issueChallenge(db, body.userId)),
}));

const renew = route(renewToken, async ({ database, sockets }, { body }) => {
	const token = await database.transact(({ db }) => redeemChallenge(db, body));
	sockets.disconnect(body.userId);
	return { token };
});

export const accounts: Feature = {
	routes: [
		limited("registrations", register),
		limited("signIns", challenge),
		limited("signIns", renew),

		route(aboutServer, async ({ settings }) => ({
			product: "alcove" as const,
			version: WIRE_VERSION,
			needsJoinCode: settings.joinCode !== undefined,
			now: Date.now(),
		})),

		route(eraseAccount, async (services, { userId }) => {
			await deleteAccount(services, userId);
			return {};
		}),

		route(savePushToken, async ({ database }, { userId, body }) => {
			await database.db
				.insertInto("push_tokens")
				.values({ user_id: userId, ...body })
				.onConflict((conflict) => conflict.column("user_id").doUpdateSet(body))
				.execute();
			return {};
		}),

		route(dropPushToken, async ({ database }, { userId }) => {
			await database.db.deleteFrom("push_tokens").where("user_id", "=", userId).execute();
			return {};
		}),
	],
};
