import type { Transaction } from "../stores/engine/transaction";
import { addMessage, stampAtEnd } from "../stores/history";
import type { MessageOrigin, NoticeBody } from "../stores/messages";
import type { SyncContext } from "./context";

type NoticeOrigin = Pick<MessageOrigin, "conversationId" | "authorId"> & { time?: number };

/** Adds a line that only this device shows to the end of a chat. */
export async function addNotice(
	{ newId, clock }: SyncContext,
	tx: Transaction,
	{ conversationId, authorId, time = clock.serverNow() }: NoticeOrigin,
	body: NoticeBody,
): Promise<void> {
	const stamp = await stampAtEnd(tx, conversationId);
	await addMessage(tx, {
		id: newId(),
		conversationId,
		authorId,
		stamp,
		time,
		body,
	});
}
