import { stampToTime } from "@alcove/protocol/fields";
import type { IncomingMessage } from "@alcove/protocol/messages";
import { fromBase64, fromUtf8 } from "../../crypto/bytes";
import { openMessage, type Unopened } from "../../crypto/message";
import { withoutLapsed, withSessionFirst } from "../../crypto/session-list";
import type { Transaction } from "../../stores/engine/transaction";
import { editKeyring, readKeyring } from "../../stores/prekeys";
import { sessions, sessionsWith } from "../../stores/sessions";
import type { SyncContext } from "../context";

/** Gives a message's encoded content and erases the keys that opened it. A failure changes nothing. */
export async function openIncoming(
	context: SyncContext,
	tx: Transaction,
	message: IncomingMessage,
): Promise<{ plain: string } | Unopened> {
	const known = await sessionsWith(tx, message.senderId);
	const keyring = await readKeyring(context, tx);
	const opened = openMessage(context, message, {
		sessions: known,
		findPrekey(kind, id) {
			const prekey = keyring.find((each) => each.kind === kind && each.id === id);
			return prekey && fromBase64(context.sodium, prekey.seed);
		},
	});
	if (typeof opened === "string") return opened;

	const { session, oneTimeId, content } = opened;
	const others = withoutLapsed(known, stampToTime(message.stamp));
	tx.write(sessions, message.senderId, withSessionFirst(others, session));
	if (oneTimeId)
		await editKeyring(context, tx, (keys) => keys.filter(({ id }) => id !== oneTimeId));
	return { plain: fromUtf8(content) };
}
