import { type Person, people } from "@/src/stores/people";
import { useRows } from "./useRows";

export type Contact = Pick<Person, "id"> & NonNullable<Person["profile"]>;

const ALPHABETICAL = new Intl.Collator();

/** The contacts whose accounts still exist, by name. */
export function useContacts(): Contact[] {
	return useRows(people)
		.flatMap(({ id, profile, isContact }) => (isContact && profile ? [{ id, ...profile }] : []))
		.sort((a, b) => ALPHABETICAL.compare(a.displayName, b.displayName));
}
