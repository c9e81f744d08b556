import { buffer } from "node:stream/consumers";
import { seatOf } from "@alcove/protocol/roster";
import type { Services } from "../feature";
import { Refusal } from "../refusal";
import { findGroup } from "./queries";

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

/** For an upload whose change was refused, or had been stored before. */
export async function discardUnlessInUse(
	{ database, blobs }: Services,
	groupId: string,
	key: string,
): Promise<void> {
	if ((await findGroup(database.db, groupId))?.avatarKey !== key) await blobs.delete(key);
}
