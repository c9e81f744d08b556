import { randomUUID } from "node:crypto";
import { mkdir, open, readdir, rename, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { type BlobStore, checkedKey, isKey } from "./blob-store";

// Each read is a trip to the thread pool, which costs more than Node's usual 64 KiB are worth.
const READ_BYTES = 384 * 1024;
const DRAFT = ".draft";
const DRAFT_GRACE_MS = 10 * 60_000;

/** A draft that is there at the start was left by a crash, unless another node soon finishes it. */
async function dropAbandonedDrafts(directory: string): Promise<void> {
	const drafts = (await readdir(directory)).filter((name) => name.endsWith(DRAFT));
	const drop = (): unknown => Promise.allSettled(drafts.map((name) => rm(join(directory, name))));
	setTimeout(drop, DRAFT_GRACE_MS).unref();
}

export async function openBlobDirectory(directory: string): Promise<BlobStore> {
	await mkdir(directory, { recursive: true, mode: 0o700 });
	await dropAbandonedDrafts(directory);
	const pathOf = (key: string): string => join(directory, checkedKey(key));

	return {
		async put(key, content) {
			// A retry can overlap the upload that it replaces.
			const draft = `${pathOf(key)}.${randomUUID()}${DRAFT}`;
			try {
				await writeFile(draft, content, { flush: true });
				await rename(draft, pathOf(key));
			} catch (error) {
				await rm(draft, { force: true });
				throw error;
			}
		},
		async get(key, range) {
			try {
				return (await open(pathOf(key))).createReadStream({ ...range, highWaterMark: READ_BYTES });
			} catch (error) {
				if ((error as NodeJS.ErrnoException).code === "ENOENT") return undefined;
				throw error;
			}
		},
		delete: (key) => rm(pathOf(key), { force: true }),
		list: async (prefix) =>
			(await readdir(directory)).filter((name) => name.startsWith(prefix) && isKey(name)),
	};
}
