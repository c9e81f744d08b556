import { Readable } from "node:stream";
import { chunkIndexes, chunkSpan } from "@alcove/protocol/attachments";
import parseRange from "range-parser";
import type { BlobStore, ByteRange } from "../blobs/blob-store";
import type { ByteReply } from "../feature";
import { Refusal } from "../refusal";
import { type Attachment, chunkKey } from "./queries";

/** Undefined means the whole file, which is how HTTP lets a server answer a header that it can't use. */
function rangeIn(header: string | undefined, size: number): ByteRange | undefined {
	if (!header?.startsWith("bytes=")) return undefined;
	const ranges = parseRange(size, header, { combine: true });
	if (ranges === -1) throw new Refusal("bad_range");
	return ranges !== -2 && ranges.length === 1 ? ranges[0] : undefined;
}

/** A way to open each blob that the range touches, at the part of it that is wanted. */
function piecesOf(
	blobs: BlobStore,
	attachment: Attachment,
	range: ByteRange,
): (() => Promise<Readable>)[] {
	return chunkIndexes(attachment.size_bytes).flatMap((index) => {
		const chunk = chunkSpan(attachment.size_bytes, index);
		const start = Math.max(range.start - chunk.start, 0);
		const end = Math.min(range.end - chunk.start, chunk.length - 1);
		if (start > end) return [];
		return async () => {
			const piece = await blobs.get(chunkKey(attachment, index), { start, end });
			if (!piece) throw new Refusal("not_found");
			return piece;
		};
	});
}

async function* inTurn(pieces: (() => Promise<Readable>)[]): AsyncIterable<Buffer> {
	for (const open of pieces) yield* await open();
}

export async function readAttachment(
	blobs: BlobStore,
	attachment: Attachment,
	rangeHeader: string | undefined,
): Promise<ByteReply> {
	const size = attachment.size_bytes;
	const range = rangeIn(rangeHeader, size);
	const pieces = piecesOf(blobs, attachment, range ?? { start: 0, end: size - 1 });
	const [openOnly] = pieces.length === 1 ? pieces : [];
	return {
		status: range ? 206 : 200,
		// With a Content-Length, a blob that lost its end would leave the client waiting for the rest.
		headers: {
			"accept-ranges": "bytes",
			...(range && { "content-range": `bytes ${range.start}-${range.end}/${size}` }),
		},
		content: openOnly ? await openOnly() : Readable.from(inTurn(pieces), { objectMode: false }),
	};
}
