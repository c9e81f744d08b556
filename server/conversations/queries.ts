import { directConversationId } from "@alcove/protocol/conversations";
import { holdUser } from "../accounts/users";
import type { Bulk } from "../db/bulk";
import type { Db } from "../db/tables";
import { Refusal } from "../refusal";

export async function openDirect(db: Db, userId: string, otherId: string): Promise<string> {
	if (!(await holdUser(db, otherId))) throw new Refusal("cannot_deliver");
	const id = directConversationId(userId, otherId);
	const created = await db
		.insertInto("conversations")
		.values({ id, type: "direct", created_by: userId })
		.onConflict((conflict) => conflict.doNothing())
		.returning("id")
		.executeTakeFirst();
	if (created) {
		const members = [userId, otherId].map((member) => ({ conversation_id: id, user_id: member }));
		await db.insertInto("memberships").values(members).execute();
	}
	return id;
}

export const epochOf: Bulk<[conversationId: string], { epoch: number }> = {
	name: "epoch_of",
	text: `
		select call, epoch from unnest($1::uuid[]) with ordinality as asked (id, call)
		join conversations using (id)`,
};

export const noteFirstMessage: Bulk<[conversationId: string]> = {
	name: "note_first_message",
	text: "update conversations set has_messages = true where id = any($1::uuid[])",
};

export async function deleteWhereLastMember(db: Db, userId: string): Promise<void> {
	const alone = db
		.selectFrom("memberships as own")
		.innerJoin("memberships as anyone", "anyone.conversation_id", "own.conversation_id")
		.select("own.conversation_id")
		.where("own.user_id", "=", userId)
		.groupBy("own.conversation_id")
		.having(db.fn.countAll(), "=", 1);
	await db.deleteFrom("conversations").where("id", "in", alone).execute();
}
