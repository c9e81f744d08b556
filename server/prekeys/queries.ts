import type { EndpointRequest, EndpointResponse } from "@alcove/protocol/contract";
import {
	type changePrekeys,
	keyIdOf,
	MAX_ONE_TIME_PREKEYS,
	type offeredPrekeys,
	type Prekey,
	type PrekeyBundle,
} from "@alcove/protocol/prekeys";
import { sql } from "kysely";
import type { Db, Tables } from "../db/tables";
import { Refusal } from "../refusal";

type PrekeyTable = "signed_prekeys" | "one_time_prekeys";

function toRow(userId: string, { publicKey, signature }: Prekey): Tables[PrekeyTable] {
	return { user_id: userId, key_id: keyIdOf(publicKey), public_key: publicKey, signature };
}

async function idsIn(db: Db, table: PrekeyTable, userId: string): Promise<string[]> {
	const rows = await db.selectFrom(table).select("key_id").where("user_id", "=", userId).execute();
	return rows.map((row) => row.key_id);
}

export async function offeredBy(
	db: Db,
	userId: string,
): Promise<EndpointResponse<typeof offeredPrekeys>> {
	const [signedId = null] = await idsIn(db, "signed_prekeys", userId);
	return { signedId, oneTimeIds: await idsIn(db, "one_time_prekeys", userId) };
}

export async function changeStock(
	db: Db,
	userId: string,
	{ signed, addOneTime, dropOneTime }: EndpointRequest<typeof changePrekeys>["body"],
): Promise<void> {
	// Locked, so that two uploads at once can't pass the limit together.
	await db
		.selectFrom("users")
		.select("id")
		.where("id", "=", userId)
		.forNoKeyUpdate()
		.executeTakeFirstOrThrow(() => new Refusal("unauthorized"));
	if (signed) {
		const row = toRow(userId, signed);
		await db
			.insertInto("signed_prekeys")
			.values(row)
			.onConflict((conflict) => conflict.column("user_id").doUpdateSet(row))
			.execute();
	}
	if (dropOneTime.length > 0) {
		await db
			.deleteFrom("one_time_prekeys")
			.where("user_id", "=", userId)
			.where("key_id", "in", dropOneTime)
			.execute();
	}
	if (addOneTime.length === 0) return;
	await db
		.insertInto("one_time_prekeys")
		.values(addOneTime.map((prekey) => toRow(userId, prekey)))
		.onConflict((conflict) => conflict.doNothing())
		.execute();
	if ((await idsIn(db, "one_time_prekeys", userId)).length > MAX_ONE_TIME_PREKEYS) {
		throw new Refusal(
			"too_large",
			`An account has at most ${MAX_ONE_TIME_PREKEYS} one-time prekeys.`,
		);
	}
}

/** Removes one from each owner who has any left. Claims made at once pass over each other's. */
export async function takeOneTime(db: Db, ownerIds: string[]): Promise<Map<string, Prekey>> {
	const { rows } = await sql<Prekey & { userId: string }>`
		with picked as materialized (
			select free.* from unnest(${ownerIds}::uuid[]) as owner (id)
			cross join lateral (
				select user_id, key_id from one_time_prekeys where user_id = owner.id
				limit 1 for update skip locked
			) as free
		)
		delete from one_time_prekeys prekey using picked
		where prekey.user_id = picked.user_id and prekey.key_id = picked.key_id
		returning prekey.user_id as "userId", public_key as "publicKey", signature`.execute(db);
	return new Map(rows.map(({ userId, ...prekey }) => [userId, prekey]));
}

export async function lastResortBundles(db: Db, ownerIds: string[]): Promise<PrekeyBundle[]> {
	const rows = await db
		.selectFrom("signed_prekeys as prekey")
		.innerJoin("users", "users.id", "prekey.user_id")
		.select([
			"users.id as userId",
			"users.public_key as identityKey",
			"prekey.public_key as publicKey",
			"prekey.signature",
		])
		.where("prekey.user_id", "in", ownerIds)
		.execute();
	return rows.map(({ userId, identityKey, ...signed }) => ({
		userId,
		identityKey,
		signed,
		oneTime: null,
	}));
}
