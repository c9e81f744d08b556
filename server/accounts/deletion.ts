import { Readable } from "node:stream";
import { sql } from "kysely";
import type { Services } from "../feature";
import { Refusal } from "../refusal";
import { changeAccount } from "./changes";

const MARK_PREFIX = "deleted.";
const MARK_LIFETIME_MS = 90 * 24 * 60 * 60 * 1000;

/** Rows that reference the user go by cascade. Each feature clears whatever else it keeps. */
function erase(services: Services, userId: string): Promise<void> {
	return changeAccount(services.mail, { type: "account_deleted", userId }, async (commit) => {
		for (const feature of services.features) await feature.eraseAccount?.(services, commit, userId);
		await commit.transaction.db.deleteFrom("users").where("id", "=", userId).execute();
		commit.afterwards(() => services.sockets.disconnect(userId));
	});
}

/** Leaves an empty mark among the blobs, where a restore of the database doesn't reach it. */
export async function deleteAccount(services: Services, userId: string): Promise<void> {
	await erase(services, userId);
	await services.blobs
		.put(`${MARK_PREFIX}${userId}.${Date.now()}`, Readable.from([]), 0)
		.catch((error) => services.log.error({ error, during: "marking a deletion" }, "failed"));
}

/** Deletes again the accounts that a restore has brought back, and drops the old marks. */
export async function upholdDeletions(services: Services): Promise<void> {
	const { blobs, database } = services;
	const marks = (await blobs.list(MARK_PREFIX)).map((key) => {
		const [, userId, time] = key.split(".");
		return { key, userId, isOld: Date.now() - Number(time) > MARK_LIFETIME_MS };
	});
	const userIds = marks.map(({ userId }) => userId);
	const { rows } = await sql<{ id: string }>`
		select id from users where id = any(${userIds})`.execute(database.db);
	for (const { id } of rows) {
		await erase(services, id).catch((error) => {
			// Refused if another node got there first.
			if (!(error instanceof Refusal)) throw error;
		});
	}
	for (const { key, isOld } of marks) if (isOld) await blobs.delete(key);
}
