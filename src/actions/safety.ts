import { computeSafetyNumber } from "../crypto/safety-number";
import { account } from "../stores/account";
import { latestKeyOf, type Person, people } from "../stores/people";
import type { ActionContext } from "./context";

/** For the newest key seen, so that a changed one can be compared before it is accepted. */
export function safetyNumberWith(
	{ sodium, store, identity }: ActionContext,
	person: Person,
): string[] | null {
	if (!person.profile) return null;
	return computeSafetyNumber(
		sodium,
		{ secureId: store.value(account).secureId, publicKey: identity.publicKey },
		{ secureId: person.profile.secureId, publicKey: latestKeyOf(person) },
	);
}

/** Pins the changed key that the user was shown, which releases what was held. */
export function acceptChangedKey(
	{ store }: ActionContext,
	{ id, changedKey }: Person,
): Promise<void> {
	return store.transact((tx) => {
		if (!changedKey || tx.get(people, id)?.changedKey !== changedKey) return;
		tx.patch(people, id, { publicKey: changedKey, changedKey: null });
	});
}
