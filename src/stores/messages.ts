import type { ErrorCode } from "../errors";

/** What someone wrote, or what stands in its place. A person's own words are always in `text`. */
export type PostBody =
	| { type: "text"; text: string }
	| { type: "retracted" }
	| { type: "unreadable" }
	| { type: "unsupported" };

/** A line from the app itself, about the message's author. */
export type NoticeBody =
	| { type: "notice"; event: "key_changed" }
	| { type: "notice"; event: "retract_refused"; reason: ErrorCode };

export type MessageBody = PostBody | NoticeBody;

export interface MessageRef {
	conversationId: string;
	id: string;
}

export interface MessageOrigin extends MessageRef {
	authorId: string;
	/** Its place in the chat: the server's stamp, or a later one while it waits in the outbox. */
	stamp: number;
	/** The time to show, in milliseconds on the server's clock. */
	time: number;
	/** Set on an own message until the server has it. "failed" can be retried; "refused" can't. */
	unsent?: { state: "queued" } | { state: "failed" | "refused"; reason: ErrorCode };
}

export interface Message extends MessageOrigin {
	body: MessageBody;
}

export function messageKey({ conversationId, id }: MessageRef): string {
	return `${conversationId}/${id}`;
}
