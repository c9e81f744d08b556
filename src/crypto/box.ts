import type { Sodium } from "../ports/sodium";
import { NONCE_BYTES, openAfterNonce } from "./aead";
import { equalBytes, joinBytes } from "./bytes";
import { boxKeyOf, type Identity, type Peer } from "./identity";

const BOX_VERSION = 1;
const PURPOSES = { message: 1, call: 2, resendRequest: 3 } as const;

export interface CryptoContext {
	sodium: Sodium;
	identity: Identity;
}

/** What a box was made for. It opens for nothing else, so it can't be replayed elsewhere. */
export interface BoxLabel {
	purpose: keyof typeof PURPOSES;
	conversationId: string;
	subjectId: string;
}

function heading(label: BoxLabel, senderId: string, recipientId: string): Uint8Array {
	const ids = senderId + recipientId + label.conversationId + label.subjectId;
	const idBytes = (ids.match(/[0-9a-f]{2}/g) ?? []).map((pair) => Number.parseInt(pair, 16));
	return Uint8Array.of(PURPOSES[label.purpose], BOX_VERSION, ...idBytes);
}

export function boxFor(
	{ sodium, identity }: CryptoContext,
	recipient: Peer,
	label: BoxLabel,
	payload: Uint8Array,
): Uint8Array {
	const nonce = sodium.randombytes_buf(NONCE_BYTES);
	const plain = joinBytes(heading(label, identity.id, recipient.id), payload);
	const recipientKey = boxKeyOf(sodium, recipient);
	return joinBytes(
		nonce,
		sodium.crypto_box_easy(plain, nonce, recipientKey, identity.box.privateKey),
	);
}

/** Null unless `sender` boxed this for this device under this very label. */
export function openBoxFrom(
	{ sodium, identity }: CryptoContext,
	sender: Peer,
	label: BoxLabel,
	box: Uint8Array,
): Uint8Array | null {
	const plain = openAfterNonce(box, (ciphertext, nonce) =>
		sodium.crypto_box_open_easy(
			ciphertext,
			nonce,
			boxKeyOf(sodium, sender),
			identity.box.privateKey,
		),
	);
	const expected = heading(label, sender.id, identity.id);
	if (!plain || !equalBytes(plain.subarray(0, expected.length), expected)) return null;
	return plain.subarray(expected.length);
}
