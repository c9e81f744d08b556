import { shelf } from "./engine/definitions";
import type { Transaction } from "./engine/transaction";
import { type Message, type MessageRef, messageKey } from "./messages";
import { pageAt } from "./pages";

/** Each message's stamp. Null for one that is gone or was never shown, so a replay is still known. */
export const places = shelf<number | null>("place");

export async function findMessage(tx: Transaction, ref: MessageRef): Promise<Message | undefined> {
	const stamp = await tx.read(places, messageKey(ref));
	if (typeof stamp !== "number") return undefined;
	return (await pageAt(tx, ref.conversationId, stamp)).messages.find(({ id }) => id === ref.id);
}
