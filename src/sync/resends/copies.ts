import type { Receipt } from "@alcove/protocol/messages";
import { decodeContent, subjectOf } from "../../content";
import { originalOf } from "../../crypto/resend";
import { shelf } from "../../stores/engine/definitions";
import type { Transaction } from "../../stores/engine/transaction";
import { isStandingPost, type Message } from "../../stores/messages";
import type { Parcel } from "../../stores/outbox";
import { othersIn } from "../../stores/participants";
import { findMessage } from "../../stores/places";
import { type SentCopy, sentCopies } from "../../stores/resends";

// A copy lasts only until its recipients have confirmed delivery. They ask for resends before
// they confirm, so nothing is lost, and someone who steals their key later has nothing to ask for.

/** A conversation's copies have the places from `first` up to `next`, in the order sent. */
interface Ledger {
	first: number;
	next: number;
	/** The stamp up to which each recipient has confirmed. */
	confirmed: Record<string, number>;
}

const ledgers = shelf<Ledger>("sent-ledger");
const idsByPlace = shelf<string>("sent-place");

async function ledgerOf(tx: Transaction, conversationId: string): Promise<Ledger> {
	return (await tx.read(ledgers, conversationId)) ?? { first: 0, next: 0, confirmed: {} };
}

export function copyOf({ sealed, ...parcel }: Parcel, stamp: number): SentCopy {
	// The server has made a roster's change by now, so again it would go as an ordinary message.
	const label = { ...parcel.label, roster: undefined };
	const addressees = sealed?.envelopes.map(({ to }) => to) ?? [];
	const onlyFor = addressees.map(({ id }) => id);
	return { parcel: { ...parcel, label, onlyFor }, addressees, stamp };
}

/** The id of the post that a parcel holds or changes. */
export function subjectOfParcel({ label, plain }: Parcel): string | undefined {
	const original = originalOf(label.id, plain);
	const content = decodeContent(original.plain);
	return typeof content === "string" ? undefined : subjectOf(original.id, content);
}

/** That post, or "gone" if it was deleted. */
export async function postBehind(
	tx: Transaction,
	parcel: Parcel,
): Promise<Message | "gone" | undefined> {
	const id = subjectOfParcel(parcel);
	if (!id) return undefined;
	const message = await findMessage(tx, { conversationId: parcel.label.conversationId, id });
	return message && isStandingPost(message) ? message : "gone";
}

/** Erases the oldest copies that nobody can still ask for, and saves the ledger. */
async function settle(tx: Transaction, conversationId: string, ledger: Ledger): Promise<void> {
	const present = new Set(othersIn(tx, conversationId).map(({ id }) => id));
	const isAwaited = ({ addressees, stamp }: SentCopy): boolean =>
		addressees.some(({ id }) => present.has(id) && (ledger.confirmed[id] ?? 0) < stamp);
	let { first } = ledger;
	for (; first < ledger.next; first++) {
		const id = (await tx.read(idsByPlace, `${conversationId}/${first}`)) ?? "";
		const copy = await tx.read(sentCopies, id);
		if (copy && isAwaited(copy)) break;
		tx.write(sentCopies, id, undefined);
		tx.write(idsByPlace, `${conversationId}/${first}`, undefined);
	}
	tx.write(ledgers, conversationId, { ...ledger, first });
}

export async function keepCopy(tx: Transaction, parcel: Parcel, stamp: number): Promise<void> {
	if ((await postBehind(tx, parcel)) === "gone") return;
	const { id, conversationId } = parcel.label;
	const ledger = await ledgerOf(tx, conversationId);
	tx.write(sentCopies, id, copyOf(parcel, stamp));
	tx.write(idsByPlace, `${conversationId}/${ledger.next}`, id);
	await settle(tx, conversationId, { ...ledger, next: ledger.next + 1 });
}

/** A read receipt doesn't count: it can overtake a request for a resend. */
export async function noteConfirmation(tx: Transaction, receipt: Receipt): Promise<void> {
	const { conversationId, userIds, status, upTo } = receipt;
	if (status !== "delivered") return;
	const ledger = await ledgerOf(tx, conversationId);
	const confirmed = { ...ledger.confirmed };
	for (const id of userIds) confirmed[id] = Math.max(upTo, confirmed[id] ?? 0);
	await settle(tx, conversationId, { ...ledger, confirmed });
}

export async function hasConfirmed(
	tx: Transaction,
	userId: string,
	copy: SentCopy,
): Promise<boolean> {
	const { confirmed } = await ledgerOf(tx, copy.parcel.label.conversationId);
	return (confirmed[userId] ?? 0) >= copy.stamp;
}

/** Oldest first. */
export async function copiesIn(tx: Transaction, conversationId: string): Promise<SentCopy[]> {
	const { first, next } = await ledgerOf(tx, conversationId);
	const places = Array.from({ length: next - first }, (_, n) => `${conversationId}/${first + n}`);
	const ids = new Set((await tx.readMany(idsByPlace, places)).filter((id) => id !== undefined));
	return (await tx.readMany(sentCopies, [...ids])).filter((copy) => copy !== undefined);
}

export async function eraseCopiesIn(tx: Transaction, conversationId: string): Promise<void> {
	for (const { parcel } of await copiesIn(tx, conversationId)) {
		tx.write(sentCopies, parcel.label.id, undefined);
	}
}
