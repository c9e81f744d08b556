import { createHash, randomBytes } from "node:crypto";
import type { Bulk } from "../db/bulk";
import type { Database } from "../db/database";
import type { Db } from "../db/tables";
import { Refusal } from "../refusal";

const sessionByHash: Bulk<[tokenHash: string], { userId: string }> = {
	name: "session_by_hash",
	text: `
		select call, user_id as "userId"
		from unnest($1::text[]) with ordinality as asked (token_hash, call)
		join sessions using (token_hash)`,
};

function hashOf(token: string): string {
	return createHash("sha256").update(token).digest("base64");
}

export function randomToken(): string {
	return randomBytes(32).toString("base64url");
}

/** An account lives on one device, so a new token ends the one before it. */
export async function issueToken(db: Db, userId: string): Promise<string> {
	const token = randomToken();
	const session = { user_id: userId, token_hash: hashOf(token) };
	await db
		.insertInto("sessions")
		.values(session)
		.onConflict((conflict) => conflict.column("user_id").doUpdateSet(session))
		.execute();
	return token;
}

/** Returns the id of the token's user. */
export async function authenticate(database: Database, token: string | undefined): Promise<string> {
	const session = token && (await database.lookUp(sessionByHash, hashOf(token)));
	if (!session) throw new Refusal("unauthorized");
	return session.userId;
}
