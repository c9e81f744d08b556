import { useCell } from "tinybase/ui-react";
import { useClient } from "@/contexts/client";
import type { Table } from "@/src/stores/engine/definitions";
import { ROW_CELL, rowInCell } from "@/src/stores/engine/tables";

/** One row of the open profile's store. It is the same object until the row changes. */
export function useRow<Row>(table: Table<Row>, id: string | null | undefined): Row | undefined {
	const { store } = useClient();
	return rowInCell(table, useCell(table.name, id ?? "", ROW_CELL, store.tinyBase[table.kept]));
}
