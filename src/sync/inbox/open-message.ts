import type { IncomingMessage } from "@alcove/protocol/messages";
import { decodeContent } from "../../content";
import { originalOf } from "../../crypto/resend";
import type { Transaction } from "../../stores/engine/transaction";
import type { MessageOrigin } from "../../stores/messages";
import type { SyncContext } from "../context";
import type { OpenedMessage } from "../groups/admission";
import { findAwaited, startAwaiting } from "../resends/awaiting";
import { openIncoming, spendKey } from "../sealing/open";

/** What a message brings: its own content, an awaited original's, a placeholder, or nothing. */
export async function openEntry(
	context: SyncContext,
	tx: Transaction,
	message: IncomingMessage,
	{ origin, isNew }: { origin: MessageOrigin; isNew: boolean },
): Promise<OpenedMessage | undefined> {
	const { senderKey, kind } = message;
	// After a server's restore, a message that didn't open can come again under its own id.
	const repeated = isNew ? undefined : await findAwaited(tx, origin, senderKey);
	if (!isNew && !repeated) return void (await spendKey(context, tx, message));

	const opened = await openIncoming(context, tx, message);
	const placeholder = isNew ? ({ origin, senderKey, content: "unreadable" } as const) : undefined;
	if (opened === "invalid") return placeholder;
	if (opened === "no_key") {
		await startAwaiting(tx, repeated ?? { origin, senderKey, followers: [] });
		return kind === "system" ? undefined : placeholder;
	}

	const { id, plain } = originalOf(origin.id, opened.plain);
	const content = decodeContent(plain);
	if (isNew && id === origin.id) return { origin, senderKey, content };
	// The place and time are those that the server gave the original, not the author's to choose.
	const awaited = await findAwaited(tx, { ...origin, id }, senderKey);
	return awaited && { origin: awaited.origin, senderKey, content, isResent: true };
}
