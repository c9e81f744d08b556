import { messageSend } from "@alcove/protocol/messages";
import { type Feature, onEvent } from "../feature";
import { checkRetraction } from "./retraction";
import { prepareSend } from "./send";

export const messages: Feature = {
	events: [
		onEvent(messageSend, async ({ mail, features }, senderId, message) => ({
			stamp: await mail.share({
				userIds: [senderId, ...message.envelopes.map((envelope) => envelope.recipientId)],
				claims: message.retracts ? [message.id, message.retracts] : [message.id],
				prepare: (transaction) => prepareSend(features, transaction, senderId, message),
			}),
		})),
	],
	checkSend: checkRetraction,
};
