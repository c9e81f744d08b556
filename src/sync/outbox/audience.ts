import type { Peer } from "../../crypto/identity";
import { AppError } from "../../errors";
import type { Reader } from "../../stores/engine/definitions";
import { othersIn } from "../../stores/participants";

/** Whom a message is sealed for. It is sealed afresh if any of this changes before it is sent. */
export interface Audience {
	recipients: Peer[];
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
