import { nameOf, type Person, people } from "@/src/stores/people";
import { useRows } from "./useRows";

export interface Contact extends NonNullable<Person["profile"]> {
	id: string;
	/** The nickname, or else their own name. */
	name: string;
}

const ALPHABETICAL = new Intl.Collator();

/** The contacts whose accounts still exist, by name. */
export function useContacts(): Contact[] {
	return useRows(people)
		.flatMap(({ id, profile, isContact }) =>
			isContact && profile ? [{ ...profile, id, name: nameOf({ profile }) }] : [],
		)
		.sort((a, b) => ALPHABETICAL.compare(a.name, b.name));
}
