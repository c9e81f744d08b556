import type { Sodium } from "../ports/sodium";
import { toUtf8 } from "./bytes";

const FINGERPRINT_BYTES = 24;
// libsodium's base64_variants.URLSAFE_NO_PADDING.
const URL_SAFE_BASE64 = 7;

/** Ties a key to a Secure ID in 32 characters, few enough for a QR code that scans easily. */
export function fingerprintOf(sodium: Sodium, secureId: string, publicKey: string): string {
	const statement = toUtf8(`alcove/fingerprint/1\n${secureId} ${publicKey}`);
	const hash = sodium.crypto_generichash(FINGERPRINT_BYTES, statement, null);
	return sodium.to_base64(hash, URL_SAFE_BASE64);
}
