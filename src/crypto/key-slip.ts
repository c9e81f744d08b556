import { KEY_ID_BYTES } from "@alcove/protocol/prekeys";
import type { Sodium } from "../ports/sodium";
import { KEY_BYTES, TAG_BYTES } from "./aead";
import { fromBase64, joinBytes, readerOf, toBase64 } from "./bytes";
import type { RatchetHeader } from "./ratchet";

const COUNTER_BYTES = 2;
const SEALED_KEY_BYTES = KEY_BYTES + TAG_BYTES;
const SETTLED_BYTES = KEY_ID_BYTES + KEY_BYTES + 2 * COUNTER_BYTES + SEALED_KEY_BYTES;

/** A content key on its way through a session. */
export interface KeySlip {
	sessionId: string;
	header: RatchetHeader;
	sealedKey: Uint8Array;
	/** Empty once the recipient has answered in this session. */
	handshake: Uint8Array;
}

const toCounter = (count: number): Uint8Array => Uint8Array.of(count >> 8, count);

const fromCounter = (bytes: Uint8Array): number => bytes.reduce((high, low) => high * 256 + low, 0);

export function encodeSlip(sodium: Sodium, slip: KeySlip): Uint8Array {
	return joinBytes(
		fromBase64(sodium, slip.sessionId),
		fromBase64(sodium, slip.header.ratchetKey),
		toCounter(slip.header.previousLength),
		toCounter(slip.header.index),
		slip.sealedKey,
		slip.handshake,
	);
}

export function decodeSlip(sodium: Sodium, bytes: Uint8Array): KeySlip | null {
	if (bytes.length < SETTLED_BYTES) return null;
	const take = readerOf(bytes);
	return {
		sessionId: toBase64(sodium, take(KEY_ID_BYTES)),
		header: {
			ratchetKey: toBase64(sodium, take(KEY_BYTES)),
			previousLength: fromCounter(take(COUNTER_BYTES)),
			index: fromCounter(take(COUNTER_BYTES)),
		},
		sealedKey: take(SEALED_KEY_BYTES),
		handshake: take(),
	};
}
