import type { Sodium } from "../ports/sodium";

// libsodium's base64_variants.ORIGINAL: the standard alphabet, padded.
export const STANDARD_BASE64 = 1;

export const toBase64 = (sodium: Sodium, bytes: Uint8Array): string =>
	sodium.to_base64(bytes, STANDARD_BASE64);

export const fromBase64 = (sodium: Sodium, text: string): Uint8Array =>
	sodium.from_base64(text, STANDARD_BASE64);

const encoder = new TextEncoder();
const decoder = new TextDecoder();

export const toUtf8 = (text: string): Uint8Array => encoder.encode(text);

export const fromUtf8 = (bytes: Uint8Array): string => decoder.decode(bytes);

export function joinBytes(...parts: Uint8Array[]): Uint8Array {
	const joined = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
	let offset = 0;
	for (const part of parts) {
		joined.set(part, offset);
		offset += part.length;
	}
	return joined;
}

/** Takes the same time wherever the two differ. Phones have no `sodium_memcmp`. */
export function equalBytes(one: Uint8Array, other: Uint8Array): boolean {
	const difference = one.reduce((bits, byte, index) => bits | (byte ^ (other[index] ?? 0)), 0);
	return one.length === other.length && difference === 0;
}

/** Returns a function that takes the next so many bytes, or all that are left. */
export function readerOf(bytes: Uint8Array): (length?: number) => Uint8Array {
	let offset = 0;
	return (length = bytes.length) => {
		offset += length;
		return bytes.subarray(offset - length, offset);
	};
}
