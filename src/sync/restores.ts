import { serverGeneration } from "../stores/connection";
import type { Transaction } from "../stores/engine/transaction";
import type { SyncContext } from "./context";

/**
 * A server that was restored from a backup refuses a handshake made for its earlier generation.
 * So `recover` runs before this device can send anything that would overtake what was lost.
 */
export function recoverFromRestores(
	{ store, link, tasks }: SyncContext,
	recover: (tx: Transaction) => Promise<void>,
): void {
	const recoverNow = tasks.chore("recovering from a restore", async () => {
		if (!store.value(serverGeneration)) return;
		await store.transact((tx) => {
			tx.set(serverGeneration, null);
			return recover(tx);
		});
		link.dial();
	});
	link.onDown((refusal) => refusal?.code === "restored" && recoverNow());
}
