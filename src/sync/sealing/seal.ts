import { isGroupId } from "@alcove/protocol/groups";
import type { SealedMessage } from "@alcove/protocol/messages";
import { toUtf8 } from "../../crypto/bytes";
import { isSamePeer, type Peer } from "../../crypto/identity";
import { addressing, sealContent } from "../../crypto/message";
import { AppError } from "../../errors";
import type { Transaction } from "../../stores/engine/transaction";
import type { MessageRef } from "../../stores/messages";
import { type Parcel, parcels, type Sealing } from "../../stores/outbox";
import { saveSession } from "../../stores/sessions";
import type { SyncContext } from "../context";
import { audienceOf, isHeld } from "../outbox/audience";
import { prepareSessions, sendingSessions } from "./prepare";

/** Stores the new envelopes together with the sessions that they advanced. */
async function addEnvelopes(
	context: SyncContext,
	tx: Transaction,
	parcel: Parcel,
	recipients: Peer[],
): Promise<Sealing> {
	if (parcel.sealed && recipients.length === 0) return parcel.sealed;
	const content = parcel.sealed?.content ?? sealContent(context.sodium, toUtf8(parcel.plain));
	const address = addressing(context, parcel.label, content);
	const envelopes = [...(parcel.sealed?.envelopes ?? [])];
	const current = await sendingSessions(context, tx, recipients);
	for (const [index, recipient] of recipients.entries()) {
		const { envelope, session } = address(recipient, current[index]);
		if (session) await saveSession(tx, recipient.id, session);
		envelopes.push({ to: { ...recipient, sessionId: session?.id }, envelope });
	}
	const sealed = { content, envelopes };
	tx.write(parcels, parcel.label.id, { ...parcel, sealed });
	return sealed;
}

/** Until `isPrepared`, it gives the people who lack a session in place of sealing without one. */
async function trySealing(
	context: SyncContext,
	tx: Transaction,
	ref: MessageRef,
	isPrepared: boolean,
): Promise<{ message?: SealedMessage; needy?: Peer[] }> {
	const parcel = await tx.read(parcels, ref.id);
	if (!parcel || isHeld(tx, ref)) return {};
	const { recipients, ...terms } = audienceOf(tx, ref);
	// Those who have an envelope keep it. A second would leave them a spare key to this message.
	const added = recipients.filter(
		(peer) => !parcel.sealed?.envelopes.some(({ to }) => isSamePeer(to, peer)),
	);
	const lacksSession = (await sendingSessions(context, tx, added)).includes(undefined);
	if (lacksSession && !isPrepared) return { needy: added };

	const sealed = await addEnvelopes(context, tx, parcel, added);
	const { nonce, ciphertext } = sealed.content;
	const envelopes = sealed.envelopes
		.filter(({ to }) => recipients.some((peer) => isSamePeer(to, peer)))
		.map(({ to, envelope }) => ({ recipientId: to.id, envelope }));
	return { message: { ...parcel.label, ...terms, nonce, ciphertext, envelopes } };
}

/** A parcel as it goes to its present audience, or nothing if it was discarded or is held. */
export async function sealParcel(
	context: SyncContext,
	ref: MessageRef,
): Promise<SealedMessage | undefined> {
	const { store } = context;
	const { message, needy } = await store.transact((tx) => trySealing(context, tx, ref, false));
	if (!needy) return message;

	const unverified = await prepareSessions(context, needy);
	// In a group they are only left out, or one member could silence it.
	if (unverified.length > 0 && !isGroupId(ref.conversationId)) {
		throw new AppError("bad_prekeys");
	}
	return (await store.transact((tx) => trySealing(context, tx, ref, true))).message;
}
