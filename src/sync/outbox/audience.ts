import type { Peer } from "../../crypto/identity";
import { AppError } from "../../errors";
import { chats } from "../../stores/chats";
import type { Reader } from "../../stores/engine/definitions";
import { type Person, people } from "../../stores/people";

/** Whom a message is sealed for. It is sealed afresh if any of this changes before it is sent. */
export interface Audience {
	recipients: Peer[];
}

function othersIn(reader: Reader, conversationId: string): Person[] {
	const peerId = reader.get(chats, conversationId)?.peerId;
	const peer = peerId && reader.get(people, peerId);
	return peer ? [peer] : [];
}

/** Whether sending waits for the user to accept someone's changed key. */
export function isHeld(reader: Reader, conversationId: string): boolean {
	return othersIn(reader, conversationId).some((person) => person.changedKey !== null);
}

export function audienceOf(reader: Reader, conversationId: string): Audience {
	const others = othersIn(reader, conversationId);
	if (others.length === 0) throw new AppError("cannot_deliver");
	return { recipients: others.map(({ id, publicKey }) => ({ id, publicKey })) };
}
