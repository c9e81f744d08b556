import { isGroupId } from "@alcove/protocol/groups";
import { type Gap, messageNews } from "@alcove/protocol/messages";
import type { Transaction } from "../../stores/engine/transaction";
import { addMessage, newestMessage } from "../../stores/history";
import type { MessageOrigin } from "../../stores/messages";
import { people } from "../../stores/people";
import type { SyncContext } from "../context";
import { isFromMember } from "../groups/admission";
import { postPlaceholder } from "./apply-message";
import { claim, originOf } from "./claim";

const messageHeading = messageNews.pick({
	type: true,
	messageId: true,
	conversationId: true,
	senderId: true,
	stamp: true,
});

async function claimPlace(
	context: SyncContext,
	tx: Transaction,
	origin: MessageOrigin,
): Promise<boolean> {
	if (isGroupId(origin.conversationId) && !isFromMember(tx, origin)) return false;
	return !tx.get(people, origin.authorId)?.isBlocked && claim(context, tx, origin);
}

/** Shows where messages are missing that the server didn't keep. Gaps in a row show as one. */
export async function showGap(context: SyncContext, tx: Transaction, gap: Gap): Promise<void> {
	const origin = originOf({ ...gap, messageId: context.newId() });
	if (!(await claimPlace(context, tx, origin))) return;
	const before = await newestMessage(tx, gap.conversationId, ({ stamp }) => stamp < gap.stamp);
	if (before?.body.type === "notice" && before.body.event === "gap") return;
	await addMessage(tx, { ...origin, body: { type: "notice", event: "gap" } });
}

/** Leaves a placeholder for an entry that couldn't be taken in, if it says whose message it was. */
export async function markUnreadable(
	context: SyncContext,
	tx: Transaction,
	entry: unknown,
): Promise<void> {
	const heading = messageHeading.safeParse(entry).data;
	if (!heading) return;
	const origin = originOf(heading);
	if (await claimPlace(context, tx, origin)) await postPlaceholder(tx, origin, "unreadable");
}
