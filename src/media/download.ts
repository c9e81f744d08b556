import { chunkIndexes, chunkSpan } from "@alcove/protocol/attachments";
import { digestOf, hashChunk, sealedSize } from "../crypto/file";
import { AppError, type ErrorCode, hasCode, isFinal } from "../errors";
import { hasFile, type Presence } from "../stores/attachments";
import type { Transaction } from "../stores/engine/transaction";
import { updateMessage } from "../stores/history";
import type { MessageRef } from "../stores/messages";
import { findMessage } from "../stores/places";
import { oweRelease, type Transfer } from "../stores/transfers";
import type { Direction, MediaContext } from "./context";
import { moveChunks } from "./move-chunks";

export async function setPresence(
	tx: Transaction,
	ref: MessageRef,
	presence: Presence,
): Promise<void> {
	const message = await findMessage(tx, ref);
	if (hasFile(message)) await updateMessage(tx, ref, { body: { ...message.body, presence } });
}

/** Fetches what an earlier try didn't, and checks the whole against the message's digest. */
async function fetchChunks(
	context: MediaContext,
	transfer: Transfer,
	stop: AbortController,
): Promise<void> {
	const { sodium, files, chunkApi } = context;
	const total = sealedSize(transfer.file.size);
	const hashes: Uint8Array[] = [];
	await moveChunks(context, transfer, chunkIndexes(total), stop, async (index, watch) => {
		const span = chunkSpan(total, index);
		let chunk = await files.read(transfer, index);
		if (chunk?.length !== span.length) {
			chunk = await chunkApi.get(transfer.file.id, span, watch);
			await files.write(transfer, index, chunk);
		}
		hashes[index] = hashChunk(sodium, chunk);
	});
	if (digestOf(sodium, hashes) !== transfer.file.digest) throw new AppError("file_damaged");
}

function reasonOf(error: unknown): ErrorCode {
	if (hasCode(error, "not_found")) return "file_expired";
	if (hasCode(error, "bad_range")) return "file_damaged";
	return error instanceof AppError ? error.code : "storage_failed";
}

export const download: Direction = {
	async move(context, transfer, stop) {
		try {
			await fetchChunks(context, transfer, stop);
		} catch (error) {
			if (isFinal(error)) await context.files.remove(transfer);
			throw error;
		}
	},
	succeed(tx, transfer) {
		oweRelease(tx, transfer.file);
		return setPresence(tx, transfer, "here");
	},
	giveUp: (_, tx, transfer, error) => setPresence(tx, transfer, reasonOf(error)),
};
