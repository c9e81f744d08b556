import type { Sodium } from "../ports/sodium";
import { equalBytes, fromBase64, toBase64, toUtf8 } from "./bytes";

const ARGON2ID = 2;
const PASSES = 2;
const MEMORY_BYTES = 19 * 1024 * 1024;
const SALT_BYTES = 16;
const HASH_BYTES = 32;

interface HashedPin {
	hash: string;
	salt: string;
}

function stretch(sodium: Sodium, pin: string, salt: Uint8Array): Uint8Array {
	return sodium.crypto_pwhash(HASH_BYTES, toUtf8(pin), salt, PASSES, MEMORY_BYTES, ARGON2ID);
}

export function hashPin(sodium: Sodium, pin: string): HashedPin {
	const salt = sodium.randombytes_buf(SALT_BYTES);
	return { hash: toBase64(sodium, stretch(sodium, pin, salt)), salt: toBase64(sodium, salt) };
}

export function isSamePin(sodium: Sodium, pin: string, { hash, salt }: HashedPin): boolean {
	return equalBytes(stretch(sodium, pin, fromBase64(sodium, salt)), fromBase64(sodium, hash));
}
