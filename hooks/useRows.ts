import { useClient } from "@/contexts/client";
import type { Table } from "@/src/stores/engine/definitions";
import type { Tables } from "@/src/stores/engine/tables";
import type { Observable } from "@/src/support/observable";
import { createSignal } from "@/src/support/signal";
import { useObserved } from "./useObserved";

// TinyBase's useTable would decode every row on each change, and make all of them new objects.
function followRows<Row>(store: Tables, table: Table<Row>): Observable<Row[]> {
	const changes = createSignal();
	let list: Row[] | undefined;
	store.watch(table, () => {
		// Once for all the rows that a transaction changed.
		if (list) queueMicrotask(changes.emit);
		list = undefined;
	});
	return {
		subscribe: changes.subscribe,
		get() {
			list ??= store.all(table);
			return list;
		},
	};
}

const followed = new WeakMap<Tables, Map<Table<unknown>, Observable<unknown[]>>>();

export function rowsOf<Row>(store: Tables, table: Table<Row>): Observable<Row[]> {
	const lists = followed.get(store) ?? new Map();
	followed.set(store, lists);
	if (!lists.has(table)) lists.set(table, followRows(store, table));
	return lists.get(table);
}

/** All of a table's rows. Each is the same object until it changes. Screens share the array. */
export function useRows<Row>(table: Table<Row>): readonly Row[] {
	return useObserved(rowsOf(useClient().store, table));
}
