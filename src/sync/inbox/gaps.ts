import { isGroupId } from "@alcove/protocol/groups";
import type { Gap } from "@alcove/protocol/messages";
import type { Transaction } from "../../stores/engine/transaction";
import { addMessage, newestMessage } from "../../stores/history";
import { people } from "../../stores/people";
import type { SyncContext } from "../context";
import { isFromMember } from "../groups/admission";
import { claim, originOf } from "./receive-message";

/** Shows where messages are missing that the server didn't keep. Gaps in a row show as one. */
export async function showGap(context: SyncContext, tx: Transaction, gap: Gap): Promise<void> {
	const origin = originOf({ ...gap, type: "message", messageId: context.newId() });
	if (isGroupId(gap.conversationId) && !isFromMember(tx, origin)) return;
	if (tx.get(people, gap.senderId)?.isBlocked || !(await claim(context, tx, origin))) return;
	const before = await newestMessage(tx, gap.conversationId, ({ stamp }) => stamp < gap.stamp);
	if (before?.body.type === "notice" && before.body.event === "gap") return;
	await addMessage(tx, { ...origin, body: { type: "notice", event: "gap" } });
}
