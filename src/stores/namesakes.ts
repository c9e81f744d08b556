import { formatSecureId } from "@alcove/protocol/secure-id";
import { lookalikesAmong } from "../text/names";
import { account } from "./account";
import { liveValue, type Reader } from "./engine/definitions";
import type { Tables } from "./engine/tables";
import { nameOf, people } from "./people";

/** The names that two people share, the user among them. */
export const sharedNames = liveValue<string[]>("sharedNames", []);

/** Keeps `sharedNames` true, so that drawing a name never looks through everyone. */
export function trackSharedNames(store: Tables): void {
	let isDue = false;
	function recount(): void {
		isDue = false;
		const names = [store.value(account).displayName ?? "", ...store.all(people).map(nameOf)];
		store.set(sharedNames, [...lookalikesAmong(names)]);
	}
	function recountOnce(): void {
		if (!isDue) queueMicrotask(recount);
		isDue = true;
	}
	store.watch(people, recountOnce);
	store.watchValue(account, recountOnce);
	recount();
}

/** A name as a group shows it: with the Secure ID, if it could be taken for someone else's. */
export function distinctNameOf(reader: Reader, userId: string): string {
	const person = reader.get(people, userId);
	const name = nameOf(person);
	if (!person?.profile || !reader.value(sharedNames).includes(name)) return name;
	return `${name} (${formatSecureId(person.profile.secureId)})`;
}
