import type { Readable } from "node:stream";

/** Both ends are included, as in HTTP. */
export interface ByteRange {
	start: number;
	end: number;
}

/**
 * A blob never changes once it is stored, so any node can serve it. An upload that resumes is
 * therefore a blob for each part. A key is a UUID, then a dot and a number if it names a part.
 * A word and a dot may come first, to list it by.
 */
export interface BlobStore {
	/** The blob appears whole or not at all. `size` is the content's exact length. */
	put(key: string, content: Readable, size: number): Promise<void>;
	get(key: string, range?: ByteRange): Promise<Readable | undefined>;
	/** Does nothing if there is no such blob. */
	delete(key: string): Promise<void>;
	list(prefix: string): Promise<string[]>;
}

export function isKey(name: string): boolean {
	return /^([a-z]+\.)?[0-9a-f-]{36}(\.\d+)?$/.test(name);
}

export function checkedKey(key: string): string {
	if (!isKey(key)) throw new Error("Not a blob's key");
	return key;
}
