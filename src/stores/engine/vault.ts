import { KEY_BYTES, seal, unseal } from "../../crypto/aead";
import { fromBase64, fromUtf8, toBase64, toUtf8 } from "../../crypto/bytes";
import { AppError } from "../../errors";
import type { Sodium } from "../../ports/sodium";
import type { KeyValueStorage } from "../../ports/storage";
import type { Clock } from "../../ports/system";
import { mapYielding } from "../../support/yielding";
import { type KnownItem, RecentItems } from "./recent-items";

/** The one entry in the clear, so that any version can tell whether it may touch the rest. */
const FORMAT_KEY = "format";
const PROOF = "proof";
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

export interface VaultParts {
	storage: KeyValueStorage;
	sodium: Sodium;
	clock: Clock;
	key: Uint8Array;
}

/** JSON under names, with every value sealed and every name hidden behind a keyed hash. */
export class Vault {
	readonly #storage: KeyValueStorage;
	readonly #sodium: Sodium;
	readonly #clock: Clock;
	readonly #valueKey: Uint8Array;
	readonly #nameKey: Uint8Array;
	readonly #recent = new RecentItems();
	#unwrittenFormat: Record<string, string>;

	/** `format` is stored along with the first write, so a migration and its version land together. */
	constructor({ storage, sodium, clock, key }: VaultParts, format: number) {
		this.#storage = storage;
		this.#sodium = sodium;
		this.#clock = clock;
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
		const found = new Map<string, KnownItem>();
		for (const name of names) {
			const recent = this.#recent.get(name);
			if (recent) found.set(name, recent);
		}
		const missing = names.filter((name) => !found.has(name));
		for (const [name, item] of await this.#load(missing)) found.set(name, item);
		this.#recent.remember(found);
		return new Map(names.map((name) => [name, found.get(name)?.value]));
	}

	/** Atomic. An undefined value deletes its name. */
	async write(changes: Map<string, unknown>): Promise<void> {
		const entries = { ...this.#unwrittenFormat };
		const written = await mapYielding(
			this.#clock,
			changes,
			([name, value]): [string, KnownItem] => {
				const sealed = this.#seal(name, value);
				entries[this.#slotOf(name)] = sealed;
				return [name, { value, length: sealed.length }];
			},
		);
		await this.#storage.setMany(entries).catch(failStorage);
		this.#unwrittenFormat = {};
		this.#recent.remember(written);

		const emptied = Object.keys(entries).filter((slot) => entries[slot] === DELETED);
		// The write stands whether or not the sweep works: an empty value reads as a missing one.
		if (emptied.length > 0) await this.#storage.removeMany(emptied).catch(() => undefined);
	}

	async #load(names: string[]): Promise<[string, KnownItem][]> {
		if (names.length === 0) return [];
		const slots = new Map(names.map((name) => [this.#slotOf(name), name]));
		const stored = await this.#storage.getMany([...slots.keys()]).catch(failStorage);
		return mapYielding(this.#clock, slots, ([slot, name]) => [
			name,
			{ value: this.#open(name, stored[slot]), length: stored[slot]?.length ?? 0 },
		]);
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
}
