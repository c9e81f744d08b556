const MOST_LENGTH = 1024 * 1024;
// What a name and its place here take, so that tiny and absent items count too.
const OVERHEAD = 256;

export interface KnownItem {
	value: unknown;
	/** Of its entry on disk. */
	length: number;
}

/** The items used last. The limit is on their size, so that many small ones push out no page. */
export class RecentItems {
	readonly #items = new Map<string, KnownItem>();
	#length = 0;

	get(name: string): KnownItem | undefined {
		return this.#items.get(name);
	}

	remember(items: Iterable<[name: string, item: KnownItem]>): void {
		for (const [name, item] of items) {
			this.#forget(name);
			this.#items.set(name, item);
			this.#length += item.length + OVERHEAD;
		}
		for (const name of this.#items.keys()) {
			if (this.#length <= MOST_LENGTH) break;
			this.#forget(name);
		}
	}

	#forget(name: string): void {
		const item = this.#items.get(name);
		if (item) this.#length -= item.length + OVERHEAD;
		this.#items.delete(name);
	}
}
