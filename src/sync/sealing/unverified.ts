import { isGroupId } from "@alcove/protocol/groups";
import type { Peer } from "../../crypto/identity";
import { AppError } from "../../errors";
import { shelf } from "../../stores/engine/definitions";
import type { Transaction } from "../../stores/engine/transaction";
import type { SyncContext } from "../context";
import { addNotice } from "../notices";

const REMIND_AFTER_MS = 24 * 60 * 60 * 1000;

/** When the user was last told, by group and member. */
const toldAt = shelf<number>("unverified-told");

/**
 * Prekeys that fail their check stop a direct message. In a group they stop it for that member
 * alone, or one member could silence everyone.
 */
export async function objectToUnverified(
	context: SyncContext,
	tx: Transaction,
	conversationId: string,
	unverified: Peer[],
): Promise<void> {
	const now = context.clock.serverNow();
	for (const { id } of unverified) {
		if (!isGroupId(conversationId)) throw new AppError("bad_prekeys");
		const key = `${conversationId}/${id}`;
		if (now - ((await tx.read(toldAt, key)) ?? 0) < REMIND_AFTER_MS) continue;
		tx.write(toldAt, key, now);
		const notice = { type: "notice", event: "bad_prekeys", userId: id } as const;
		await addNotice(context, tx, { conversationId, authorId: id }, notice);
	}
}
