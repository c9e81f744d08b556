import { sql } from "kysely";
import type { Bulk } from "../db/bulk";
import type { Db } from "../db/tables";
import { SEAT_LEASE_MS } from "./rules";
import type { Call, CallRow, Party } from "./tables";

const NEW_LEASE = sql<Date>`now() + ${SEAT_LEASE_MS} * interval '1 millisecond'`;

export async function membersOf(db: Db, conversationId: string): Promise<string[]> {
	const rows = await db
		.selectFrom("memberships")
		.select("user_id")
		.where("conversation_id", "=", conversationId)
		.execute();
	return rows.map((row) => row.user_id);
}

export async function conversationOf(db: Db, callId: string): Promise<string | undefined> {
	const call = await db
		.selectFrom("calls")
		.select("conversation_id")
		.where("id", "=", callId)
		.executeTakeFirst();
	return call?.conversation_id;
}

/** One statement, so that a call and its parties are from the same moment even without locks. */
export async function callUnderWayIn(db: Db, conversationId: string): Promise<Call | undefined> {
	const rows = await db
		.selectFrom("calls")
		.innerJoin("call_parties", "call_id", "id")
		.select(["id", "kind", "started_by", "state", "started_at", "stamp", "last_seat"])
		.selectAll("call_parties")
		.where("conversation_id", "=", conversationId)
		.where("ended_at", "is", null)
		.execute();

	let call: Call | undefined;
	for (const { id, kind, started_by, state, started_at, stamp, last_seat, ...party } of rows) {
		const heading = { id, kind, started_by, state, started_at, stamp, last_seat };
		call ??= { ...heading, conversation_id: conversationId, ended_at: null, parties: [] };
		call.parties.push(party);
	}
	return call;
}

export const conversationsWithCalls: Bulk<[userId: string], { ids: string[]; now: string }> = {
	name: "conversations_with_calls",
	text: `
		select call, json_agg(conversation_id) as ids, now()
		from unnest($1::uuid[]) with ordinality as asked (user_id, call)
		join memberships using (user_id)
		join calls using (conversation_id)
		where ended_at is null
		group by call`,
};

/** Has a row only for someone who is in that call now. */
export const seatIn: Bulk<[callId: string, userId: string], { seat: number }> = {
	name: "seat_in_call",
	text: `
		select call, seat
		from unnest($1::uuid[], $2::uuid[]) with ordinality as asked (call_id, user_id, call)
		join call_parties using (call_id, user_id)
		where status = 'joined'`,
};

/** Those of `userIds` who are in some other call. */
export async function busyAmong(db: Db, userIds: string[], callId: string): Promise<string[]> {
	const rows = await db
		.selectFrom("call_parties")
		.select("user_id")
		.where("user_id", "=", sql<string>`any(${userIds})`)
		.where("status", "=", "joined")
		.where("call_id", "<>", callId)
		.execute();
	return rows.map((row) => row.user_id);
}

export async function insertCall(db: Db, call: CallRow): Promise<boolean> {
	const inserted = await db
		.insertInto("calls")
		.values(call)
		.onConflict((conflict) => conflict.doNothing())
		.returning("id")
		.executeTakeFirst();
	return inserted !== undefined;
}

export async function saveCall(db: Db, call: Call, changed: Party[]): Promise<void> {
	const { id, state, ended_at, stamp, last_seat } = call;
	await db
		.updateTable("calls")
		.set({ state, ended_at, stamp, last_seat })
		.where("id", "=", id)
		.execute();
	if (ended_at) {
		await db.deleteFrom("call_parties").where("call_id", "=", id).execute();
		return;
	}
	await db
		.insertInto("call_parties")
		.values(changed)
		.onConflict((conflict) =>
			conflict.columns(["call_id", "user_id"]).doUpdateSet(({ ref }) => ({
				status: ref("excluded.status"),
				due_at: ref("excluded.due_at"),
				seat: ref("excluded.seat"),
				has_camera: ref("excluded.has_camera"),
				talking_since: ref("excluded.talking_since"),
				duration_ms: ref("excluded.duration_ms"),
				outcome: ref("excluded.outcome"),
			})),
		)
		.execute();
}

/** Renews one participant's lease, or with nobody named, everyone's. Says whether there was any. */
export async function renewLeases(
	db: Db,
	whose: Partial<Pick<Party, "call_id" | "user_id">> = {},
): Promise<boolean> {
	const { numUpdatedRows } = await db
		.updateTable("call_parties")
		.set({ due_at: NEW_LEASE })
		.where((where) => where.and({ ...whose, status: "joined" }))
		.executeTakeFirstOrThrow();
	return numUpdatedRows > 0;
}

export async function overdueCallIds(db: Db): Promise<string[]> {
	const rows = await db
		.selectFrom("call_parties")
		.select("call_id")
		.where("due_at", "<=", sql<Date>`now()`)
		.execute();
	return [...new Set(rows.map((row) => row.call_id))];
}

/** The history is on the devices. A row stays a little while so that its id can't be used again. */
export async function eraseEndedCalls(db: Db): Promise<void> {
	await db
		.deleteFrom("calls")
		.where("ended_at", "<", sql<Date>`now() - interval '1 hour'`)
		.execute();
}

/** Spares a group call that goes on without them. */
export async function eraseCallsStartedBy(db: Db, userId: string): Promise<void> {
	await db
		.deleteFrom("calls")
		.where("started_by", "=", userId)
		.where("ended_at", "is not", null)
		.execute();
}
