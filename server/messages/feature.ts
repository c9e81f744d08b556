import { messageSend } from "@alcove/protocol/messages";
import pg from "pg";
import { type Feature, limited, onEvent } from "../feature";
import { Refusal } from "../refusal";
import { checkRetraction } from "./retraction";
import { prepareSend } from "./send";

/** Different senders hold different locks, so only the key can settle a race for one id. */
function explainTakenId(error: unknown): never {
	const isTaken = error instanceof pg.DatabaseError && error.constraint === "messages_pkey";
	throw isTaken ? new Refusal("conflict") : error;
}

const send = onEvent(messageSend, (services, senderId, message) =>
	services.mail
		.share({
			userIds: [senderId, ...message.envelopes.map((envelope) => envelope.recipientId)],
			claims: message.retracts ? [message.id, message.retracts] : [message.id],
			prepare: (transaction) => prepareSend(services, transaction, senderId, message),
		})
		.then((stamp) => ({ stamp }), explainTakenId),
);

export const messages: Feature = {
	events: [limited("sends", send)],
	checkSend: checkRetraction,
};
