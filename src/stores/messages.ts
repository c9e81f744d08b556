import type { CallKind } from "@alcove/protocol/calls";
import type { ErrorCode } from "../errors";
import type { FileBody } from "./attachments";
import type { GroupChange } from "./groups";

/** What someone wrote, or what stands in its place. A person's own words are always in `text`. */
export type PostBody =
	| { type: "text"; text: string }
	| FileBody
	| { type: "retracted" }
	| { type: "unreadable" }
	| { type: "unsupported" };

/** A line from the app itself, about the message's author. */
export type NoticeBody =
	| { type: "notice"; event: "key_changed" | "gap" }
	| { type: "notice"; event: "bad_prekeys"; userId: string }
	| { type: "notice"; event: "missed_call"; kind: CallKind }
	| { type: "notice"; event: "group_changed"; actorId: string | null; change: GroupChange }
	| { type: "notice"; event: "timer_set"; seconds: number | null }
	| { type: "notice"; event: `${"retract" | "edit" | "reaction"}_refused`; reason: ErrorCode };

/** What any post can carry beside its own fields. */
export interface PostTraits {
	/** The id of the message that it quotes. */
	replyTo?: string;
	isForwarded?: boolean;
	/** Seconds from its stamp until every device erases it. */
	expiresAfter?: number;
}

export type MessageBody = (PostBody | NoticeBody) & PostTraits;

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
	/** Each person's latest reaction, by their id. The stamp keeps a late, older one from winning. */
	reactions?: Record<string, { emoji: string | null; stamp: number }>;
	/** Its first recipients, if a restored server has stamped it anew, after others may have joined. */
	onlyFor?: string[];
	/** The stamp of its latest edit. */
	editStamp?: number;
	/** The messages that carried the user's edits of it. */
	ownEditIds?: string[];
	/** The messages that carried it, or the user's changes to it, a second time. */
	resendIds?: string[];
}

/** Whether someone wrote it and hasn't deleted it. */
export function isStandingPost({ body }: Message): boolean {
	return body.type !== "notice" && body.type !== "retracted";
}

export function quoteOf({ conversationId, body }: Message): MessageRef | undefined {
	return body.replyTo ? { conversationId, id: body.replyTo } : undefined;
}

export function messageKey({ conversationId, id }: MessageRef): string {
	return `${conversationId}/${id}`;
}
