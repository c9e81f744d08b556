import type { Profile } from "@alcove/protocol/profiles";
import { type NotNull, sql } from "kysely";
import type { Db } from "../db/tables";

const PROFILE = [
	"id",
	"secure_id as secureId",
	"display_name as displayName",
	"avatar_key as avatarKey",
	"public_key as publicKey",
] as const;

/** An account has no profile until it has a name. */
export function findProfiles(
	db: Db,
	column: "id" | "secure_id" | "avatar_key",
	values: string[],
): Promise<Profile[]> {
	return db
		.selectFrom("users")
		.select(PROFILE)
		.where(column, "=", sql<string>`any(${values})`)
		.where("display_name", "is not", null)
		.$narrowType<{ displayName: NotNull }>()
		.execute();
}

export function saveProfile(
	db: Db,
	userId: string,
	displayName: string,
	avatarKey: string | null | undefined,
): Promise<Profile> {
	return db
		.updateTable("users")
		.set({ display_name: displayName, avatar_key: avatarKey })
		.where("id", "=", userId)
		.returning(PROFILE)
		.$narrowType<{ displayName: NotNull }>()
		.executeTakeFirstOrThrow();
}
