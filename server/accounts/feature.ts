import {
	dropPushToken,
	eraseAccount,
	registerAccount,
	renewToken,
	requestChallenge,
	savePushToken,
} from "@alcove/protocol/accounts";
import { type Feature, route } from "../feature";
import { deleteAccount } from "./changes";
import { issueChallenge, redeemChallenge } from "./renewal";
import { issueToken } from "./sessions";
import { createUser } from "./users";

export const accounts: Feature = {
	routes: [
		route(registerAccount, ({ database }, { body }) =>
			database.transact(async ({ db }) => {
				const user = await createUser(db, body.publicKey);
				return { ...user, token: await issueToken(db, user.userId) };
			}),
		),

		route(requestChallenge, async ({ database }, { body }) => ({
			challenge: await database.transact(({ db }) => issueChallenge(db, body.userId)),
		})),

		route(renewToken, async ({ database }, { body }) => ({
			token: await database.transact(({ db }) => redeemChallenge(db, body)),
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
