import { seatOf } from "@alcove/protocol/roster";
import type { Content } from "../../content";
import type { RosterContent } from "../../content/roster";
import type { Identity } from "../../crypto/identity";
import { type Reader, shelf } from "../../stores/engine/definitions";
import type { Transaction } from "../../stores/engine/transaction";
import { groups, type Roster, withTrustedKey } from "../../stores/groups";
import type { MessageOrigin } from "../../stores/messages";
import { expectEpoch, missedRosters } from "../../stores/missed-rosters";
import { hasLeft } from "../../stores/participants";
import { people } from "../../stores/people";
import type { SyncContext } from "../context";
import type { OpenedMessage } from "../sealing/open";
import { adoptRoster } from "./adopt";

const MOST_WAITING = 500;

const waitingForRoster = shelf<OpenedMessage>("waiting-for-roster");

/** Whether the author and the user are both in the group. */
export function isFromMember(reader: Reader, { conversationId, authorId }: MessageOrigin): boolean {
	const members = reader.get(groups, conversationId)?.members ?? [];
	return seatOf(members, authorId) !== undefined && !hasLeft(reader, conversationId);
}

function mayReplace(
	user: Identity,
	reader: Reader,
	{ origin, senderKey }: OpenedMessage,
	roster: Roster,
): boolean {
	const before = reader.get(groups, origin.conversationId);
	if (before && (roster.epoch <= before.epoch || origin.stamp < before.stamp)) return false;
	const isMember = before && seatOf(before.members, user.id);
	if (!isMember && seatOf(roster.members, user.id)?.publicKey !== user.publicKey) return false;

	// A newcomer trusts the inviter. Someone whom only the server has put out is no newcomer, or
	// the server could put them out and then invite them to a roster of its own.
	if (!before || (!isMember && before.isReleased)) {
		return seatOf(roster.members, origin.authorId)?.publicKey === senderKey;
	}
	const author = seatOf(before.members, origin.authorId);
	return author?.role === "admin" && withTrustedKey(user, reader, author).publicKey === senderKey;
}

/** Its author may be someone whom that roster added. */
function keepForMissedRoster(tx: Transaction, message: OpenedMessage): void {
	const missed = tx.get(missedRosters, message.origin.conversationId);
	if (!missed || missed.waiting >= MOST_WAITING) return;
	tx.write(waitingForRoster, `${missed.groupId}/${missed.waiting}`, message);
	tx.patch(missedRosters, missed.groupId, { waiting: missed.waiting + 1 });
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

async function admitRoster(
	context: SyncContext,
	tx: Transaction,
	message: OpenedMessage,
	roster: RosterContent,
): Promise<OpenedMessage[]> {
	const groupId = message.origin.conversationId;
	const missed = tx.get(missedRosters, groupId);
	const isJoining = !tx.get(groups, groupId) || hasLeft(tx, groupId);
	await adoptRoster(context, tx, { ...message.origin, isLate: missed !== undefined }, roster);

	const content: Content = isJoining ? { type: "timer", seconds: roster.timer } : roster;
	const due: OpenedMessage[] = [{ ...message, content }];
	const waited = await stopWaiting(tx, groupId);
	// If more rosters are missing, whatever this one doesn't vouch for goes back to waiting.
	if (missed) expectEpoch(tx, groupId, missed.epoch);
	for (const each of waited) due.push(...(await admitToGroup(context, tx, each)));
	return due;
}

/** Decides on a message to a group, and returns those that are to be shown or applied now. */
export async function admitToGroup(
	context: SyncContext,
	tx: Transaction,
	message: OpenedMessage,
): Promise<OpenedMessage[]> {
	const { origin, content, senderKey } = message;
	if (typeof content === "object" && content.type === "roster") {
		const counts = mayReplace(context.identity, tx, message, content);
		// One that doesn't count changes nothing, but may end the wait for a resend.
		return counts ? admitRoster(context, tx, message, content) : [message];
	}
	if (!isFromMember(tx, origin)) {
		keepForMissedRoster(tx, message);
		return [];
	}
	// Words sealed under any key but the author's own are never shown under their name.
	const isAuthentic = tx.get(people, origin.authorId)?.publicKey === senderKey;
	return [isAuthentic ? message : { ...message, content: "unreadable" }];
}
