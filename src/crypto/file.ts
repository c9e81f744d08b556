import { CHUNK_BYTES, chunkIndexes, chunkSpan, MAX_FILE_BYTES } from "@alcove/protocol/attachments";
import { bytesExactly } from "@alcove/protocol/fields";
import { z } from "zod";
import type { Sodium } from "../ports/sodium";
import { KEY_BYTES, NONCE_BYTES, TAG_BYTES } from "./aead";
import { fromBase64, joinBytes, toBase64 } from "./bytes";

const HASH_BYTES = 32;
const SMALLEST_FILE = 1024;

/** What opens a sealed file. It travels only inside a sealed message. */
export const fileSecret = z.object({
	key: bytesExactly(KEY_BYTES),
	/** Every recipient learns the key. This hash stops one from sealing another file with it. */
	digest: bytesExactly(HASH_BYTES),
	size: z.int().min(0).max(MAX_FILE_BYTES),
});

export type FileSecret = z.infer<typeof fileSecret>;

type FileKey = Omit<FileSecret, "digest">;

/** Padmé: at most 12% more, and the length no longer singles out a known file. */
function paddedSize(size: number): number {
	if (size <= SMALLEST_FILE) return SMALLEST_FILE;
	const exponent = 31 - Math.clz32(size);
	const step = 2 ** (exponent - (32 - Math.clz32(exponent)));
	return Math.ceil(size / step) * step;
}

export function sealedSize(size: number): number {
	const padded = paddedSize(size);
	return padded + Math.ceil(padded / CHUNK_BYTES) * TAG_BYTES;
}

/** The part of the content that a chunk holds. Padding fills the rest of it. */
export function contentSpan(size: number, index: number): { start: number; length: number } {
	const start = Math.min(index * CHUNK_BYTES, size);
	return { start, length: Math.min(CHUNK_BYTES, size - start) };
}

export function newFileKey(sodium: Sodium, size: number): FileKey {
	return { key: toBase64(sodium, sodium.randombytes_buf(KEY_BYTES)), size };
}

// A key seals one file, once, so the index can be the nonce.
function placeOf(
	size: number,
	index: number,
): { nonce: Uint8Array; label: string; length: number } {
	const nonce = new Uint8Array(NONCE_BYTES);
	new DataView(nonce.buffer).setUint32(0, index, true);
	const { start, length } = chunkSpan(sealedSize(size), index);
	const isLast = start + length === sealedSize(size);
	return { nonce, label: `alcove/file/1/${isLast ? "last" : "more"}`, length };
}

export function sealChunk(
	sodium: Sodium,
	{ key, size }: FileKey,
	index: number,
	content: Uint8Array,
): Uint8Array {
	const { nonce, label, length } = placeOf(size, index);
	const padding = length - TAG_BYTES - content.length;
	const padded = padding === 0 ? content : joinBytes(content, new Uint8Array(padding));
	const keyBytes = fromBase64(sodium, key);
	return sodium.crypto_aead_xchacha20poly1305_ietf_encrypt(padded, label, null, nonce, keyBytes);
}

/** Null unless this was sealed as that very chunk of the file. */
export function openChunk(
	sodium: Sodium,
	{ key, size }: FileKey,
	index: number,
	sealed: Uint8Array,
): Uint8Array | null {
	const { nonce, label, length } = placeOf(size, index);
	if (sealed.length !== length) return null;
	try {
		return sodium
			.crypto_aead_xchacha20poly1305_ietf_decrypt(
				null,
				sealed,
				label,
				nonce,
				fromBase64(sodium, key),
			)
			.subarray(0, contentSpan(size, index).length);
	} catch {
		return null;
	}
}

export const hashChunk = (sodium: Sodium, sealed: Uint8Array): Uint8Array =>
	sodium.crypto_generichash(HASH_BYTES, sealed, null);

export const digestOf = (sodium: Sodium, chunkHashes: Uint8Array[]): string =>
	toBase64(sodium, hashChunk(sodium, joinBytes(...chunkHashes)));

function digestOfChunks(sodium: Sodium, chunks: Uint8Array[]): string {
	const hashes = chunks.map((chunk) => hashChunk(sodium, chunk));
	return digestOf(sodium, hashes);
}

/** For content that is small enough to hold whole, such as a group's picture. */
export function sealFile(
	sodium: Sodium,
	content: Uint8Array,
): { secret: FileSecret; sealed: Uint8Array } {
	const key = newFileKey(sodium, content.length);
	const chunks = chunkIndexes(sealedSize(key.size)).map((index) => {
		const { start, length } = contentSpan(key.size, index);
		return sealChunk(sodium, key, index, content.subarray(start, start + length));
	});
	const secret = { ...key, digest: digestOfChunks(sodium, chunks) };
	return { secret, sealed: joinBytes(...chunks) };
}

/** Null unless these are the very bytes that `sealFile` gave with this secret. */
export function openFile(
	sodium: Sodium,
	secret: FileSecret,
	sealed: Uint8Array,
): Uint8Array | null {
	if (sealed.length !== sealedSize(secret.size)) return null;
	const chunks = chunkIndexes(sealed.length).map((index) => {
		const { start, length } = chunkSpan(sealed.length, index);
		return sealed.subarray(start, start + length);
	});
	if (digestOfChunks(sodium, chunks) !== secret.digest) return null;
	const opened = chunks.map((chunk, index) => openChunk(sodium, secret, index, chunk));
	return opened.every((chunk) => chunk !== null) ? joinBytes(...opened) : null;
}
