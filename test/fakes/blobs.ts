import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import type { BlobStore } from "@alcove/server/blobs/blob-store";

/** Keeps blobs in memory, by key. */
export function memoryBlobs(): BlobStore {
	const blobs = new Map<string, Buffer>();
	return {
		put: async (key, content) => void blobs.set(key, await buffer(content)),
		async get(key, range) {
			const part = blobs.get(key)?.subarray(range?.start, range && range.end + 1);
			return part && Readable.from(part);
		},
		delete: async (key) => void blobs.delete(key),
		list: async (prefix) => [...blobs.keys()].filter((key) => key.startsWith(prefix)),
	};
}
