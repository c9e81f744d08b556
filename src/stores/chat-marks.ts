import { type Reader, savedTable } from "./engine/definitions";
import type { Transaction } from "./engine/transaction";

/** How the user has arranged a chat in the list. Nobody else learns any of it. */
export interface ChatMarks {
	id: string;
	pinnedAt?: number;
	/** In milliseconds on the server's clock. */
	mutedUntil?: number;
	/** A deleted chat keeps its row, empty, for the next message and for what is still queued. */
	putAway?: "archived" | "deleted";
}

export const chatMarks = savedTable<ChatMarks>("chatMarks");

/** JSON has no Infinity. */
export const FOREVER = Number.MAX_SAFE_INTEGER;

export function markChat(tx: Transaction, id: string, marks: Omit<ChatMarks, "id">): void {
	tx.put(chatMarks, id, { ...tx.get(chatMarks, id), ...marks, id });
}

export function isMuted(reader: Reader, conversationId: string, now: number): boolean {
	return (reader.get(chatMarks, conversationId)?.mutedUntil ?? 0) > now;
}

/** A new post brings a chat back to the list, unless it is both archived and muted. */
export function resurface(tx: Transaction, conversationId: string, now: number): void {
	const putAway = tx.get(chatMarks, conversationId)?.putAway;
	if (!putAway || (putAway === "archived" && isMuted(tx, conversationId, now))) return;
	markChat(tx, conversationId, { putAway: undefined });
}
