import { useClient } from "@/contexts/client";
import type { Table } from "@/src/stores/engine/definitions";
import type { Tables } from "@/src/stores/engine/tables";
import type { Observable } from "@/src/support/observable";
import { createSignal } from "@/src/support/signal";
import { useObserved } from "./useObserved";

// TinyBase's useTable would decode every row on each change, and make all of them new objects.
function followRows<Row>(store: Tables, table: Table<Row>): Observable<Row[]> {
	const decoded = new Map<string, Row | undefined>();
	const changes = createSignal();
	let list: Row[] | undefined;

	function rowOf(id: string): Row | undefined {
		if (!decoded.has(id)) decoded.set(id, store.get(table, id));
		return decoded.get(id);
	}

	store.watch(table, (id) => {
		decoded.delete(id);
		list = undefined;
		changes.emit();
	});

	return {
		subscribe: changes.subscribe,
		get() {
			list ??= store
				.ids(table)
				.map(rowOf)
				.filter((row) => row !== undefined);
			return list;
		},
	};
}

// Kept for as long as the store, so that unlocking or switching profile decodes nothing again.
const followed = new WeakMap<Tables, Map<Table<unknown>, Observable<unknown[]>>>();

function rowsOf<Row>(store: Tables, table: Table<Row>): Observable<Row[]> {
	const lists = followed.get(store) ?? new Map();
	followed.set(store, lists);
	if (!lists.has(table)) lists.set(table, followRows(store, table));
	return lists.get(table);
}

/** All of a table's rows. Each is the same object until it changes. Screens share the array. */
export function useRows<Row>(table: Table<Row>): readonly Row[] {
	return useObserved(rowsOf(useClient().store, table));
}
