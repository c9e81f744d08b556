import { absentFrom, isAdmin, seatOf } from "@alcove/protocol/roster";
import type { GroupChange, GroupMember, Roster } from "../../stores/groups";

type ChangeOfMembers = Extract<GroupChange, { userIds: string[] }>;

function about(kind: ChangeOfMembers["kind"], members: GroupMember[]): GroupChange[] {
	return members.length > 0 ? [{ kind, userIds: members.map(({ id }) => id) }] : [];
}

/** Worked out on each device, and never taken from the admin, so that no change can go untold. */
function changesBetween(before: Roster, after: Roster): GroupChange[] {
	const promoted = after.members.filter(
		({ id, role }) => role === "admin" && !isAdmin(before.members, id),
	);
	const demoted = after.members.filter(
		({ id, role }) => role === "member" && isAdmin(before.members, id),
	);
	const changes = [
		...about("added", absentFrom(before.members, after.members)),
		...about("removed", absentFrom(after.members, before.members)),
		...about("promoted", promoted),
		...about("demoted", demoted),
	];
	if (before.name !== after.name) changes.push({ kind: "renamed", name: after.name });
	if (before.avatar?.digest !== after.avatar?.digest) {
		changes.push({ kind: after.avatar ? "avatar_set" : "avatar_removed" });
	}
	return changes;
}

/** What a roster means to this user, who may not have been in the one before. */
export function changesFor(
	userId: string,
	before: Roster | undefined,
	after: Roster,
): GroupChange[] {
	if (before && seatOf(before.members, userId)) return changesBetween(before, after);
	return [after.epoch === 1 ? { kind: "created", name: after.name } : { kind: "invited" }];
}
