import type { Seat } from "@alcove/protocol/roster";
import type { Bulk } from "../db/bulk";
import type { Db } from "../db/tables";
import { messageWithId } from "../mailbox/queries";
import { Refusal } from "../refusal";

export interface StoredGroup {
	id: string;
	epoch: number;
	avatarKey: string | null;
	seats: Seat[];
}

function seatsIn(db: Db, groupId: string): Promise<Seat[]> {
	return db
		.selectFrom("memberships")
		.select(["user_id as id", "role"])
		.where("conversation_id", "=", groupId)
		.orderBy("seat")
		.execute();
}

/** Whose mailboxes a change locks: those of the people named, and of every member. */
export async function withMembers(db: Db, groupId: string, userIds: string[]): Promise<string[]> {
	return [...userIds, ...(await seatsIn(db, groupId)).map(({ id }) => id)];
}

export async function findGroup(db: Db, groupId: string): Promise<StoredGroup | undefined> {
	const group = await db
		.selectFrom("conversations")
		.select(["id", "epoch", "avatar_key as avatarKey"])
		.where("id", "=", groupId)
		.executeTakeFirst();
	return group && { ...group, seats: await seatsIn(db, groupId) };
}

export async function groupIdsOf(db: Db, userId: string): Promise<string[]> {
	const rows = await db
		.selectFrom("memberships")
		.innerJoin("conversations", "conversations.id", "conversation_id")
		.select("id")
		.where("user_id", "=", userId)
		.where("type", "=", "group")
		.execute();
	return rows.map(({ id }) => id);
}

/** A group whose founder is its only member, until its first roster is stored. */
export async function foundGroup(db: Db, id: string, founderId: string): Promise<StoredGroup> {
	await db
		.insertInto("conversations")
		.values({ id, type: "group", created_by: founderId, has_messages: true })
		.onConflict((conflict) => conflict.doNothing())
		.returning("id")
		.executeTakeFirstOrThrow(() => new Refusal("conflict"));
	return { id, epoch: 0, avatarKey: null, seats: [{ id: founderId, role: "admin" }] };
}

export async function updateGroup(
	db: Db,
	groupId: string,
	change: { epoch: number; avatar_key?: string | null },
): Promise<void> {
	await db.updateTable("conversations").set(change).where("id", "=", groupId).execute();
}

export async function deleteGroup(db: Db, groupId: string): Promise<void> {
	await db.deleteFrom("conversations").where("id", "=", groupId).execute();
}

/** Adds those who are new, and gives everyone their role and their place in the order. */
export async function saveSeats(db: Db, groupId: string, seats: Seat[]): Promise<void> {
	await db
		.insertInto("memberships")
		.values(
			seats.map(({ id, role }, seat) => ({ conversation_id: groupId, user_id: id, role, seat })),
		)
		.onConflict((conflict) =>
			conflict.columns(["conversation_id", "user_id"]).doUpdateSet(({ ref }) => ({
				role: ref("excluded.role"),
				seat: ref("excluded.seat"),
			})),
		)
		.execute();
}

export async function deleteSeat(db: Db, groupId: string, userId: string): Promise<void> {
	await db
		.deleteFrom("memberships")
		.where("conversation_id", "=", groupId)
		.where("user_id", "=", userId)
		.execute();
}

export const markAsRoster: Bulk<[messageId: string]> = {
	name: "mark_as_roster",
	text: "update messages set is_roster = true where id = any($1::uuid[])",
};

export const rosterById: Bulk<[messageId: string], object> = {
	name: "roster_by_id",
	text: `
		select call from unnest($1::uuid[]) with ordinality as asked (id, call)
		cross join ${messageWithId("asked.id")}
		where is_roster`,
};
