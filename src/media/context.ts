import type { ChunkApi } from "../api/chunks";
import type { Transaction } from "../stores/engine/transaction";
import type { Transfer } from "../stores/transfers";
import type { SyncContext } from "../sync/context";
import type { FileVault } from "./file-vault";

export interface MediaContext extends SyncContext {
	files: FileVault;
	chunkApi: ChunkApi;
}

/** Uploading or downloading. */
export interface Direction {
	/** One try, which picks up where the last one stopped. */
	move(context: MediaContext, transfer: Transfer, stop: AbortController): Promise<void>;
	succeed(tx: Transaction, transfer: Transfer): Promise<void>;
	giveUp(context: SyncContext, tx: Transaction, transfer: Transfer, error: unknown): Promise<void>;
}
