import { chunkSpan } from "@alcove/protocol/attachments";
import { sealedSize } from "../crypto/file";
import { AppError } from "../errors";
import type { UploadRequest } from "../ports/files";
import { messageKey } from "../stores/messages";
import { type Transfer, transferProgress } from "../stores/transfers";
import type { SyncContext } from "../sync/context";

const CHUNKS_IN_FLIGHT = 3;

type MoveChunk = (
	index: number,
	watch: Pick<UploadRequest, "signal" | "onProgress">,
) => Promise<void>;

/**
 * Moves a few chunks at a time and publishes the progress. A slow link may take as long as it
 * needs; only one that moves nothing times out. Settles once nothing is in flight any more.
 */
export async function moveChunks(
	{ store, timing }: SyncContext,
	transfer: Transfer,
	indexes: number[],
	stop: AbortController,
	move: MoveChunk,
): Promise<void> {
	const total = sealedSize(transfer.file.size);
	const lengthOf = (index: number): number => chunkSpan(total, index).length;
	const waiting = [...indexes];
	let remaining = indexes.reduce((sum, index) => sum + lengthOf(index), 0);
	let stallTimer: ReturnType<typeof setTimeout> | undefined;
	let published: number | undefined;
	let firstError: unknown;

	function fail(error: unknown): void {
		firstError ??= error;
		stop.abort();
	}

	function advance(bytes: number): void {
		clearTimeout(stallTimer);
		if (stop.signal.aborted) return;
		stallTimer = setTimeout(() => fail(new AppError("timeout")), timing.timeout);
		remaining -= bytes;
		const percent = Math.floor(100 * (1 - remaining / total));
		if (percent !== published) store.put(transferProgress, messageKey(transfer), percent);
		published = percent;
	}

	async function moveOne(index: number): Promise<void> {
		let counted = 0;
		function onProgress(bytes: number): void {
			if (bytes <= counted) return;
			advance(bytes - counted);
			counted = bytes;
		}
		await move(index, { signal: stop.signal, onProgress });
		onProgress(lengthOf(index));
	}

	async function work(): Promise<void> {
		for (let index = waiting.shift(); index !== undefined; index = waiting.shift()) {
			if (stop.signal.aborted) throw new AppError("offline");
			await moveOne(index);
		}
	}

	advance(0);
	await Promise.all(Array.from({ length: CHUNKS_IN_FLIGHT }, () => work().catch(fail)));
	clearTimeout(stallTimer);
	if (firstError) throw firstError;
}
