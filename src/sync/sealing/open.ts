import { stampToTime } from "@alcove/protocol/fields";
import type { IncomingMessage } from "@alcove/protocol/messages";
import type { Content } from "../../content";
import { fromUtf8 } from "../../crypto/bytes";
import { openMessage, type Unopened } from "../../crypto/message";
import { withoutLapsed, withSessionFirst } from "../../crypto/session-list";
import type { Transaction } from "../../stores/engine/transaction";
import { editKeyring, prekeyFinder } from "../../stores/prekeys";
import type { MessageSource } from "../../stores/resends";
import { saveSession, sessions, sessionsWith } from "../../stores/sessions";
import type { SyncContext } from "../context";

export interface OpenedMessage extends MessageSource {
	content: Content | "unsupported" | "unreadable";
	/** It didn't open the first time, and may have a placeholder to replace. */
	isResent?: boolean;
}

/** Gives a message's encoded content and erases the keys that opened it. A failure changes nothing. */
export async function openIncoming(
	context: SyncContext,
	tx: Transaction,
	message: IncomingMessage,
): Promise<{ plain: string } | Unopened> {
	const known = await sessionsWith(tx, message.senderId);
	const findPrekey = await prekeyFinder(context, tx);
	const opened = openMessage(context, message, { sessions: known, findPrekey });
	if (typeof opened === "string") return opened;

	const { session, oneTimeId, content } = opened;
	const others = withoutLapsed(known, stampToTime(message.stamp));
	tx.write(sessions, message.senderId, withSessionFirst(others, session));
	if (oneTimeId)
		await editKeyring(context, tx, (keys) => keys.filter(({ id }) => id !== oneTimeId));
	return { plain: fromUtf8(content) };
}

/**
 * For a message that is known already, but may have been sealed a second time: that key must not
 * stay behind as a skipped one. It starts no session, so a replay can't revive one.
 */
export async function spendKey(
	context: SyncContext,
	tx: Transaction,
	message: IncomingMessage,
): Promise<void> {
	const known = await sessionsWith(tx, message.senderId);
	const opened = openMessage(context, message, { sessions: known, findPrekey: () => undefined });
	if (typeof opened !== "string") await saveSession(tx, message.senderId, opened.session);
}
