import { groups } from "@/src/stores/groups";
import { people } from "@/src/stores/people";
import { isWritable } from "@/src/stores/writable";
import { useDerived } from "./useDerived";

const TABLES = [groups, people];

export function useIsWritable(conversationId: string): boolean {
	return useDerived(TABLES, (reader) => isWritable(reader, conversationId));
}
