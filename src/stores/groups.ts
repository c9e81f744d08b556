import type { Seat } from "@alcove/protocol/roster";
import type { FileSecret } from "../crypto/file";
import type { Peer } from "../crypto/identity";
import { liveValue, type Reader, savedTable } from "./engine/definitions";
import { people } from "./people";

export interface GroupMember extends Seat {
	publicKey: string;
}

/** All that a group's members agree on. */
export interface Roster {
	epoch: number;
	name: string;
	avatar: FileSecret | null;
	members: GroupMember[];
}

/** A group as this device last saw it. A user who is no longer in it is missing from `members`. */
export interface Group extends Roster {
	id: string;
	/** The stamp of its latest change. */
	stamp: number;
	/** The user asked to leave, or an admin removed them. The server's word alone never sets it. */
	isReleased: boolean;
}

/** Under the ids of their chats, but apart from them, so that a new message rewrites no roster. */
export const groups = savedTable<Group>("groups");

/** The key that a roster lists for someone stands until the user has accepted another. */
export function withTrustedKey(user: Peer, reader: Reader, member: GroupMember): GroupMember {
	if (member.id === user.id) return { ...member, publicKey: user.publicKey };
	const person = reader.get(people, member.id);
	return person && !person.changedKey ? { ...member, publicKey: person.publicKey } : member;
}

/** One line of a group's history. */
export type GroupChange =
	| { kind: "created" | "renamed"; name: string }
	| { kind: "added" | "removed" | "promoted" | "demoted"; userIds: string[] }
	| { kind: "invited" | "avatar_set" | "avatar_removed" }
	| { kind: "left" | "succeeded" | "dropped" | "recovered" };

/** Names the group too, so that no roster can put a picture under someone else's key. */
export function avatarKeyOf({ id, avatar }: Group): string | null {
	return avatar && `${id}/${avatar.digest}`;
}

/** Outlasts the New group screen, so that going back to add a contact loses nothing. */
export const newGroupDraft = liveValue<{ name: string; memberIds: string[] }>("newGroupDraft", {
	name: "",
	memberIds: [],
});
