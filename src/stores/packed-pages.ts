import { distinct } from "../support/lists";
import type { Message, MessageBody } from "./messages";

type Rest = Omit<Message, "conversationId" | "id" | "authorId" | "stamp" | "time" | "body">;

/**
 * A page's messages without what they all repeat, at a little over half the size.
 * Search reads every page, so its speed follows that size.
 */
export interface PackedMessages {
	authorIds: string[];
	rows: [id: string, author: number, stamp: number, time: number, MessageBody | string, Rest][];
}

export function packMessages(messages: Message[]): PackedMessages {
	const authorIds = distinct(messages.map(({ authorId }) => authorId));
	return {
		authorIds,
		rows: messages.map(({ conversationId: _, id, authorId, stamp, time, body, ...rest }) => {
			const isPlainText = body.type === "text" && Object.keys(body).length === 2;
			return [id, authorIds.indexOf(authorId), stamp, time, isPlainText ? body.text : body, rest];
		}),
	};
}

export function unpackMessages(
	conversationId: string,
	{ authorIds, rows }: PackedMessages,
): Message[] {
	return rows.map(([id, author, stamp, time, body, rest]) => ({
		conversationId,
		id,
		authorId: authorIds[author] ?? "",
		stamp,
		time,
		body: typeof body === "string" ? { type: "text", text: body } : body,
		...rest,
	}));
}
