import type { Peer } from "../crypto/identity";
import { computeSafetyNumber } from "../crypto/safety-number";
import { refuseInput } from "../errors";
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

/** Pins the key that the user compared, which also ends a hold. Refuses if it has changed since. */
export function markVerified({ store }: ActionContext, { id, publicKey }: Peer): Promise<void> {
	return store.transact((tx) => {
		const person = tx.get(people, id);
		if (!person || latestKeyOf(person) !== publicKey) {
			refuseInput("The safety number has just changed. Compare it again.");
		}
		tx.patch(people, id, { publicKey, changedKey: null, isVerified: true });
	});
}

export function clearVerified({ store }: ActionContext, userId: string): Promise<void> {
	return store.transact((tx) => tx.patch(people, userId, { isVerified: false }));
}
