import { chunkSpan } from "@alcove/protocol/attachments";
import type { Watch } from "../api/chunks";
import { sealedSize } from "../crypto/file";
import { AppError } from "../errors";
import { messageKey } from "../stores/messages";
import { type Transfer, transferProgress } from "../stores/transfers";
import type { SyncContext } from "../sync/context";

const CHUNKS_IN_FLIGHT = 3;
// Each report redraws a bubble, and bytes can arrive hundreds of times a second.
const REPORT_INTERVAL_MS = 100;

/**
 * Moves a few chunks at a time and reports the progress. A slow link may take as long as it
 * needs; only one that moves nothing times out. Settles once nothing is in flight any more.
 */
export async function moveChunks(
	{ store, timing }: SyncContext,
	transfer: Transfer,
	indexes: number[],
	stop: AbortController,
	move: (index: number, watch: Watch) => Promise<void>,
): Promise<void> {
	const { signal } = stop;
	const total = sealedSize(transfer.file.size);
	const lengthOf = (index: number): number => chunkSpan(total, index).length;
	const waiting = [...indexes];
	let remaining = indexes.reduce((sum, index) => sum + lengthOf(index), 0);
	let idleMs = 0;
	let firstError: unknown;

	function report(): void {
		const percent = Math.floor((100 * (total - remaining)) / total);
		store.put(transferProgress, messageKey(transfer), percent);
	}

	function fail(error: unknown): void {
		firstError ??= error;
		if (!signal.aborted) report();
		stop.abort();
	}

	async function moveOne(index: number): Promise<void> {
		let counted = 0;
		function onProgress(bytes: number): void {
			if (bytes <= counted) return;
			remaining -= bytes - counted;
			counted = bytes;
			idleMs = 0;
		}
		await move(index, { signal, onProgress });
		onProgress(lengthOf(index));
	}

	async function work(): Promise<void> {
		for (let index = waiting.shift(); index !== undefined; index = waiting.shift()) {
			if (signal.aborted) throw new AppError("offline");
			await moveOne(index);
		}
	}

	const reporting = setInterval(() => {
		idleMs += REPORT_INTERVAL_MS;
		if (idleMs > timing.timeout) fail(new AppError("timeout"));
		else report();
	}, REPORT_INTERVAL_MS);
	signal.addEventListener("abort", () => clearInterval(reporting));
	await Promise.all(Array.from({ length: CHUNKS_IN_FLIGHT }, () => work().catch(fail)));
	clearInterval(reporting);
	if (firstError) throw firstError;
}
