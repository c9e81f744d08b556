import type { Reader } from "@/src/stores/engine/definitions";
import { sharedNames } from "@/src/stores/namesakes";
import { people } from "@/src/stores/people";
import { useDerived } from "./useDerived";

const TABLES = [people, sharedNames.table];

/** A text with people's names in it, which follows them as they change. */
export function useNamingText(write: (reader: Reader) => string): string {
	return useDerived(TABLES, write);
}
