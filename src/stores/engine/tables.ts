import { type Cell, createStore, type Store as TinyBase } from "tinybase/store";
import type { Unsubscribe } from "../../ports/system";
import { createSignal } from "../../support/signal";
import type { Channel, Lifetime, Reader, Table, Value } from "./definitions";

/**
 * A row is one cell, wrapped in an array. TinyBase silently drops a string cell that begins with
 * U+FFFD, which a name or a message can, but leaves the inside of an array alone.
 */
export const ROW_CELL = "row";

export function rowInCell<Row>(_table: Table<Row>, cell: Cell | undefined): Row | undefined {
	return (cell as [Row] | undefined)?.[0];
}

export interface RowChange {
	table: Table<unknown>;
	id: string;
	/** Undefined removes the row. */
	row: unknown;
}

/** Typed access to the two TinyBase stores: the lasting one and the throw-away one. */
export class Tables implements Reader {
	readonly tinyBase: Record<Lifetime, TinyBase> = { saved: createStore(), live: createStore() };
	readonly announcements = createSignal<{ name: string; detail: unknown }>();
	// TinyBase keeps a cell as JSON, and would parse it for every read.
	readonly #decoded = new Map<string, unknown>();

	constructor() {
		for (const [kept, tinyBase] of Object.entries(this.tinyBase)) {
			const forget = (_store: TinyBase, name: string, id: string): boolean =>
				this.#decoded.delete(`${kept}/${name}/${id}`);
			// As a mutator, it runs before every other listener.
			tinyBase.addRowListener(null, null, forget, true);
		}
	}

	/** It is the same object until the row changes, so treat it as frozen. */
	get<Row>(table: Table<Row>, id: string): Row | undefined {
		const key = `${table.kept}/${table.name}/${id}`;
		if (this.#decoded.has(key)) return this.#decoded.get(key) as Row;
		const row = rowInCell(table, this.tinyBase[table.kept].getCell(table.name, id, ROW_CELL));
		if (row !== undefined) this.#decoded.set(key, row);
		return row;
	}

	ids(table: Table<unknown>): string[] {
		return this.tinyBase[table.kept].getRowIds(table.name);
	}

	all<Row>(table: Table<Row>): Row[] {
		return this.ids(table)
			.map((id) => this.get(table, id))
			.filter((row) => row !== undefined);
	}

	value<Content>({ table, id, initial }: Value<Content>): Content {
		return this.get(table, id) ?? initial;
	}

	/** Live rows can change at any time. Saved ones change only in a transaction. */
	put<Row>(table: Table<Row, "live">, id: string, row: NoInfer<Row> | undefined): void {
		this.apply([{ table, id, row }]);
	}

	set<Content>({ table, id }: Value<Content, "live">, content: NoInfer<Content>): void {
		this.put(table, id, content);
	}

	/** Calls back just after a row has changed, because TinyBase ignores writes made in a listener. */
	watch(table: Table<unknown>, listener: (id: string) => void): Unsubscribe {
		const tinyBase = this.tinyBase[table.kept];
		const listenerId = tinyBase.addRowListener(table.name, null, (_store, _table, id) =>
			queueMicrotask(() => listener(id)),
		);
		return () => void tinyBase.delListener(listenerId);
	}

	watchValue<Content>(value: Value<Content>, listener: (content: Content) => void): Unsubscribe {
		return this.watch(value.table, (id) => id === value.id && listener(this.value(value)));
	}

	listen<Detail>(channel: Channel<Detail>, listener: (detail: Detail) => void): Unsubscribe {
		return this.announcements.subscribe(
			({ name, detail }) => name === channel.name && listener(detail as Detail),
		);
	}

	protected apply(changes: RowChange[]): void {
		const { saved, live } = this.tinyBase;
		const applyAll = (): void => {
			for (const { table, id, row } of changes) {
				if (row === undefined) this.tinyBase[table.kept].delRow(table.name, id);
				else this.tinyBase[table.kept].setCell(table.name, id, ROW_CELL, [row]);
			}
		};
		saved.transaction(() => live.transaction(applyAll));
	}
}
