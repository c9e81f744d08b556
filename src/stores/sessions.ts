import type { Session } from "../crypto/session";
import { withSessionFirst } from "../crypto/session-list";
import { shelf } from "./engine/definitions";
import type { Transaction } from "./engine/transaction";

/** By the other person's id. */
export const sessions = shelf<Session[]>("sessions");

export async function sessionsWith(tx: Transaction, userId: string): Promise<Session[]> {
	return (await tx.read(sessions, userId)) ?? [];
}

export async function saveSession(
	tx: Transaction,
	userId: string,
	session: Session,
): Promise<void> {
	tx.write(sessions, userId, withSessionFirst(await sessionsWith(tx, userId), session));
}
