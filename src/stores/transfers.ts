import { type Attachment, type FileMessage, hasFile } from "./attachments";
import { liveTable, savedTable } from "./engine/definitions";
import type { Transaction } from "./engine/transaction";
import { type Message, type MessageRef, messageKey } from "./messages";
import { queue } from "./outbox";
import { findMessage } from "./places";

export interface Transfer extends MessageRef {
	direction: "up" | "down";
	/** Its message's, for the order. */
	stamp: number;
	file: Attachment;
}

/** Files on their way, by message key. Removing a row stops its transfer. */
export const transfers = savedTable<Transfer>("transfers");

/** In whole percent, by message key. */
export const transferProgress = liveTable<number>("transferProgress");

/** Chunks on disk that belong to no message, by message key. Those being sealed may yet get one. */
export const strayFiles = savedTable<MessageRef & { isBeingSealed: boolean }>("strayFiles");

/** The ids of attachments that the server is still keeping for this device, to no purpose. */
export const owedReleases = savedTable<string>("owedReleases");

export function oweRelease(tx: Transaction, { id }: Attachment): void {
	tx.put(owedReleases, id, id);
}

export function addTransfer(
	tx: Transaction,
	direction: Transfer["direction"],
	{ conversationId, id, stamp, body }: FileMessage,
): void {
	const transfer = { conversationId, id, stamp, direction, file: body.file };
	tx.put(transfers, messageKey(transfer), transfer);
}

/** Takes a queued message out of the queue until its file is uploaded, so that it holds up no text. */
export async function uploadFirst(tx: Transaction, ref: MessageRef): Promise<void> {
	const message = await findMessage(tx, ref);
	if (!hasFile(message)) return;
	tx.put(queue, message.id, undefined);
	addTransfer(tx, "up", message);
}

/**
 * Runs for every message that changes. If it has no file by the end of the transaction, however
 * that came about, the file's transfer stops and its chunks go from the disk.
 */
export function trackFile(tx: Transaction, message: Message): void {
	if (!hasFile(message)) return;
	const { conversationId, id, body, unsent } = message;
	const key = messageKey(message);
	tx.finishWith(`file/${key}`, async () => {
		const current = await findMessage(tx, message);
		if (current?.unsent?.state === "refused") oweRelease(tx, body.file);
		if (hasFile(current)) return;
		tx.put(transfers, key, undefined);
		tx.put(strayFiles, key, { conversationId, id, isBeingSealed: false });
		if (unsent || body.presence !== "here") oweRelease(tx, body.file);
	});
}
