import { groups } from "@/src/stores/groups";
import { hasLeft } from "@/src/stores/participants";
import { useDerived } from "./useDerived";

const TABLES = [groups];

/** Whether the chat is a group that the user can only read. */
export function useHasLeft(conversationId: string): boolean {
	return useDerived(TABLES, (reader) => hasLeft(reader, conversationId));
}
