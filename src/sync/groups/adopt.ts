import { stampToTime } from "@alcove/protocol/fields";
import type { Departure } from "@alcove/protocol/groups";
import { afterDeparture, heirOf, seatOf } from "@alcove/protocol/roster";
import { forgetAvatar } from "../../stores/avatars";
import { resurface } from "../../stores/chat-marks";
import { ensureChat } from "../../stores/chats";
import type { Transaction } from "../../stores/engine/transaction";
import {
	avatarKeyOf,
	type Group,
	type GroupChange,
	groups,
	type Roster,
} from "../../stores/groups";
import { addMessage } from "../../stores/history";
import { followMembers, memberTicks } from "../../stores/member-ticks";
import type { MessageOrigin } from "../../stores/messages";
import { hasLeft } from "../../stores/participants";
import { proposals, settleProposal } from "../../stores/proposals";
import type { SyncContext } from "../context";
import { witnessKey } from "../directory";
import { eraseCopiesIn } from "../resends/copies";
import { changesFor } from "./changes";

async function saveGroup(tx: Transaction, group: Group): Promise<void> {
	const before = tx.get(groups, group.id);
	if (before && avatarKeyOf(before) !== avatarKeyOf(group)) forgetAvatar(tx, avatarKeyOf(before));
	ensureChat(tx, { id: group.id, peerId: null }, stampToTime(group.stamp));
	tx.put(groups, group.id, group);
	followMembers(tx, group);
	for (const { id, conversationId, roster } of tx.all(proposals)) {
		const isOvertaken = conversationId === group.id && roster.epoch <= group.epoch;
		if (isOvertaken) settleProposal(tx, id, "overtaken");
	}
	// A former member can't resend, and gets none of the receipts that would erase their copies.
	if (hasLeft(tx, group.id)) await eraseCopiesIn(tx, group.id);
}

/** For a group that the user has left, when they delete its chat. */
export function forgetGroup(tx: Transaction, groupId: string): void {
	const group = tx.get(groups, groupId);
	forgetAvatar(tx, group && avatarKeyOf(group));
	tx.put(groups, groupId, undefined);
	tx.put(memberTicks, groupId, undefined);
}

function announce(
	{ newId }: SyncContext,
	tx: Transaction,
	{ id, stamp }: Group,
	actorId: string | null,
	change: GroupChange,
): Promise<void> {
	return addMessage(tx, {
		id: newId(),
		conversationId: id,
		authorId: actorId ?? id,
		stamp,
		time: stampToTime(stamp),
		body: { type: "notice", event: "group_changed", actorId, change },
	});
}

interface RosterOrigin extends Pick<MessageOrigin, "conversationId" | "authorId" | "stamp"> {
	/** It makes up for missed rosters, whose changes may not have been its author's. */
	isLate?: boolean;
}

/** Makes a roster the group's own, and says in the chat what it changed. */
export async function adoptRoster(
	context: SyncContext,
	tx: Transaction,
	{ conversationId: id, authorId, stamp, isLate }: RosterOrigin,
	{ epoch, name, avatar, members }: Roster,
): Promise<void> {
	const userId = context.identity.id;
	const before = tx.get(groups, id);
	const group = { id, epoch, name, avatar, members, stamp, isReleased: !seatOf(members, userId) };
	await saveGroup(tx, group);
	if (!seatOf(before?.members ?? [], userId)) resurface(tx, id, stampToTime(stamp));

	const changes: GroupChange[] =
		isLate && !before ? [{ kind: "recovered" }] : changesFor(userId, before, group);
	const actorId = isLate && before ? null : authorId;
	for (const change of changes) await announce(context, tx, group, actorId, change);

	for (const member of members) {
		const isNewKey = seatOf(before?.members ?? [], member.id)?.publicKey !== member.publicKey;
		if (isNewKey && member.id !== userId) await witnessKey(context, tx, member);
	}
}

/** Needs no proof: it can only make the circle of readers smaller. */
export async function adoptDeparture(
	context: SyncContext,
	tx: Transaction,
	{ groupId, userId, epoch, stamp }: Departure,
): Promise<void> {
	const before = tx.get(groups, groupId);
	if (!before || stamp <= before.stamp || !seatOf(before.members, userId)) return;
	const members = afterDeparture(before.members, userId);
	// Across a missed roster the epoch stays, so that nothing is sent to an outdated list.
	const group = {
		...before,
		members,
		stamp,
		epoch: epoch === before.epoch + 1 ? epoch : before.epoch,
	};
	await saveGroup(tx, group);

	const isUser = userId === context.identity.id;
	const kind = isUser && !before.isReleased ? "dropped" : "left";
	await announce(context, tx, group, userId, { kind });
	const heir = heirOf(before.members, userId);
	if (heir && !isUser) await announce(context, tx, group, heir.id, { kind: "succeeded" });
}
