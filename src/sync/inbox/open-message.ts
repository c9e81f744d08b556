import type { IncomingMessage } from "@alcove/protocol/messages";
import { decodeContent } from "../../content";
import { originalOf } from "../../crypto/resend";
import type { Transaction } from "../../stores/engine/transaction";
import type { SyncContext } from "../context";
import { oweRequest } from "../resends/ask";
import { findAwaited, startAwaiting } from "../resends/awaiting";
import { type OpenedMessage, openIncoming, spendKey } from "../sealing/open";
import { originOf } from "./claim";

/** Its place and time are those that the server gave the original, not the author's to choose. */
async function asResent(
	tx: Transaction,
	message: IncomingMessage,
	{ id, plain }: { id: string; plain: string },
): Promise<OpenedMessage | undefined> {
	const { senderKey } = message;
	const origin = (await findAwaited(tx, { ...originOf(message), id }, senderKey))?.origin;
	return origin && { origin, senderKey, content: decodeContent(plain), isResent: true };
}

/** What a message brings: its own content, an awaited original's, a placeholder, or nothing. */
export async function openNew(
	context: SyncContext,
	tx: Transaction,
	message: IncomingMessage,
): Promise<OpenedMessage | undefined> {
	const source = { origin: originOf(message), senderKey: message.senderKey };
	const opened = await openIncoming(context, tx, message);
	if (opened === "no_key") {
		await startAwaiting(tx, source);
		if (message.kind === "system") return undefined;
	}
	if (typeof opened === "string") return { ...source, content: "unreadable" };

	const original = originalOf(message.messageId, opened.plain);
	if (original.id !== message.messageId) return asResent(tx, message, original);
	return { ...source, content: decodeContent(original.plain) };
}

/** A known id brings nothing, unless it didn't open and was sealed again after a server's restore. */
export async function openRepeat(
	context: SyncContext,
	tx: Transaction,
	message: IncomingMessage,
): Promise<OpenedMessage | undefined> {
	const awaited = await findAwaited(tx, originOf(message), message.senderKey);
	if (!awaited) return void (await spendKey(context, tx, message));
	const opened = await openIncoming(context, tx, message);
	if (opened === "no_key") await oweRequest(tx, awaited);
	if (typeof opened === "string") return undefined;
	return asResent(tx, message, originalOf(message.messageId, opened.plain));
}
