import type { Sodium } from "../ports/sodium";
import { joinBytes } from "./bytes";

export const KEY_BYTES = 32;
export const NONCE_BYTES = 24;
export const TAG_BYTES = 16;

/** XChaCha20-Poly1305 under a random nonce, which leads the result. `label` must match to open it. */
export function seal(
	sodium: Sodium,
	key: Uint8Array,
	label: string,
	plain: Uint8Array,
): Uint8Array {
	const nonce = sodium.randombytes_buf(NONCE_BYTES);
	return joinBytes(
		nonce,
		sodium.crypto_aead_xchacha20poly1305_ietf_encrypt(plain, label, null, nonce, key),
	);
}

/** Null if the bytes weren't sealed with this key and label, or have changed since. */
export function unseal(
	sodium: Sodium,
	key: Uint8Array,
	label: string,
	sealed: Uint8Array,
): Uint8Array | null {
	return openAfterNonce(sealed, (ciphertext, nonce) =>
		sodium.crypto_aead_xchacha20poly1305_ietf_decrypt(null, ciphertext, label, nonce, key),
	);
}

export function openAfterNonce(
	sealed: Uint8Array,
	open: (ciphertext: Uint8Array, nonce: Uint8Array) => Uint8Array,
): Uint8Array | null {
	// The phone's sodium doesn't check lengths before it allocates.
	if (sealed.length < NONCE_BYTES + TAG_BYTES) return null;
	try {
		return open(sealed.subarray(NONCE_BYTES), sealed.subarray(0, NONCE_BYTES));
	} catch {
		return null;
	}
}
