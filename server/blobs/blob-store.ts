import type { Readable } from "node:stream";

/** Keys are UUIDs. A blob never changes once it is stored. */
export interface BlobStore {
	/** The blob appears whole or not at all. */
	put(key: string, content: Readable): Promise<void>;
	get(key: string): Promise<Readable | undefined>;
	/** Does nothing if there is no such blob. */
	delete(key: string): Promise<void>;
}
