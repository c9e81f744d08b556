import { chunkIndexes } from "@alcove/protocol/attachments";
import { sql } from "kysely";
import type { Db } from "../db/tables";
import type { Services } from "../feature";
import type { Commit } from "../mailbox/commit";
import { type Attachment, chunkKey, NOW, TOMORROW } from "./queries";

const ERASED_PER_SWEEP = 500;
const CONDEMNED = { erase_at: sql<Date>`'-infinity'` };

type Match = Partial<Record<"id" | "message_id", string>>;

/** The row goes last, so that after a crash the next sweep finishes the job. */
async function erase({ database, blobs }: Services, condemned: Attachment[]): Promise<void> {
	for (const attachment of condemned) {
		const keys = chunkIndexes(attachment.size_bytes).map((index) => chunkKey(attachment, index));
		await Promise.all(keys.map((key) => blobs.delete(key)));
		await database.db
			.deleteFrom("attachments")
			.where("id", "=", attachment.id)
			.where("object_key", "=", attachment.object_key)
			.execute();
	}
}

/** Erases those whose time is up, and says how many they were. */
export async function eraseDue(services: Services, match: Match = {}): Promise<number> {
	const due = await services.database.db
		.selectFrom("attachments")
		.selectAll()
		.where((where) => where.and(match))
		.where("erase_at", "<=", sql<Date>`now()`)
		.limit(ERASED_PER_SWEEP)
		.execute();
	await erase(services, due);
	return due.length;
}

export async function condemnExpired({ database, settings }: Services): Promise<void> {
	if (!settings.expiryDays) return;
	await database.db
		.updateTable("attachments")
		.set(CONDEMNED)
		.where("created_at", "<", sql<Date>`now() - make_interval(days => ${settings.expiryDays})`)
		.where("erase_at", ">", NOW)
		.execute();
}

/** An attachment lasts for a day after the last of its recipients has let go of it. */
async function stopAwaiting(db: Db, userId: string, match: Match = {}): Promise<void> {
	const onlyUser = sql<string[]>`array[${userId}::uuid]`;
	await db
		.updateTable("attachments")
		.set({
			awaited_ids: sql`array_remove(awaited_ids, ${userId})`,
			erase_at: sql`least(erase_at, case when awaited_ids = ${onlyUser} then ${TOMORROW} end)`,
		})
		.where((where) => where.and(match))
		.where("awaited_ids", "@>", onlyUser)
		.execute();
}

export async function release(services: Services, userId: string, id: string): Promise<void> {
	const { db } = services.database;
	await stopAwaiting(db, userId, { id });
	const unsent = await db
		.updateTable("attachments")
		.set(CONDEMNED)
		.where("id", "=", id)
		.where("owner_id", "=", userId)
		.where("message_id", "is", null)
		.returningAll()
		.execute();
	await erase(services, unsent);
}

async function eraseWhere(
	services: Services,
	commit: Commit,
	column: "owner_id" | "conversation_id",
	id: string,
): Promise<void> {
	const condemned = await commit.transaction.db
		.updateTable("attachments")
		.set(CONDEMNED)
		.where(column, "=", id)
		.returningAll()
		.execute();
	commit.afterwards(() => erase(services, condemned));
}

export async function eraseAccount(
	services: Services,
	commit: Commit,
	userId: string,
): Promise<void> {
	await stopAwaiting(commit.transaction.db, userId);
	await eraseWhere(services, commit, "owner_id", userId);
}

export function eraseGroup(services: Services, commit: Commit, groupId: string): Promise<void> {
	return eraseWhere(services, commit, "conversation_id", groupId);
}
