import { account } from "../stores/account";
import type { Reader } from "../stores/engine/definitions";
import type { GroupChange } from "../stores/groups";
import { distinctNameOf } from "../stores/namesakes";

const MOST_NAMES = 3;

export const memberCount = (count: number): string => `${count} member${count === 1 ? "" : "s"}`;

/** "Ava", "Ava and Ben", "Ava, Ben and Cy", or "Ava, Ben and 5 others". */
export function listOfNames(names: string[], most = MOST_NAMES): string {
	const shown = most - 1;
	const parts =
		names.length > most ? [...names.slice(0, shown), `${names.length - shown} others`] : names;
	return [parts.slice(0, -1).join(", "), parts.at(-1)].filter(Boolean).join(" and ");
}

/** Names are looked up as the line is shown, so that a deleted account's is gone from it too. */
export function groupChangeWording(
	reader: Reader,
	actorId: string | null,
	change: GroupChange,
): string {
	function called(userId: string, self: string): string {
		return userId === reader.value(account).id ? self : distinctNameOf(reader, userId);
	}
	const who = actorId ? called(actorId, "You") : "An admin";
	const whom = "userIds" in change && listOfNames(change.userIds.map((id) => called(id, "you")));

	switch (change.kind) {
		case "created":
			return `${who} created the group “${change.name}”`;
		case "renamed":
			return `${who} renamed the group to “${change.name}”`;
		case "avatar_set":
			return `${who} changed the group’s photo`;
		case "avatar_removed":
			return `${who} removed the group’s photo`;
		case "invited":
			return `${who} added you. You can’t see messages from before you joined.`;
		case "added":
		case "removed":
			return `${who} ${change.kind} ${whom}`;
		case "promoted":
			return `${who} made ${whom} ${change.userIds.length > 1 ? "admins" : "an admin"}`;
		case "demoted":
			return `${who} took the admin role from ${whom}`;
		case "left":
			return `${who} left`;
		case "succeeded":
			return `${who} became the admin`;
		case "dropped":
			return "You are no longer in this group";
		case "recovered":
			return `${who} sent this group to your phone, without its earlier messages.`;
	}
}
