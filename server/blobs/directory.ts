import { mkdir, open, rename, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { id } from "@alcove/protocol/fields";
import type { BlobStore } from "./blob-store";

export async function openBlobDirectory(directory: string): Promise<BlobStore> {
	await mkdir(directory, { recursive: true, mode: 0o700 });
	const pathOf = (key: string): string => join(directory, id.parse(key));

	return {
		async put(key, content) {
			const draft = `${pathOf(key)}.part`;
			try {
				await writeFile(draft, content, { flush: true });
				await rename(draft, pathOf(key));
			} finally {
				await rm(draft, { force: true });
			}
		},
		async get(key) {
			try {
				return (await open(pathOf(key))).createReadStream();
			} catch (error) {
				if ((error as NodeJS.ErrnoException).code === "ENOENT") return undefined;
				throw error;
			}
		},
		delete: (key) => rm(pathOf(key), { force: true }),
	};
}
