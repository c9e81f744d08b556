import { useClient } from "@/contexts/client";
import { useRow } from "@/hooks/useRow";
import { nameOf, people } from "@/src/stores/people";

export function useAuthorName(userId: string | undefined): string {
	const { identity } = useClient();
	const person = useRow(people, userId);
	return userId === identity.id ? "You" : nameOf(person);
}
