import type { SealedMessage } from "@alcove/protocol/messages";
import { toUtf8 } from "../../crypto/bytes";
import { isSamePeer, type Peer } from "../../crypto/identity";
import { addressing, sealContent } from "../../crypto/message";
import type { Transaction } from "../../stores/engine/transaction";
import type { MessageRef } from "../../stores/messages";
import { discardParcel, type Parcel, parcels, queueOf, type Sealing } from "../../stores/outbox";
import { othersIn } from "../../stores/participants";
import { saveSession } from "../../stores/sessions";
import type { SyncContext } from "../context";
import { audienceOf, isHeld } from "./audience";
import { prepareSessions, sendingSessions } from "./prepare";
import { objectToUnverified } from "./unverified";

export type SealedParcel = SealedMessage & Parcel["label"];

const isAmong = (peers: Peer[], peer: Peer): boolean =>
	peers.some((each) => isSamePeer(each, peer));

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

/** Gives the people who need a session first, unless starting one with them was `tried` already. */
async function trySealing(
	context: SyncContext,
	tx: Transaction,
	ref: MessageRef,
	tried: Peer[],
): Promise<{ message?: SealedParcel; needy?: Peer[] }> {
	const parcel = await tx.read(parcels, ref.id);
	if (!parcel || isHeld(tx, ref)) return {};
	const { recipients, epoch } = audienceOf(tx, parcel);
	if (parcel.resend && recipients.length === 0) {
		discardParcel(tx, ref.id);
		return {};
	}
	// Those who have an envelope keep it. A second would leave them a spare key to this message.
	const addressed = parcel.sealed?.envelopes.map(({ to }) => to) ?? [];
	const added = recipients.filter((peer) => !isAmong(addressed, peer));
	const current = await sendingSessions(context, tx, added);
	const needy = added.filter((peer, index) => !current[index] && !isAmong(tried, peer));
	if (needy.length > 0) return { needy };

	const sealed = await addEnvelopes(context, tx, parcel, added);
	const { nonce, ciphertext } = sealed.content;
	const envelopes = sealed.envelopes
		.filter(({ to }) => isAmong(recipients, to))
		.map(({ to, envelope }) => ({ recipientId: to.id, envelope }));
	return { message: { ...parcel.label, epoch, nonce, ciphertext, envelopes } };
}

/**
 * Seals in the write that queued a message, if it is about to go out, which spares it a second one.
 * A group's envelopes would hold up the sender's own bubble, so those wait.
 */
export async function sealAhead(
	context: SyncContext,
	tx: Transaction,
	ref: MessageRef,
): Promise<void> {
	const isNext = context.link.isUp() && queueOf(tx, ref.conversationId).length === 1;
	if (isNext && othersIn(tx, ref.conversationId).length === 1)
		await trySealing(context, tx, ref, []);
}

/** A parcel as it goes to its present audience, or nothing if it was discarded or is held. */
export async function sealParcel(
	context: SyncContext,
	ref: MessageRef,
	tried: Peer[] = [],
): Promise<SealedParcel | undefined> {
	const { store } = context;
	const { message, needy } = await store.transact((tx) => trySealing(context, tx, ref, tried));
	if (!needy) return message;

	const unverified = await prepareSessions(context, needy);
	await store.transact((tx) => objectToUnverified(context, tx, ref.conversationId, unverified));
	// The audience may have grown meanwhile.
	return sealParcel(context, ref, [...tried, ...needy]);
}
