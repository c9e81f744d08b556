import { KEY_BYTES, seal, unseal } from "../../crypto/aead";
import { fromBase64, fromUtf8, toBase64, toUtf8 } from "../../crypto/bytes";
import { AppError } from "../../errors";
import type { Sodium } from "../../ports/sodium";
import type { KeyValueStorage } from "../../ports/storage";

/** The one entry in the clear, so that any version can tell whether it may touch the rest. */
const FORMAT_KEY = "format";
const PROOF = "proof";
const CACHED_ITEMS = 128;
// Only `setMany` is atomic, so a deletion is written as an empty value and swept afterwards.
const DELETED = "";

function failStorage(cause: unknown): never {
	throw new AppError("storage_failed", { cause });
}

/** Null if nothing has been stored. */
export async function readFormat(storage: KeyValueStorage): Promise<number | null> {
	const format = (await storage.getMany([FORMAT_KEY]).catch(failStorage))[FORMAT_KEY];
	return format ? Number(format) : null;
}

/** JSON under names, with every value sealed and every name hidden behind a keyed hash. */
export class Vault {
	readonly #storage: KeyValueStorage;
	readonly #sodium: Sodium;
	readonly #valueKey: Uint8Array;
	readonly #nameKey: Uint8Array;
	readonly #recent = new Map<string, unknown>();
	#unwrittenFormat: Record<string, string>;

	/** `format` is stored along with the first write, so a migration and its version land together. */
	constructor(storage: KeyValueStorage, sodium: Sodium, key: Uint8Array, format: number) {
		this.#storage = storage;
		this.#sodium = sodium;
		this.#valueKey = sodium.crypto_kdf_derive_from_key(KEY_BYTES, 1, "storekey", key);
		this.#nameKey = sodium.crypto_kdf_derive_from_key(KEY_BYTES, 2, "storekey", key);
		this.#unwrittenFormat = {
			[FORMAT_KEY]: `${format}`,
			[this.#slotOf(PROOF)]: this.#seal(PROOF, true),
		};
	}

	async isKeyRight(): Promise<boolean> {
		return (await this.read([PROOF])).get(PROOF) === true;
	}

	async read(names: string[]): Promise<Map<string, unknown>> {
		const found = new Map(names.map((name) => [name, this.#recent.get(name)]));
		const missing = names.filter((name) => !this.#recent.has(name));
		const slots = new Map(missing.map((name) => [this.#slotOf(name), name]));
		if (slots.size > 0) {
			const stored = await this.#storage.getMany([...slots.keys()]).catch(failStorage);
			for (const [slot, name] of slots) found.set(name, this.#open(name, stored[slot]));
		}
		this.#remember(found);
		return found;
	}

	/** Atomic. An undefined value deletes its name. */
	async write(changes: Map<string, unknown>): Promise<void> {
		const entries = { ...this.#unwrittenFormat };
		for (const [name, value] of changes) entries[this.#slotOf(name)] = this.#seal(name, value);
		await this.#storage.setMany(entries).catch(failStorage);
		this.#unwrittenFormat = {};
		this.#remember(changes);

		const emptied = Object.keys(entries).filter((slot) => entries[slot] === DELETED);
		// The write stands whether or not the sweep works: an empty value reads as a missing one.
		if (emptied.length > 0) await this.#storage.removeMany(emptied).catch(() => undefined);
	}

	#slotOf(name: string): string {
		return toBase64(this.#sodium, this.#sodium.crypto_generichash(18, toUtf8(name), this.#nameKey));
	}

	#seal(name: string, value: unknown): string {
		if (value === undefined) return DELETED;
		const plain = toUtf8(JSON.stringify(value));
		return toBase64(this.#sodium, seal(this.#sodium, this.#valueKey, name, plain));
	}

	#open(name: string, stored: string | null | undefined): unknown {
		if (!stored) return undefined;
		try {
			const plain = unseal(this.#sodium, this.#valueKey, name, fromBase64(this.#sodium, stored));
			if (plain) return JSON.parse(fromUtf8(plain));
		} catch (cause) {
			throw new AppError("store_damaged", { cause });
		}
		throw new AppError("store_damaged");
	}

	#remember(items: Map<string, unknown>): void {
		for (const [name, value] of items) {
			this.#recent.delete(name);
			this.#recent.set(name, value);
		}
		for (const name of this.#recent.keys()) {
			if (this.#recent.size <= CACHED_ITEMS) break;
			this.#recent.delete(name);
		}
	}
}
