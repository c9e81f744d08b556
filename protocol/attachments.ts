/** Before encryption. */
export const MAX_FILE_BYTES = 100 * 1024 * 1024;

/** A file is sealed, stored and moved in chunks of this much content. */
export const CHUNK_BYTES = 1024 * 1024;

/** A whole chunk with its Poly1305 tag. */
export const SEALED_CHUNK_BYTES = CHUNK_BYTES + 16;

export const countChunks = (sealedBytes: number): number =>
	Math.ceil(sealedBytes / SEALED_CHUNK_BYTES);

/** Where a chunk lies in a sealed file. */
export function chunkSpan(sealedBytes: number, index: number): { start: number; length: number } {
	const start = index * SEALED_CHUNK_BYTES;
	return { start, length: Math.min(SEALED_CHUNK_BYTES, sealedBytes - start) };
}
