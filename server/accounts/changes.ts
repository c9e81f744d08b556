import type { News } from "@alcove/protocol/mailbox";
import type { Db } from "../db/tables";
import type { Commit } from "../mailbox/commit";
import type { PostOffice } from "../mailbox/post-office";
import { Refusal } from "../refusal";

type AccountNews = Extract<News, { type: "profile_changed" | "account_deleted" }>;

/** A chat counts from its first message, so nobody learns that they were only looked up. */
async function userAndAcquaintances(db: Db, userId: string): Promise<string[]> {
	const rows = await db
		.selectFrom("memberships as own")
		.innerJoin("conversations", "conversations.id", "own.conversation_id")
		.innerJoin("memberships as other", "other.conversation_id", "own.conversation_id")
		.select("other.user_id as id")
		.where("own.user_id", "=", userId)
		.where("has_messages", "=", true)
		.unionAll(db.selectFrom("contacts").select("owner_id as id").where("contact_id", "=", userId))
		.execute();
	return [...new Set([userId, ...rows.map((row) => row.id)])];
}

/** Changes an account and, in the same commit, tells the people who know it. */
export function changeAccount<Result>(
	mail: PostOffice,
	news: AccountNews,
	change: (commit: Commit) => Promise<Result>,
): Promise<Result> {
	return mail.transact(
		(db) => userAndAcquaintances(db, news.userId),
		async (commit, userIds) => {
			await commit.transaction.db
				.selectFrom("users")
				.select("id")
				.where("id", "=", news.userId)
				.forUpdate()
				.executeTakeFirstOrThrow(() => new Refusal("unauthorized"));
			for (const userId of userIds) if (userId !== news.userId) commit.append(userId, news);
			return change(commit);
		},
	);
}
