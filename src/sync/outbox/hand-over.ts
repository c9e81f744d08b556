import { postRoster } from "@alcove/protocol/groups";
import { messageSend, type SealedMessage } from "@alcove/protocol/messages";
import type { Parcel } from "../../stores/outbox";
import type { SyncContext } from "../context";

/** A change to a group takes a call of its own, because the server stores more than the message. */
export function handOver(
	{ link, rest }: SyncContext,
	message: SealedMessage & Parcel["label"],
): Promise<{ stamp: number }> {
	const { roster, epoch = 0 } = message;
	if (roster) return rest(postRoster, { body: { ...message, roster, epoch } });
	return link.requestPatiently(messageSend, message);
}
