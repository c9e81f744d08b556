import { afterDeparture, seatOf } from "@alcove/protocol/roster";
import { retireBlob } from "../blobs/retirement";
import type { Services } from "../feature";
import type { Commit } from "../mailbox/commit";
import { deleteGroup, deleteSeat, findGroup, saveSeats, updateGroup } from "./queries";

export async function unseat(
	services: Services,
	commit: Commit,
	groupId: string,
	userId: string,
): Promise<void> {
	await deleteSeat(commit.transaction.db, groupId, userId);
	for (const feature of services.features) {
		await feature.leaveGroup?.(services, commit, groupId, userId);
	}
}

/** Needs the mailboxes of the user and of every member. */
export async function depart(
	services: Services,
	commit: Commit,
	groupId: string,
	userId: string,
): Promise<void> {
	const { db } = commit.transaction;
	const group = await findGroup(db, groupId);
	const news = { type: "member_left", groupId, userId, stamp: commit.nextStamp() } as const;
	if (!group || !seatOf(group.seats, userId)) {
		commit.append(userId, { ...news, epoch: 0 });
		return;
	}

	const epoch = group.epoch + 1;
	for (const { id } of group.seats) commit.append(id, { ...news, epoch });
	await unseat(services, commit, groupId, userId);
	const staying = afterDeparture(group.seats, userId);
	if (staying.length === 0) {
		await retireBlob(services, commit, group.avatarKey);
		for (const feature of services.features) await feature.eraseGroup?.(services, commit, groupId);
		return deleteGroup(db, groupId);
	}
	await saveSeats(db, groupId, staying);
	await updateGroup(db, groupId, { epoch });
}
