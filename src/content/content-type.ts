import type { z } from "zod";
import type { AppError, ErrorCode } from "../errors";
import { resurface } from "../stores/chat-marks";
import type { Transaction } from "../stores/engine/transaction";
import { addMessage } from "../stores/history";
import type { MessageOrigin, MessageRef, NoticeBody, PostBody } from "../stores/messages";
import type { Parcel } from "../stores/outbox";
import { people } from "../stores/people";

/** One kind of thing that travels sealed. The same `apply` runs for its sender and its recipients. */
export interface ContentType<Content> {
	schema: z.ZodType<Content>;
	/** What the server is told about it. */
	label(content: Content): Omit<Parcel["label"], "id" | "conversationId">;
	/**
	 * A post has a bubble, where a failure shows. An instruction changes what is there already:
	 * it counts only under a pinned key, and is retried until the server takes or refuses it.
	 */
	role: "post" | "instruction";
	apply(tx: Transaction, origin: MessageOrigin, content: Content): Promise<void>;
	/** Runs for an instruction's sender once the server has stamped it, and may have news for them. */
	onSent?(
		tx: Transaction,
		sent: MessageRef & { stamp: number },
		content: Content,
	): Promise<NoticeBody | undefined>;
	/** Runs for an instruction's sender when the server has refused it. */
	onRefused?(tx: Transaction, refused: MessageRef, refusal: AppError): void;
	/** What to tell the sender of a refused instruction. */
	refusalNotice?(reason: ErrorCode): NoticeBody;
}

/** Adds a bubble to the chat, unless its author is blocked. */
export async function post(tx: Transaction, origin: MessageOrigin, body: PostBody): Promise<void> {
	if (tx.get(people, origin.authorId)?.isBlocked) return;
	resurface(tx, origin.conversationId, origin.time);
	await addMessage(tx, { ...origin, body });
}
