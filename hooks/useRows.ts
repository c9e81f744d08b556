import { useMemo, useSyncExternalStore } from "react";
import { useClient } from "@/contexts/client";
import type { Unsubscribe } from "@/src/ports/system";
import type { Table } from "@/src/stores/engine/definitions";
import type { Tables } from "@/src/stores/engine/tables";

interface RowList<Row> {
	subscribe(onChange: () => void): Unsubscribe;
	read(): Row[];
}

// TinyBase's useTable would decode every row on each change, and make all of them new objects.
function followRows<Row>(store: Tables, table: Table<Row>): RowList<Row> {
	const decoded = new Map<string, Row | undefined>();
	let list: Row[] | undefined;

	function rowOf(id: string): Row | undefined {
		if (!decoded.has(id)) decoded.set(id, store.get(table, id));
		return decoded.get(id);
	}

	return {
		subscribe(onChange) {
			// React reads again after subscribing, in case rows changed since it first rendered.
			if (JSON.stringify(list) !== JSON.stringify(store.all(table))) {
				decoded.clear();
				list = undefined;
			}
			return store.watch(table, (id) => {
				decoded.delete(id);
				list = undefined;
				onChange();
			});
		},
		read() {
			list ??= store
				.ids(table)
				.map(rowOf)
				.filter((row) => row !== undefined);
			return list;
		},
	};
}

/** All of a table's rows. Each is the same object until it changes. */
export function useRows<Row>(table: Table<Row>): Row[] {
	const { store } = useClient();
	const { subscribe, read } = useMemo(() => followRows(store, table), [store, table]);
	return useSyncExternalStore(subscribe, read);
}
