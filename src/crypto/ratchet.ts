import type { Sodium } from "../ports/sodium";
import { fromBase64, toBase64, toUtf8 } from "./bytes";
import { deriveTwo, newKeyPair, sharedSecret } from "./primitives";

// The Double Ratchet, as pure functions from one state to the next. Keys are in base64, as stored.

/** No chain is longer, which bounds the work that one header can ask for. */
export const MAX_CHAIN_LENGTH = 1000;
export const MAX_SKIPPED_KEYS = 100;

const ROOT_LABEL = toUtf8("alcove/root/1");
const CHAIN_LABEL = toUtf8("alcove/chain/1");

interface Chain {
	/** The public ratchet key of the side that sends on this chain. */
	ratchetKey: string;
	key: string;
	length: number;
}

interface SkippedKey {
	ratchetKey: string;
	index: number;
	key: string;
}

export interface Ratchet {
	rootKey: string;
	/** Null from when the peer has answered it until this side next sends. */
	ownSecret: string | null;
	theirKey: string;
	sending: Chain | null;
	receiving: Chain | null;
	previousLength: number;
	/** For messages that were passed over and may still come, oldest first. */
	skipped: SkippedKey[];
}

export interface RatchetHeader {
	ratchetKey: string;
	previousLength: number;
	index: number;
}

interface Step {
	ratchet: Ratchet;
	messageKey: Uint8Array;
}

export function newRatchet(start: Pick<Ratchet, "rootKey" | "ownSecret" | "theirKey">): Ratchet {
	return { ...start, sending: null, receiving: null, previousLength: 0, skipped: [] };
}

function turnRoot(
	sodium: Sodium,
	rootKey: string,
	ownSecret: Uint8Array,
	theirKey: string,
): [rootKey: string, chainKey: string] {
	const secret = sharedSecret(sodium, ownSecret, fromBase64(sodium, theirKey));
	const [root, chain] = deriveTwo(sodium, fromBase64(sodium, rootKey), ROOT_LABEL, secret);
	return [toBase64(sodium, root), toBase64(sodium, chain)];
}

function advance(sodium: Sodium, chain: Chain): [next: Chain, messageKey: Uint8Array] {
	const [key, messageKey] = deriveTwo(sodium, fromBase64(sodium, chain.key), CHAIN_LABEL);
	return [{ ...chain, key: toBase64(sodium, key), length: chain.length + 1 }, messageKey];
}

function skipTo(sodium: Sodium, from: Chain, length: number): [Chain, SkippedKey[]] {
	const skipped: SkippedKey[] = [];
	let chain = from;
	while (chain.length < length) {
		const [next, key] = advance(sodium, chain);
		skipped.push({ ratchetKey: chain.ratchetKey, index: chain.length, key: toBase64(sodium, key) });
		chain = next;
	}
	return [chain, skipped];
}

// The new key pair is made only now, so that a copy taken before this send doesn't hold it.
function startSending(sodium: Sodium, ratchet: Ratchet): [Ratchet, Chain] {
	const { publicKey, privateKey } = newKeyPair(sodium);
	const [rootKey, key] = turnRoot(sodium, ratchet.rootKey, privateKey, ratchet.theirKey);
	return [
		{ ...ratchet, rootKey, ownSecret: toBase64(sodium, privateKey) },
		{ ratchetKey: toBase64(sodium, publicKey), key, length: 0 },
	];
}

export function nextSendingKey(sodium: Sodium, before: Ratchet): Step & { header: RatchetHeader } {
	const [ratchet, chain] = before.sending ? [before, before.sending] : startSending(sodium, before);
	const [sending, messageKey] = advance(sodium, chain);
	const { previousLength } = ratchet;
	const header = { ratchetKey: chain.ratchetKey, previousLength, index: chain.length };
	return { ratchet: { ...ratchet, sending }, messageKey, header };
}

/** Null if it isn't the peer's turn to bring a new key. */
function startReceiving(sodium: Sodium, ratchet: Ratchet, header: RatchetHeader): Ratchet | null {
	const { ownSecret, receiving, sending } = ratchet;
	if (!ownSecret) return null;
	const { ratchetKey } = header;
	const passed = receiving ? skipTo(sodium, receiving, header.previousLength)[1] : [];
	const secret = fromBase64(sodium, ownSecret);
	const [rootKey, key] = turnRoot(sodium, ratchet.rootKey, secret, ratchetKey);
	return {
		rootKey,
		ownSecret: null,
		theirKey: ratchetKey,
		sending: null,
		receiving: { ratchetKey, key, length: 0 },
		previousLength: sending?.length ?? 0,
		skipped: [...ratchet.skipped, ...passed],
	};
}

function takeSkipped(sodium: Sodium, ratchet: Ratchet, header: RatchetHeader): Step | undefined {
	const found = ratchet.skipped.find(
		({ ratchetKey, index }) => ratchetKey === header.ratchetKey && index === header.index,
	);
	if (!found) return undefined;
	const skipped = ratchet.skipped.filter((each) => each !== found);
	return { ratchet: { ...ratchet, skipped }, messageKey: fromBase64(sodium, found.key) };
}

/**
 * Null if that key is used up or out of reach. Keep the new state only if the key then opens the
 * message. Throws for a ratchet key of low order.
 */
export function receivingKey(sodium: Sodium, before: Ratchet, header: RatchetHeader): Step | null {
	if (header.index >= MAX_CHAIN_LENGTH || header.previousLength > MAX_CHAIN_LENGTH) return null;
	const late = takeSkipped(sodium, before, header);
	if (late) return late;

	const isSameChain = before.receiving?.ratchetKey === header.ratchetKey;
	const ratchet = isSameChain ? before : startReceiving(sodium, before, header);
	if (!ratchet?.receiving || header.index < ratchet.receiving.length) return null;
	const [chain, passed] = skipTo(sodium, ratchet.receiving, header.index);
	const [receiving, messageKey] = advance(sodium, chain);
	const skipped = [...ratchet.skipped, ...passed].slice(-MAX_SKIPPED_KEYS);
	return { ratchet: { ...ratchet, receiving, skipped }, messageKey };
}
