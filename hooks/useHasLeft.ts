import { useClient } from "@/contexts/client";
import { groups } from "@/src/stores/groups";
import { hasLeft } from "@/src/stores/participants";
import { useRow } from "./useRow";

/** Whether the chat is a group that the user can only read. */
export function useHasLeft(conversationId: string): boolean {
	const { store } = useClient();
	return useRow(groups, conversationId) !== undefined && hasLeft(store, conversationId);
}
