import { buffer } from "node:stream/consumers";
import { seatOf } from "@alcove/protocol/roster";
import type { Services } from "../feature";
import type { Commit } from "../mailbox/commit";
import { Refusal } from "../refusal";
import { findGroup, type StoredGroup } from "./queries";

export async function readGroupAvatar(
	{ database, blobs }: Services,
	groupId: string,
	userId: string,
): Promise<string> {
	const group = await findGroup(database.db, groupId);
	if (!group || !seatOf(group.seats, userId)) throw new Refusal("not_a_member");
	const content = group.avatarKey && (await blobs.get(group.avatarKey));
	if (!content) throw new Refusal("not_found");
	return (await buffer(content)).toString("base64");
}

/** Deletes the group's present avatar once the commit is through. */
export function retireGroupAvatar(
	{ blobs }: Services,
	commit: Commit,
	{ avatarKey }: StoredGroup,
): void {
	if (avatarKey) commit.afterwards(() => blobs.delete(avatarKey));
}

/** For an upload whose change was refused, or had been stored before. */
export async function discardUnlessInUse(
	{ database, blobs }: Services,
	groupId: string,
	key: string,
): Promise<void> {
	if ((await findGroup(database.db, groupId))?.avatarKey !== key) await blobs.delete(key);
}
