import { absentFrom } from "@alcove/protocol/roster";
import type { Peer } from "../../crypto/identity";
import { AppError } from "../../errors";
import { account } from "../../stores/account";
import type { Reader } from "../../stores/engine/definitions";
import { groups, type Roster } from "../../stores/groups";
import type { MessageRef } from "../../stores/messages";
import { type QueueEntry, queueOf } from "../../stores/outbox";
import { hasLeft, othersIn } from "../../stores/participants";
import { proposals } from "../../stores/proposals";

/** Whom a message is sealed for. It is sealed afresh if any of this changes before it is sent. */
export interface Audience {
	recipients: Peer[];
	epoch?: number;
}

const asPeer = ({ id, publicKey }: Peer): Peer => ({ id, publicKey });

/**
 * Whether a message waits for the user to accept someone's changed key. A change to a group
 * doesn't, so that an admin can remove that very person.
 */
export function isHeld(reader: Reader, { id, conversationId }: MessageRef): boolean {
	if (reader.get(proposals, id) || hasLeft(reader, conversationId)) return false;
	return othersIn(reader, conversationId).some((person) => person.changedKey !== null);
}

/**
 * A change to a group overtakes messages that can't go out before it: those on hold, and those that
 * a restored server won't take until it has the roster again.
 */
export function inSendingOrder(reader: Reader, conversationId: string): QueueEntry[] {
	const ready = queueOf(reader, conversationId).filter((entry) => !isHeld(reader, entry));
	const isRepair = ({ id }: QueueEntry): boolean => reader.get(proposals, id)?.isRepair === true;
	return [...ready.filter(isRepair), ...ready.filter((entry) => !isRepair(entry))];
}

/** A roster also goes to those whom it removes, and only under keys that an admin has listed. */
function audienceOfChange(reader: Reader, before: Roster | undefined, after: Roster): Audience {
	const userId = reader.value(account).id;
	const concerned = [...after.members, ...absentFrom(after.members, before?.members ?? [])];
	return {
		recipients: concerned.filter(({ id }) => id !== userId).map(asPeer),
		epoch: after.epoch - 1,
	};
}

export function audienceOf(reader: Reader, { id, conversationId }: MessageRef): Audience {
	const group = reader.get(groups, conversationId);
	const proposal = reader.get(proposals, id);
	if (proposal) return audienceOfChange(reader, group, proposal.roster);
	// Still sent, to nobody: only the server knows whether an earlier try got through.
	if (hasLeft(reader, conversationId)) return { recipients: [], epoch: group?.epoch };

	const recipients = othersIn(reader, conversationId).map(asPeer);
	if (!group && recipients.length === 0) throw new AppError("cannot_deliver");
	return { recipients, epoch: group?.epoch };
}
