import type { Readable } from "node:stream";

/** Both ends are included, as in HTTP. */
export interface ByteRange {
	start: number;
	end: number;
}

/**
 * A blob never changes once it is stored, so any node can serve it. An upload that resumes is
 * therefore a blob for each part. A key is a UUID, then a dot and a number if it names a part.
 */
export interface BlobStore {
	/** The blob appears whole or not at all. `size` is the content's exact length. */
	put(key: string, content: Readable, size: number): Promise<void>;
	get(key: string, range?: ByteRange): Promise<Readable | undefined>;
	/** Does nothing if there is no such blob. */
	delete(key: string): Promise<void>;
}

export function checkedKey(key: string): string {
	if (!/^[0-9a-f-]{36}(\.\d+)?$/.test(key)) throw new Error("Not a blob's key");
	return key;
}
