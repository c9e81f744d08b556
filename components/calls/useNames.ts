import { useDerived } from "@/hooks/useDerived";
import { account } from "@/src/stores/account";
import { distinctNameOf, sharedNames } from "@/src/stores/namesakes";
import { people } from "@/src/stores/people";

const TABLES = [people, sharedNames.table];

/** The names of these people, without the user's own. */
export function useNames(userIds: string[]): string {
	return useDerived(TABLES, (reader) =>
		userIds
			.filter((id) => id !== reader.value(account).id)
			.map((id) => (reader.get(people, id) ? distinctNameOf(reader, id) : "Someone"))
			.join(", "),
	);
}
