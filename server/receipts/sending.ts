import type { Receipt } from "@alcove/protocol/messages";
import type { Commit } from "../mailbox/commit";

/** Members of a group who reach the same message in one commit share one entry. */
export function sendReceipt(
	commit: Commit,
	userId: string,
	authorId: string,
	{ status, conversationId, upTo }: Pick<Receipt, "status" | "conversationId" | "upTo">,
): void {
	for (const entry of commit.appended.get(authorId) ?? []) {
		if (entry.type !== "receipt" || entry.upTo !== upTo) continue;
		if (entry.status !== status || entry.conversationId !== conversationId) continue;
		if (!entry.userIds.includes(userId)) entry.userIds.push(userId);
		return;
	}
	commit.append(authorId, { type: "receipt", status, conversationId, upTo, userIds: [userId] });
}
