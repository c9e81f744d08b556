import { randomBytes, randomUUID } from "node:crypto";
import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { chunkIndexes, chunkSpan, SEALED_CHUNK_BYTES } from "@alcove/protocol/attachments";
import { readAttachment } from "@alcove/server/attachments/download";
import { chunkKey } from "@alcove/server/attachments/queries";
import { memoryBlobs } from "@/test/fakes/blobs";

test("a range gives its bytes whichever side of a chunk's edge it starts and ends on", async () => {
	const file = randomBytes(2 * SEALED_CHUNK_BYTES + 2);
	const [id, size_bytes] = [randomUUID(), file.length];
	const attachment = { id, object_key: id, owner_id: null, size_bytes, missing_chunks: [] };
	const blobs = memoryBlobs();
	const edges: number[] = [];
	for (const index of chunkIndexes(size_bytes)) {
		const { start, length } = chunkSpan(size_bytes, index);
		const chunk = file.subarray(start, start + length);
		await blobs.put(chunkKey(attachment, index), Readable.from(chunk), length);
		edges.push(start, start + length - 1);
	}

	for (const [index, start] of edges.entries()) {
		for (const end of edges.slice(index)) {
			const { content } = await readAttachment(blobs, attachment, `bytes=${start}-${end}`);
			const isExact = file.subarray(start, end + 1).equals(await buffer(content));
			expect({ start, end, isExact }).toEqual({ start, end, isExact: true });
		}
	}
});
