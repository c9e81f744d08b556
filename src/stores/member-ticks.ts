import { seatOf } from "@alcove/protocol/roster";
import { account } from "./account";
import { chats, type DeliveryStatus, deliveryStatus, type Ticks } from "./chats";
import { savedTable } from "./engine/definitions";
import type { Transaction } from "./engine/transaction";
import type { Group } from "./groups";
import type { Message } from "./messages";

interface MemberTicks extends Ticks {
	/** The stamp from which this member and the user have both been in the group. */
	since: number;
}

type TicksByMember = Record<string, MemberTicks>;

/** How far each of a group's other members has got with the user's messages. */
export const memberTicks = savedTable<TicksByMember>("memberTicks");

/** A newcomer holds nothing up from before they joined, but doesn't stand in for a reader either. */
function reachedByAll(members: MemberTicks[], status: "delivered" | "read"): number {
	const furthest = Math.max(0, ...members.map((each) => each[status]));
	return Math.min(furthest, ...members.map((each) => Math.max(each.since, each[status])));
}

export function saveMemberTicks(tx: Transaction, groupId: string, byMember: TicksByMember): void {
	tx.put(memberTicks, groupId, byMember);
	const shown = tx.get(chats, groupId)?.ticks;
	if (!shown) return;
	const members = Object.values(byMember);
	const delivered = Math.max(shown.delivered, reachedByAll(members, "delivered"));
	const read = Math.max(shown.read, reachedByAll(members, "read"));
	const missed = members.flatMap((each) => each.missed ?? []);
	if (delivered > shown.delivered || read > shown.read || `${missed}` !== `${shown.missed ?? []}`) {
		tx.patch(chats, groupId, { ticks: { delivered, read, missed } });
	}
}

/** Starts waiting for those who have joined, and stops waiting for those who have gone. */
export function followMembers(tx: Transaction, { id, members, stamp }: Group): void {
	const userId = tx.value(account).id;
	const others = seatOf(members, userId) ? members.filter((member) => member.id !== userId) : [];
	const before = tx.get(memberTicks, id);
	const newcomer = { since: stamp, delivered: 0, read: 0 };
	const entries = others.map((member) => [member.id, before?.[member.id] ?? newcomer]);
	saveMemberTicks(tx, id, Object.fromEntries(entries));
}

/** A message's recipients who are still in the group: all, or those with whom it has this status. */
export function recipientsAt(
	byMember: TicksByMember,
	message: Message,
	status?: DeliveryStatus,
): string[] {
	return Object.entries(byMember)
		.filter(
			([userId, { since }]) => since < message.stamp && message.onlyFor?.includes(userId) !== false,
		)
		.filter(([, ticks]) => !status || deliveryStatus(message, ticks) === status)
		.map(([userId]) => userId);
}
