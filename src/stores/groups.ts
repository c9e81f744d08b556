import type { Seat } from "@alcove/protocol/roster";
import { savedTable } from "./engine/definitions";

export interface GroupMember extends Seat {
	publicKey: string;
}

/** A group as this device last saw it. Someone who is no longer in it is missing from `members`. */
export interface Group {
	id: string;
	name: string;
	avatar: { id: string } | null;
	members: GroupMember[];
}

/** Under the ids of their chats, but apart from them, so that a new message rewrites no roster. */
export const groups = savedTable<Group>("groups");
