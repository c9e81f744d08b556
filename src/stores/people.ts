import type { Peer } from "../crypto/identity";
import { savedTable } from "./engine/definitions";

/** Anyone this device knows of: a contact, a stranger who wrote, someone blocked. */
export interface Person {
	id: string;
	/** Null once the account is deleted. */
	profile: {
		secureId: string;
		displayName: string;
		avatarKey: string | null;
		/** The user's own name for them, which never leaves this device. */
		nickname?: string;
	} | null;
	/** Pinned on first sight. */
	publicKey: string;
	/** A different key seen since. Nothing is sent to this person until the user accepts it. */
	changedKey: string | null;
	/** The user has compared the pinned key with its owner. */
	isVerified?: boolean;
	isContact: boolean;
	isBlocked: boolean;
}

export const people = savedTable<Person>("people");

export function nameOf(person: Pick<Person, "profile"> | undefined): string {
	return person?.profile?.nickname ?? person?.profile?.displayName ?? "Deleted account";
}

export function latestKeyOf(person: Person): string {
	return person.changedKey ?? person.publicKey;
}

export function strangerWith({ id, publicKey }: Peer): Person {
	return { id, publicKey, profile: null, changedKey: null, isContact: false, isBlocked: false };
}
