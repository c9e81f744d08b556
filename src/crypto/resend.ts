import { id } from "@alcove/protocol/fields";
import { MAX_IDS_PER_REQUEST } from "@alcove/protocol/resends";
import { z } from "zod";
import { type BoxLabel, boxFor, type CryptoContext, openBoxFrom } from "./box";
import { fromBase64, fromUtf8, toBase64, toUtf8 } from "./bytes";
import type { Peer } from "./identity";

const RESEND_HEADING = /^resend ([0-9a-f-]{36})\n/;

const requestedIds = z.array(id).max(MAX_IDS_PER_REQUEST);

const labelOf = (conversationId: string): BoxLabel => ({
	purpose: "resendRequest",
	conversationId,
	subjectId: conversationId,
});

/** A request has no content and must open when no session does, so it travels in the box alone. */
export function boxRequest(
	context: CryptoContext,
	author: Peer,
	conversationId: string,
	messageIds: string[],
): string {
	const box = boxFor(context, author, labelOf(conversationId), toUtf8(messageIds.join()));
	return toBase64(context.sodium, box);
}

/** The ids asked for. There are none unless `asker` made the request. */
export function openRequest(
	context: CryptoContext,
	asker: Peer,
	conversationId: string,
	box: string,
): string[] {
	const list = openBoxFrom(
		context,
		asker,
		labelOf(conversationId),
		fromBase64(context.sodium, box),
	);
	return (list && requestedIds.safeParse(fromUtf8(list).split(",")).data) ?? [];
}

export const wrapResend = (originalId: string, plain: string): string =>
	`resend ${originalId}\n${plain}`;

/** The id and content of the message that this one repeats, or else its own. */
export function originalOf(messageId: string, plain: string): { id: string; plain: string } {
	const [heading = "", originalId = messageId] = RESEND_HEADING.exec(plain) ?? [];
	return { id: originalId, plain: plain.slice(heading.length) };
}
