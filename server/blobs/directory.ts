import { randomUUID } from "node:crypto";
import { mkdir, open, rename, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { type BlobStore, checkedKey } from "./blob-store";

export async function openBlobDirectory(directory: string): Promise<BlobStore> {
	await mkdir(directory, { recursive: true, mode: 0o700 });
	const pathOf = (key: string): string => join(directory, checkedKey(key));

	return {
		async put(key, content) {
			// A retry can overlap the upload that it replaces.
			const draft = `${pathOf(key)}.${randomUUID()}.draft`;
			try {
				await writeFile(draft, content, { flush: true });
				await rename(draft, pathOf(key));
			} finally {
				await rm(draft, { force: true });
			}
		},
		async get(key, range) {
			try {
				return (await open(pathOf(key))).createReadStream(range);
			} catch (error) {
				if ((error as NodeJS.ErrnoException).code === "ENOENT") return undefined;
				throw error;
			}
		},
		delete: (key) => rm(pathOf(key), { force: true }),
	};
}
