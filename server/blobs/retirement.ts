import type { Feature, Services } from "../feature";
import type { Commit } from "../mailbox/commit";

const ERASED_PER_SWEEP = 500;

async function erase({ database, blobs }: Services, key: string): Promise<void> {
	await blobs.delete(key);
	await database.db.deleteFrom("retired_blobs").where("key", "=", key).execute();
}

/** Deletes a blob once the commit is through. After a crash or a failure, the next sweep does. */
export async function retireBlob(
	services: Services,
	commit: Commit,
	key: string | null | undefined,
): Promise<void> {
	if (!key) return;
	await commit.transaction.db
		.insertInto("retired_blobs")
		.values({ key })
		.onConflict((conflict) => conflict.doNothing())
		.execute();
	commit.afterwards(() => erase(services, key));
}

export const retiredBlobs: Feature = {
	async sweep(services) {
		const { db } = services.database;
		const left = await db
			.selectFrom("retired_blobs")
			.select("key")
			.limit(ERASED_PER_SWEEP)
			.execute();
		for (const { key } of left) await erase(services, key);
	},
};
