import type { Reader } from "../../stores/engine/definitions";
import { messageKey } from "../../stores/messages";
import { type QueueEntry, queueOf } from "../../stores/outbox";
import { proposals } from "../../stores/proposals";
import { transfers } from "../../stores/transfers";
import { isHeld } from "../sealing/audience";

/** Messages overtake a file that is uploading, but a reaction to it would find nothing there. */
function waitsForUpload(reader: Reader, { conversationId, subjectId: id }: QueueEntry): boolean {
	return !!id && reader.get(transfers, messageKey({ conversationId, id }))?.direction === "up";
}

/**
 * What can go out now. A change to a group overtakes messages that can't go out before it: those on
 * hold, and those that a restored server won't take until it has the roster again.
 */
export function inSendingOrder(reader: Reader, conversationId: string): QueueEntry[] {
	const ready = queueOf(reader, conversationId).filter(
		(entry) => !isHeld(reader, entry) && !waitsForUpload(reader, entry),
	);
	const isRepair = ({ id }: QueueEntry): boolean => reader.get(proposals, id)?.isRepair === true;
	return [...ready.filter(isRepair), ...ready.filter((entry) => !isRepair(entry))];
}
