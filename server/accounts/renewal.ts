import { createPublicKey, verify } from "node:crypto";
import { challengeStatement } from "@alcove/protocol/accounts";
import { sql } from "kysely";
import type { Db } from "../db/tables";
import { Refusal } from "../refusal";
import { issueToken, randomToken } from "./sessions";
import { holdUser } from "./users";

const SIGNING_KEY_BYTES = 32;

interface Proof {
	userId: string;
	challenge: string;
	signature: string;
}

/**
 * Anyone may ask, so an account has one challenge, repeated while it has a minute left.
 * A stranger can then neither fill the table nor spoil a renewal that is under way.
 */
export async function issueChallenge(db: Db, userId: string): Promise<string> {
	if (!(await holdUser(db, userId))) throw new Refusal("account_gone");
	await db
		.deleteFrom("challenges")
		.where("user_id", "=", userId)
		.where("expires_at", "<", sql<Date>`now() + interval '1 minute'`)
		.execute();
	const { challenge } = await db
		.insertInto("challenges")
		.values({
			user_id: userId,
			challenge: randomToken(),
			expires_at: sql`now() + interval '2 minutes'`,
		})
		.onConflict((conflict) => conflict.column("user_id").doUpdateSet({ user_id: userId }))
		.returning("challenge")
		.executeTakeFirstOrThrow();
	return challenge;
}

/** Runs in a transaction: a refusal rolls back, so a wrong proof doesn't use the challenge up. */
export async function redeemChallenge(db: Db, proof: Proof): Promise<string> {
	const user = await holdUser(db, proof.userId);
	if (!user) throw new Refusal("account_gone");
	const issued = await db
		.deleteFrom("challenges")
		.where("user_id", "=", proof.userId)
		.where("expires_at", ">", sql<Date>`now()`)
		.returning("challenge")
		.executeTakeFirst();
	if (issued?.challenge !== proof.challenge) {
		throw new Refusal("unauthorized", "That challenge has expired or was already used.");
	}
	if (!isSignedBy(user.publicKey, proof)) {
		throw new Refusal("unauthorized", "That signature wasn't made with this account's key.");
	}
	return issueToken(db, proof.userId);
}

function isSignedBy(publicKey: string, { userId, challenge, signature }: Proof): boolean {
	const x = Buffer.from(publicKey, "base64").subarray(-SIGNING_KEY_BYTES).toString("base64url");
	const key = createPublicKey({ format: "jwk", key: { kty: "OKP", crv: "Ed25519", x } });
	return verify(null, challengeStatement(userId, challenge), key, Buffer.from(signature, "base64"));
}
