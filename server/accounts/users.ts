import { randomInt } from "node:crypto";
import { SECURE_ID_ALPHABET, SECURE_ID_LENGTH } from "@alcove/protocol/secure-id";
import type { Db } from "../db/tables";

function randomSecureId(): string {
	const pick = (): string => SECURE_ID_ALPHABET.charAt(randomInt(SECURE_ID_ALPHABET.length));
	return Array.from({ length: SECURE_ID_LENGTH }, pick).join("");
}

export async function createUser(
	db: Db,
	publicKey: string,
): Promise<{ userId: string; secureId: string }> {
	const user = await db
		.insertInto("users")
		.values({ secure_id: randomSecureId(), public_key: publicKey })
		.onConflict((conflict) => conflict.column("secure_id").doNothing())
		.returning(["id as userId", "secure_id as secureId"])
		.executeTakeFirst();
	if (!user) return createUser(db, publicKey);
	await db.insertInto("mailboxes").values({ user_id: user.userId }).execute();
	return user;
}

/** Finds an account and keeps it from being deleted until the transaction ends. */
export function holdUser(db: Db, userId: string): Promise<{ publicKey: string } | undefined> {
	return db
		.selectFrom("users")
		.select("public_key as publicKey")
		.where("id", "=", userId)
		.forKeyShare()
		.executeTakeFirst();
}
