import type { ResendWanted } from "@alcove/protocol/resends";
import { isSamePeer, type Peer } from "../../crypto/identity";
import { openRequest, originalOf, wrapResend } from "../../crypto/resend";
import { shelf } from "../../stores/engine/definitions";
import type { Transaction } from "../../stores/engine/transaction";
import { isExpired } from "../../stores/expiries";
import { updateMessage } from "../../stores/history";
import type { MessageRef } from "../../stores/messages";
import { type Addressee, joinQueue, parcels } from "../../stores/outbox";
import { people } from "../../stores/people";
import { type SentCopy, sentCopies } from "../../stores/resends";
import { sessions, sessionsWith } from "../../stores/sessions";
import type { SyncContext } from "../context";
import { copyOf, hasConfirmed, postBehind } from "./copies";

const MAX_RESENDS = 3;

/** By message id and asker, so that a request which comes twice is answered once. */
const answered = shelf<true>("resend-answered");

async function findCopy(tx: Transaction, ref: MessageRef): Promise<SentCopy | undefined> {
	// A request can arrive while the server's acknowledgement is still missing.
	const parcel = await tx.read(parcels, ref.id);
	const copy = parcel?.sealed
		? copyOf(parcel, Number.POSITIVE_INFINITY)
		: await tx.read(sentCopies, ref.id);
	return copy?.parcel.label.conversationId === ref.conversationId ? copy : undefined;
}

/** Whatever cost the peer one session may have cost them all. Those started since are left alone. */
async function retireSessions(tx: Transaction, { id, sessionId }: Addressee): Promise<void> {
	const known = await sessionsWith(tx, id);
	if (!known.some((session) => session.id === sessionId && !session.isRetired)) return;
	const retired = known.map((session) => ({ ...session, isRetired: true }));
	tx.write(sessions, id, retired);
}

async function resend(
	context: SyncContext,
	tx: Transaction,
	{ parcel }: SentCopy,
	asker: Peer,
): Promise<void> {
	const { label, plain } = parcel;
	const count = (parcel.resend?.count ?? 0) + 1;
	const post = await postBehind(tx, parcel);
	if (
		count > MAX_RESENDS ||
		post === "gone" ||
		(post && isExpired(post, context.clock.serverNow()))
	)
		return;

	const original = originalOf(label.id, plain);
	const ref = { id: context.newId(), conversationId: label.conversationId };
	tx.write(parcels, ref.id, {
		label: { ...ref, kind: "system" },
		plain: wrapResend(original.id, original.plain),
		onlyFor: [asker.id],
		resend: { count, publicKey: asker.publicKey },
	});
	joinQueue(tx, ref);
	if (post) await updateMessage(tx, post, { resendIds: [...(post.resendIds ?? []), ref.id] });
}

/** Sends again, through a fresh session, what one of its recipients couldn't open. */
export async function answerResendRequest(
	context: SyncContext,
	tx: Transaction,
	{ conversationId, userId, box }: ResendWanted,
): Promise<void> {
	const publicKey = tx.get(people, userId)?.publicKey;
	if (!publicKey) return;
	const asker = { id: userId, publicKey };
	for (const id of openRequest(context, asker, conversationId, box)) {
		const copy = await findCopy(tx, { conversationId, id });
		const addressee = copy?.addressees.find((each) => isSamePeer(each, asker));
		if (!copy || !addressee || (await hasConfirmed(tx, userId, copy))) continue;
		if (await tx.read(answered, `${id}/${userId}`)) continue;
		tx.write(answered, `${id}/${userId}`, true);
		await retireSessions(tx, addressee);
		await resend(context, tx, copy, asker);
	}
}
