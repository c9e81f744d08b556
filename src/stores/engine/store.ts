import { AppError } from "../../errors";
import { takeTurns } from "../../support/turns";
import { loadRows, saveRows } from "./buckets";
import { Tables } from "./tables";
import { Transaction } from "./transaction";
import { readFormat, Vault, type VaultParts } from "./vault";

export type Migration = (tx: Transaction) => Promise<void>;

interface StoreOptions extends VaultParts {
	/** The first takes format 1 to format 2, and so on. */
	migrations: Migration[];
}

/** One profile's data. A screen never shows a saved change that isn't on disk. */
export class Store extends Tables {
	readonly #vault: Vault;
	readonly #inTurn = takeTurns();
	#isClosed = false;

	private constructor(vault: Vault) {
		super();
		this.#vault = vault;
	}

	static async open({ migrations, ...parts }: StoreOptions): Promise<Store> {
		const currentFormat = migrations.length + 1;
		const writtenFormat = await readFormat(parts.storage);
		const storedFormat = writtenFormat ?? currentFormat;
		if (!(storedFormat <= currentFormat)) throw new AppError("store_too_new");

		const store = new Store(new Vault(parts, currentFormat));
		store.apply(await store.transact(loadRows));
		// Under another key every name hashes elsewhere, and the store would look empty.
		if (writtenFormat !== null && !(await store.#vault.isKeyRight()))
			throw new AppError("store_damaged");
		try {
			await store.transact(async (tx) => {
				for (const migrate of migrations.slice(storedFormat - 1)) await migrate(tx);
			});
		} catch (cause) {
			throw new AppError("migration_failed", { cause });
		}
		return store;
	}

	/** Transactions run one at a time, so `work` must not wait for the network or for another one. */
	transact<Result>(work: (tx: Transaction) => Result | Promise<Result>): Promise<Result> {
		if (this.#isClosed) return Promise.reject(new AppError("closed"));
		return this.#inTurn(async () => {
			const tx = new Transaction(this, this.#vault);
			const outcome = await work(tx);
			await this.#commit(tx);
			return outcome;
		});
	}

	/** Finishes the transactions already asked for and refuses new ones. */
	async close(): Promise<void> {
		this.#isClosed = true;
		await this.#inTurn(async () => {});
	}

	async #commit(tx: Transaction): Promise<void> {
		const { rows, items, lastSteps, effects } = tx.staged;
		for (const step of lastSteps.values()) await step();
		await saveRows(tx, [...rows.values()]);
		if (items.size > 0) await this.#vault.write(items);
		this.apply([...rows.values()]);
		for (const effect of effects) effect();
	}
}
