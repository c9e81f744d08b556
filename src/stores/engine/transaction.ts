import { distinct } from "../../support/lists";
import type { Channel, Reader, Shelf, Table, Value } from "./definitions";
import type { RowChange, Tables } from "./tables";
import type { Vault } from "./vault";

const nameOf = (place: { name: string }, id: string): string => `${place.name}/${id}`;

interface Staged {
	rows: Map<string, RowChange>;
	items: Map<string, unknown>;
	lastSteps: Map<string, () => Promise<void>>;
	effects: (() => void)[];
}

/**
 * Changes that reach the disk and the screen together or not at all. Treat what it returns as
 * frozen, and await each change before the next: two that read the same item would lose one.
 */
export class Transaction implements Reader {
	readonly #tables: Tables;
	readonly #vault: Vault;
	readonly #loaded = new Map<string, unknown>();
	/** Takes back, last first, what was staged inside `allOrNothing`. */
	#undoSteps: (() => void)[] | undefined;
	readonly staged: Staged = {
		rows: new Map(),
		items: new Map(),
		lastSteps: new Map(),
		effects: [],
	};

	constructor(tables: Tables, vault: Vault) {
		this.#tables = tables;
		this.#vault = vault;
	}

	get<Row>(table: Table<Row>, id: string): Row | undefined {
		const change = this.staged.rows.get(nameOf(table, id));
		return change ? (change.row as Row | undefined) : this.#tables.get(table, id);
	}

	all<Row>(table: Table<Row>): Row[] {
		const changes = [...this.staged.rows.values()].filter((each) => each.table.name === table.name);
		return distinct([...this.#tables.ids(table), ...changes.map(({ id }) => id)])
			.map((id) => this.get(table, id))
			.filter((row) => row !== undefined);
	}

	value<Content>({ table, id, initial }: Value<Content>): Content {
		return this.get(table, id) ?? initial;
	}

	/** Undefined removes the row. */
	put<Row>(table: Table<Row>, id: string, row: NoInfer<Row> | undefined): void {
		this.#stage(this.staged.rows, nameOf(table, id), { table, id, row });
	}

	/** Does nothing if there is no such row. */
	patch<Row>(table: Table<Row>, id: string, fields: Partial<NoInfer<Row>>): void {
		const row = this.get(table, id);
		if (row) this.put(table, id, { ...row, ...fields });
	}

	set<Content>({ table, id }: Value<Content>, content: NoInfer<Content>): void {
		this.put(table, id, content);
	}

	async read<Item>(shelf: Shelf<Item>, id: string): Promise<Item | undefined> {
		return (await this.readMany(shelf, [id]))[0];
	}

	/** One trip to the disk. Reading the same items again in this transaction takes none. */
	async readMany<Item>(shelf: Shelf<Item>, ids: string[]): Promise<(Item | undefined)[]> {
		const names = ids.map((id) => nameOf(shelf, id));
		const unread = names.filter((name) => !this.#sourceOf(name).has(name));
		if (unread.length > 0) {
			for (const [name, item] of await this.#vault.read(unread)) this.#loaded.set(name, item);
		}
		return names.map((name) => this.#sourceOf(name).get(name) as Item | undefined);
	}

	/** Undefined erases the item. */
	write<Item>(shelf: Shelf<Item>, id: string, item: NoInfer<Item> | undefined): void {
		this.#stage(this.staged.items, nameOf(shelf, id), item);
	}

	/** Runs `step` after the transaction's own work, once however often its key is given. */
	finishWith(key: string, step: () => Promise<void>): void {
		this.#stage(this.staged.lastSteps, key, step);
	}

	afterCommit(effect: () => void): void {
		this.staged.effects.push(effect);
		this.#undoSteps?.push(() => this.staged.effects.pop());
	}

	announce<Detail>({ name }: Channel<Detail>, detail: NoInfer<Detail>): void {
		this.afterCommit(() => this.#tables.announcements.emit({ name, detail }));
	}

	/** If `work` throws, what it changed is undone and the rest of the transaction stands. */
	async allOrNothing(work: () => Promise<void>): Promise<void> {
		const outer = this.#undoSteps;
		const steps = outer ?? [];
		const start = steps.length;
		this.#undoSteps = steps;
		try {
			await work();
		} catch (error) {
			for (const undo of steps.splice(start).reverse()) undo();
			throw error;
		} finally {
			this.#undoSteps = outer;
		}
	}

	#stage<Change>(changes: Map<string, Change>, name: string, change: Change): void {
		const before = changes.get(name) as Change;
		this.#undoSteps?.push(
			changes.has(name) ? () => changes.set(name, before) : () => changes.delete(name),
		);
		changes.set(name, change);
	}

	#sourceOf(name: string): Map<string, unknown> {
		return this.staged.items.has(name) ? this.staged.items : this.#loaded;
	}
}
