import { absentFrom } from "@alcove/protocol/roster";
import type { Peer } from "../../crypto/identity";
import { AppError } from "../../errors";
import { account } from "../../stores/account";
import type { Reader } from "../../stores/engine/definitions";
import { groups, type Roster } from "../../stores/groups";
import { memberTicks, recipientsAt } from "../../stores/member-ticks";
import type { Message, MessageRef } from "../../stores/messages";
import type { Parcel } from "../../stores/outbox";
import { hasLeft, othersIn } from "../../stores/participants";
import { proposals } from "../../stores/proposals";

interface Audience {
	recipients: Peer[];
	epoch?: number;
}

/**
 * Whether a message waits for the user to accept someone's changed key. A change to a group
 * doesn't, so that an admin can remove that very person.
 */
export function isHeld(reader: Reader, { id, conversationId }: MessageRef): boolean {
	if (reader.get(proposals, id) || hasLeft(reader, conversationId)) return false;
	return othersIn(reader, conversationId).some((person) => person.changedKey !== null);
}

/** In a group, the members who were there for a message. Only they may get its words in an edit. */
export function witnessesOf(reader: Reader, message: Message): string[] | undefined {
	const byMember = reader.get(memberTicks, message.conversationId);
	return byMember && recipientsAt(byMember, message);
}

/** A roster also goes to those whom it removes, and only under keys that an admin has listed. */
function audienceOfChange(reader: Reader, before: Roster | undefined, after: Roster): Audience {
	const userId = reader.value(account).id;
	const concerned = [...after.members, ...absentFrom(after.members, before?.members ?? [])];
	return { recipients: concerned.filter(({ id }) => id !== userId), epoch: after.epoch - 1 };
}

function wholeAudience(reader: Reader, { id, conversationId }: MessageRef): Audience {
	const group = reader.get(groups, conversationId);
	const proposal = reader.get(proposals, id);
	if (proposal) return audienceOfChange(reader, group, proposal.roster);
	// Still sent, to nobody: only the server knows whether an earlier try got through.
	if (hasLeft(reader, conversationId)) return { recipients: [], epoch: group?.epoch };

	const recipients = othersIn(reader, conversationId);
	if (!group && recipients.length === 0) throw new AppError("cannot_deliver");
	return { recipients, epoch: group?.epoch };
}

/** Whom a parcel goes to if it is sent now. That can change from one try to the next. */
export function audienceOf(reader: Reader, { label, onlyFor, resend }: Parcel): Audience {
	const { recipients, epoch } = wholeAudience(reader, label);
	const meant = recipients
		.filter(({ id }) => !onlyFor || onlyFor.includes(id))
		.filter(({ publicKey }) => !resend || resend.publicKey === publicKey);
	return { recipients: meant.map(({ id, publicKey }) => ({ id, publicKey })), epoch };
}
