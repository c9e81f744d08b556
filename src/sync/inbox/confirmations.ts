import { type PlacedEntry, receiptDelivered } from "@alcove/protocol/mailbox";
import { mailboxCursor } from "../../stores/connection";
import type { Connection } from "../connection";
import type { SyncContext } from "../context";
import { askForResends } from "../resends/ask";

export const RECEIPTS_PER_CONFIRMATION = 50;

/**
 * Tells the server how far this device has stored its mailbox. Returns the function to call with
 * what was just stored. Nobody waits to hear that a receipt arrived, so those wait for a heartbeat.
 */
export function startConfirming(
	context: SyncContext,
	connection: Connection,
): (stored: PlacedEntry[]) => void {
	const { store, link, tasks } = context;
	let confirmed = 0;
	const unconfirmed = (): number => Math.abs(store.value(mailboxCursor).position - confirmed);

	const confirm = tasks.chore("confirming delivery", async () => {
		const cursor = store.value(mailboxCursor);
		if (!link.isUp() || cursor.position === 0) return;
		await askForResends(context);
		await link.request(receiptDelivered, cursor);
		confirmed = cursor.position;
	});

	connection.onHeartbeat(() => unconfirmed() > 0 && confirm());
	return (stored) => {
		const onlyReceipts = stored.length > 0 && stored.every(({ type }) => type === "receipt");
		if (!onlyReceipts || unconfirmed() >= RECEIPTS_PER_CONFIRMATION) confirm();
	};
}
