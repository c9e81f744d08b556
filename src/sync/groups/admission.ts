import { seatOf } from "@alcove/protocol/roster";
import type { Content } from "../../content";
import type { Identity } from "../../crypto/identity";
import { type Reader, shelf } from "../../stores/engine/definitions";
import type { Transaction } from "../../stores/engine/transaction";
import { type Group, groups, type Roster } from "../../stores/groups";
import type { MessageOrigin } from "../../stores/messages";
import { missedRosters } from "../../stores/missed-rosters";
import { hasLeft } from "../../stores/participants";
import { people } from "../../stores/people";
import type { SyncContext } from "../context";
import { adoptRoster } from "./adopt";

const MOST_WAITING = 500;

export interface OpenedMessage {
	origin: MessageOrigin;
	senderKey: string;
	content: Content | "unsupported" | "unreadable";
	/** It didn't open the first time, and may have a placeholder to replace. */
	isResent?: boolean;
}

const waitingForRoster = shelf<OpenedMessage>("waiting-for-roster");

/** Whether the author and the user are both in the group. */
export function isFromMember(reader: Reader, { conversationId, authorId }: MessageOrigin): boolean {
	const members = reader.get(groups, conversationId)?.members ?? [];
	return seatOf(members, authorId) !== undefined && !hasLeft(reader, conversationId);
}

function mayReplace(
	user: Identity,
	before: Group | undefined,
	{ origin, senderKey }: OpenedMessage,
	roster: Roster,
): boolean {
	if (before && (roster.epoch <= before.epoch || origin.stamp < before.stamp)) return false;
	const isMember = before && seatOf(before.members, user.id);
	if (!isMember && seatOf(roster.members, user.id)?.publicKey !== user.publicKey) return false;

	// A newcomer trusts the inviter. Someone whom only the server has put out is no newcomer, or
	// the server could put them out and then invite them to a roster of its own.
	const isNewcomer = !before || (!isMember && before.isReleased);
	const author = seatOf((isNewcomer ? roster : before).members, origin.authorId);
	return author?.publicKey === senderKey && (isNewcomer || author.role === "admin");
}

/** Words sealed under any key but the author's own are never shown under their name. */
function vouchedFor(reader: Reader, message: OpenedMessage): OpenedMessage[] {
	if (!isFromMember(reader, message.origin)) return [];
	const isAuthentic = reader.get(people, message.origin.authorId)?.publicKey === message.senderKey;
	return [isAuthentic ? message : { ...message, content: "unreadable" }];
}

/** Ends the wait for a missed roster, and returns the messages that were kept for it. */
export async function stopWaiting(tx: Transaction, groupId: string): Promise<OpenedMessage[]> {
	const length = tx.get(missedRosters, groupId)?.waiting ?? 0;
	const keys = Array.from({ length }, (_, index) => `${groupId}/${index}`);
	const messages = await tx.readMany(waitingForRoster, keys);
	for (const key of keys) tx.write(waitingForRoster, key, undefined);
	tx.put(missedRosters, groupId, undefined);
	return messages.filter((message) => message !== undefined);
}

/** Decides on a message to a group, and returns those that are to be shown or applied now. */
export async function admitToGroup(
	context: SyncContext,
	tx: Transaction,
	message: OpenedMessage,
): Promise<OpenedMessage[]> {
	const { origin, content } = message;
	const groupId = origin.conversationId;
	const missed = tx.get(missedRosters, groupId);

	if (typeof content === "object" && content.type === "roster") {
		if (!mayReplace(context.identity, tx.get(groups, groupId), message, content)) return [];
		await adoptRoster(context, tx, { ...origin, isCopy: missed && !message.isResent }, content);
		if (!missed || content.epoch < missed.epoch) return [];
		return (await stopWaiting(tx, groupId)).flatMap((waited) => vouchedFor(tx, waited));
	}

	if (missed && missed.waiting < MOST_WAITING && !isFromMember(tx, origin)) {
		tx.write(waitingForRoster, `${groupId}/${missed.waiting}`, message);
		tx.patch(missedRosters, groupId, { waiting: missed.waiting + 1 });
	}
	return vouchedFor(tx, message);
}
