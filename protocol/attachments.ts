import { z } from "zod";
import type { Endpoint } from "./contract";
import { id, nothing } from "./fields";

/** Before encryption. */
export const MAX_FILE_BYTES = 100 * 1024 * 1024;

/** A file is sealed, stored and moved in chunks of this much content. */
export const CHUNK_BYTES = 1024 * 1024;

/** A whole chunk with its Poly1305 tag. */
export const SEALED_CHUNK_BYTES = CHUNK_BYTES + 16;

export function chunkIndexes(sealedBytes: number): number[] {
	return Array.from({ length: Math.ceil(sealedBytes / SEALED_CHUNK_BYTES) }, (_, index) => index);
}

/** Where a chunk lies in a sealed file. */
export function chunkSpan(sealedBytes: number, index: number): { start: number; length: number } {
	const start = index * SEALED_CHUNK_BYTES;
	return { start, length: Math.min(SEALED_CHUNK_BYTES, sealedBytes - start) };
}

const MAX_CHUNKS = MAX_FILE_BYTES / CHUNK_BYTES;

export const MAX_SEALED_BYTES = MAX_CHUNKS * SEALED_CHUNK_BYTES;

const chunkIndex = z.int().min(0).lt(MAX_CHUNKS);

/** Gives the upload target. Asking again with the same id says which chunks are still missing. */
export const openUpload = {
	method: "POST",
	path: "/attachments",
	body: z.object({ id, sizeBytes: z.int().positive() }),
	response: z.object({
		id,
		/** Each chunk goes to this path, followed by a slash and its index. */
		uploadPath: z.string().startsWith("/"),
		missingChunks: z.array(chunkIndex).max(MAX_CHUNKS),
	}),
} satisfies Endpoint;

export const putChunk = {
	method: "PUT",
	path: "/attachments/:id/chunks/:index",
	bytes: "request",
	params: z.object({ id, index: z.string().regex(/^\d+$/).transform(Number).pipe(chunkIndex) }),
	response: nothing,
} satisfies Endpoint;

/** For the sender and the recipients of its message. Takes one range in a Range header. */
export const getAttachment = {
	method: "GET",
	path: "/attachments/:id",
	bytes: "response",
	params: z.object({ id }),
	response: z.unknown(),
} satisfies Endpoint;

/** The caller no longer needs it: a recipient has stored or deleted it, or a sender gave up. */
export const releaseAttachment = {
	method: "DELETE",
	path: "/attachments/:id",
	params: z.object({ id }),
	response: nothing,
} satisfies Endpoint;
