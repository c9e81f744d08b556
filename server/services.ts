import type { Logger } from "pino";
import type { BlobStore } from "./blobs/blob-store";
import { openBlobDirectory } from "./blobs/directory";
import { Database } from "./db/database";
import { watchGeneration } from "./db/generation";
import { migrate } from "./db/migrate";
import type { Services } from "./feature";
import { FEATURES } from "./features";
import { Limits } from "./limits/limits";
import { PostOffice } from "./mailbox/post-office";
import type { SharedRedis } from "./redis";
import { blame, type Settings } from "./settings";
import { Sockets } from "./transport/sockets";

// The S3 and Redis clients are large, so they are loaded only where they are used.
async function openBlobs({ s3, blobDirectory }: Settings): Promise<BlobStore> {
	if (!s3) return openBlobDirectory(blobDirectory).catch(blame("BLOB_DIR"));
	return (await import("./blobs/s3")).openBucket(s3).catch(blame("S3_BUCKET at S3_ENDPOINT"));
}

async function openRedis({ redisUrl }: Settings, log: Logger): Promise<SharedRedis | undefined> {
	if (!redisUrl) return undefined;
	return (await import("./redis")).connectRedis(redisUrl, log).catch(blame("REDIS_URL"));
}

/** Connects to all that the settings name, and brings the database up to date. */
export async function openServices(
	settings: Settings,
	log: Logger,
): Promise<Services & { close(): Promise<void> }> {
	const blobs = await openBlobs(settings);
	const redis = await openRedis(settings, log);
	const database = new Database(settings.databaseUrl, log);

	async function close(): Promise<void> {
		await Promise.all([database.close(), redis?.close()]);
	}

	await migrate(database.db).catch(async (error) => {
		await close();
		blame("DATABASE_URL")(error);
	});

	const sockets = new Sockets(redis);
	const limits = new Limits(settings.limits, redis?.commands);
	return {
		database,
		// Each device must learn of a restore in its handshake, before it sends anything more.
		generation: watchGeneration(database, () => sockets.io.local.disconnectSockets(true)),
		mail: new PostOffice(database, sockets, limits, log),
		blobs,
		sockets,
		limits,
		settings,
		log,
		features: FEATURES,
		close,
	};
}
