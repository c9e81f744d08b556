import type { CryptoContext } from "./box";
import type { Peer } from "./identity";
import { MAX_CHAIN_LENGTH } from "./ratchet";
import { identitiesOf, type Session } from "./session";

// The sessions with one person, as in Sesame: the one used last comes first, so two people who
// started at once settle on one as soon as either answers the other.

export const MAX_SESSIONS = 5;

/** A fresh handshake each week brings a fresh ML-KEM secret, which the ratchet alone doesn't. */
export const SESSION_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

// The peer's week can begin as late as this side's ends, and a third is for sends that were held up.
const RECEIVING_LIFETIME_MS = 3 * SESSION_LIFETIME_MS;

export function sessionToSendOn(
	context: CryptoContext,
	peer: Peer,
	sessions: Session[],
	now: number,
): Session | undefined {
	return sessions.find(
		({ identities, isRetired, startedAt, ratchet }) =>
			identities === identitiesOf(context, peer) &&
			!isRetired &&
			// Either way, so that a start dated in the future doesn't make a session last for ever.
			Math.abs(now - startedAt) < SESSION_LIFETIME_MS &&
			(ratchet.sending?.length ?? 0) < MAX_CHAIN_LENGTH,
	);
}

export function withSessionFirst(sessions: Session[], session: Session): Session[] {
	return [session, ...sessions.filter(({ id }) => id !== session.id)].slice(0, MAX_SESSIONS);
}

/** Goes by when the peer's latest message was sent, so that a backlog never outlives its sessions. */
export function withoutLapsed(sessions: Session[], sentAt: number): Session[] {
	return sessions.filter(({ startedAt }) => sentAt - startedAt < RECEIVING_LIFETIME_MS);
}
