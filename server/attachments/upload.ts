import type { IncomingMessage } from "node:http";
import { chunkIndexes, chunkSpan, MAX_SEALED_BYTES } from "@alcove/protocol/attachments";
import { sql } from "kysely";
import type { Services } from "../feature";
import { Refusal } from "../refusal";
import { eraseDue } from "./erasure";
import { attachmentFor, chunkKey, NOW, TOMORROW } from "./queries";

// If a crash forgets a chunk, it is asked for again. The commit of its message flushes all before it.
const WITHOUT_FLUSH = sql`set_config('synchronous_commit', 'off', true)`.as("unflushed");

/** Starts an upload or picks it up again, and gives the chunks that it still lacks. */
export async function startUpload(
	services: Services,
	ownerId: string,
	id: string,
	sizeBytes: number,
): Promise<number[]> {
	if (sizeBytes > MAX_SEALED_BYTES) throw new Refusal("file_too_large");
	const upload = await services.database.db
		.insertInto("attachments")
		.values({
			id,
			owner_id: ownerId,
			size_bytes: sizeBytes,
			missing_chunks: chunkIndexes(sizeBytes),
			erase_at: TOMORROW,
		})
		.onConflict((conflict) =>
			conflict
				.column("id")
				.doUpdateSet({ erase_at: sql`greatest(attachments.erase_at, excluded.erase_at)` })
				.where("attachments.owner_id", "=", ownerId)
				.where("attachments.size_bytes", "=", sizeBytes)
				.where("attachments.erase_at", ">", NOW),
		)
		.returning("missing_chunks")
		.executeTakeFirst();
	if (upload) return upload.missing_chunks;

	// An upload that lapsed holds its id until it is swept.
	if ((await eraseDue(services, { id })) === 0) throw new Refusal("conflict");
	return startUpload(services, ownerId, id, sizeBytes);
}

/** Node holds a body to its Content-Length, so checking that header bounds what is stored. */
function checkLength({ headers }: IncomingMessage, length: number): void {
	const declared = Number(headers["content-length"]);
	if (declared === length) return;
	const code = declared > length ? "too_large" : "invalid_request";
	throw new Refusal(code, `Content-Length: Expected ${length} bytes for this chunk`);
}

export async function storeChunk(
	{ database, blobs, limits }: Services,
	ownerId: string,
	{ id, index }: { id: string; index: number },
	request: IncomingMessage,
): Promise<void> {
	const upload = await attachmentFor(database, id, ownerId);
	if (upload.owner_id !== ownerId) throw new Refusal("not_found");
	const { length } = chunkSpan(upload.size_bytes, index);
	if (length <= 0) throw new Refusal("invalid_request", "index: The file has no such chunk");
	checkLength(request, length);
	if (!upload.missing_chunks.includes(index)) return;

	await limits.spend("uploadBytes", ownerId, length);
	await blobs.put(chunkKey(upload, index), request, length).catch((error: unknown) => {
		throw request.errored ? new Refusal("invalid_request", "The chunk was cut short.") : error;
	});
	const noted = await database.db
		.updateTable("attachments")
		.set({ missing_chunks: sql`array_remove(missing_chunks, ${index})` })
		.where("id", "=", id)
		.where("object_key", "=", upload.object_key)
		.where("erase_at", ">", NOW)
		.returning(WITHOUT_FLUSH)
		.executeTakeFirst();
	if (noted) return;

	// It was erased while this chunk was arriving.
	await blobs.delete(chunkKey(upload, index));
	throw new Refusal("not_found");
}
