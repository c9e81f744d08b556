import { useCallback, useSyncExternalStore } from "react";
import { useClient } from "@/contexts/client";
import type { Reader, Table } from "@/src/stores/engine/definitions";

/**
 * A plain value worked out from `tables`, which must be a constant. The component is drawn again
 * only when the value changes, however often the tables do.
 */
export function useDerived<Result extends string | number | boolean | null | undefined>(
	tables: readonly Table<unknown>[],
	derive: (reader: Reader) => Result,
): Result {
	const { store } = useClient();
	const subscribe = useCallback(
		(onChange: () => void) => {
			const stops = tables.map((table) => store.watch(table, onChange));
			return () => {
				for (const stop of stops) stop();
			};
		},
		[store, tables],
	);
	return useSyncExternalStore(subscribe, () => derive(store));
}
