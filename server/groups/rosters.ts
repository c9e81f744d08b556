import type { RefusalBody } from "@alcove/protocol/errors";
import type { RosterMessage } from "@alcove/protocol/groups";
import type { SealedMessage } from "@alcove/protocol/messages";
import { absentFrom, afterDeparture, isAdmin, seatOf } from "@alcove/protocol/roster";
import { retireBlob } from "../blobs/retirement";
import { reachableAmong } from "../contacts/acceptance";
import type { Db } from "../db/tables";
import type { Transaction } from "../db/transaction";
import type { Services, Verdict } from "../feature";
import type { Commit } from "../mailbox/commit";
import { messageById } from "../messages/queries";
import { prepareSend } from "../messages/send";
import { Refusal } from "../refusal";
import { depart, unseat } from "./departures";
import {
	findGroup,
	foundGroup,
	markAsRoster,
	rosterById,
	type StoredGroup,
	saveSeats,
	updateGroup,
} from "./queries";

/** Says who, which a message to each of them would show too, but never why. */
class Unreachable extends Refusal {
	readonly userIds: string[];

	constructor(userIds: string[]) {
		super("cannot_deliver");
		this.userIds = userIds;
	}

	override get body(): RefusalBody {
		return { error: { ...super.body.error, userIds: this.userIds } };
	}
}

async function checkChange(
	db: Db,
	group: StoredGroup,
	authorId: string,
	{ epoch, envelopes, roster }: RosterMessage,
): Promise<void> {
	if (!seatOf(group.seats, authorId)) throw new Refusal("not_a_member");
	if (!isAdmin(group.seats, authorId)) throw new Refusal("not_an_admin");
	if (epoch < group.epoch) throw new Refusal("roster_outdated");
	if (!isAdmin(roster.seats, authorId)) {
		throw new Refusal("invalid_request", "roster.seats: Expected the author as an admin");
	}
	const addedIds = absentFrom(group.seats, roster.seats).map(({ id }) => id);
	const reachableIds = await reachableAmong(db, authorId, addedIds);
	const refusedIds = addedIds.filter((id) => !reachableIds.includes(id));
	if (refusedIds.length > 0) throw new Unreachable(refusedIds);
	const told = new Set([authorId, ...envelopes.map(({ recipientId }) => recipientId)]);
	if (!roster.seats.every(({ id }) => told.has(id))) {
		throw new Refusal("invalid_request", "envelopes: Expected one for each other member");
	}
}

/** Needs the mailboxes of the author and of every member, before or after. Gives the stamp. */
export async function storeRoster(
	services: Services,
	commit: Commit,
	authorId: string,
	message: RosterMessage,
	avatarKey: string | null | undefined,
): Promise<number> {
	const { transaction } = commit;
	const { db } = transaction;
	const { id: messageId, conversationId: groupId, roster } = message;
	async function send(): Promise<number> {
		const outcome = (await prepareSend(services, transaction, authorId, message))(commit);
		if (outcome instanceof Refusal) throw outcome;
		return outcome;
	}
	// A retry gets its first answer, and changes nothing.
	if (await transaction.lookUp(messageById, messageId)) return send();

	const group = (await findGroup(db, groupId)) ?? (await foundGroup(db, groupId, authorId));
	await checkChange(db, group, authorId, message);
	// Sent while both those who come and those who go are members, so that it reaches them all.
	await saveSeats(db, groupId, roster.seats);
	const stamp = await send();
	transaction.defer(markAsRoster, messageId);
	commit.append(authorId, { type: "roster_stored", groupId, messageId, stamp });

	const epoch = message.epoch + 1;
	const news = { type: "epoch_reached", groupId, epoch } as const;
	const addedIds = absentFrom(group.seats, roster.seats).map(({ id }) => id);
	const memberIds = roster.seats.map(({ id }) => id);
	for (const { id } of group.seats) commit.append(id, { ...news, newcomerIds: addedIds });
	for (const id of addedIds) commit.append(id, { ...news, newcomerIds: memberIds });

	for (const { id } of absentFrom(roster.seats, group.seats)) {
		await unseat(services, commit, groupId, id);
	}
	if (avatarKey !== undefined) await retireBlob(services, commit, group.avatarKey);
	await updateGroup(db, groupId, { epoch, avatar_key: avatarKey });
	return stamp;
}

/** An admin could otherwise keep a change from the members who haven't fetched it yet. */
export async function protectRosters(
	transaction: Transaction,
	_senderId: string,
	{ retracts }: SealedMessage,
): Promise<Verdict> {
	if (!retracts || !(await transaction.lookUp(rosterById, retracts))) return {};
	return { refusal: new Refusal("invalid_request", "retracts: A roster can't be deleted") };
}

/** Needs the mailboxes of the user and of every member. */
export async function passOnRequest(
	services: Services,
	commit: Commit,
	groupId: string,
	userId: string,
): Promise<void> {
	const group = await findGroup(commit.transaction.db, groupId);
	if (!group || !seatOf(group.seats, userId)) return depart(services, commit, groupId, userId);

	const newcomerIds = group.seats.map(({ id }) => id);
	commit.append(userId, { type: "epoch_reached", groupId, epoch: group.epoch, newcomerIds });
	// The only admin is answered by whoever would succeed them.
	for (const { id, role } of afterDeparture(group.seats, userId)) {
		if (role === "admin") commit.append(id, { type: "roster_wanted", groupId, userId });
	}
}
