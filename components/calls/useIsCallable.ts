import { useDerived } from "@/hooks/useDerived";
import { groups } from "@/src/stores/groups";
import { othersIn } from "@/src/stores/participants";
import { people } from "@/src/stores/people";
import { isWritable } from "@/src/stores/writable";

const TABLES = [groups, people];

/** Whether a chat has anyone in it whom the user may call. */
export function useIsCallable(conversationId: string): boolean {
	return useDerived(
		TABLES,
		(reader) => isWritable(reader, conversationId) && othersIn(reader, conversationId).length > 0,
	);
}
