import type { KeyPair, Sodium } from "../ports/sodium";
import { KEY_BYTES, TAG_BYTES } from "./aead";
import { joinBytes, toUtf8 } from "./bytes";

const RESERVED_NONCE = toUtf8("alcove/diffie-hellman/v1");

export function newKeyPair(sodium: Sodium): KeyPair {
	return sodium.crypto_box_seed_keypair(sodium.randombytes_buf(KEY_BYTES));
}

/**
 * The secret that two X25519 keys share. Phones have no `crypto_scalarmult`, so it is read from
 * the key stream of a box of zeros. Throws for a public key of low order.
 */
export function sharedSecret(
	sodium: Sodium,
	privateKey: Uint8Array,
	publicKey: Uint8Array,
): Uint8Array {
	const zeros = new Uint8Array(KEY_BYTES);
	return sodium.crypto_box_easy(zeros, RESERVED_NONCE, publicKey, privateKey).subarray(TAG_BYTES);
}

/** Two keys from one, by keyed BLAKE2b-512. */
export function deriveTwo(
	sodium: Sodium,
	key: Uint8Array,
	...input: Uint8Array[]
): [Uint8Array, Uint8Array] {
	const both = sodium.crypto_generichash(2 * KEY_BYTES, joinBytes(...input), key);
	return [both.subarray(0, KEY_BYTES), both.subarray(KEY_BYTES)];
}
