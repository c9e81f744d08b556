import type { Value } from "@/src/stores/engine/definitions";
import { useRow } from "./useRow";

export function useValue<Content>({ table, id, initial }: Value<Content>): Content {
	return useRow(table, id) ?? initial;
}
