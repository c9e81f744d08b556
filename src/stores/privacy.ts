import { savedValue } from "./engine/definitions";

export interface Privacy {
	/** These two work both ways: who doesn't send them doesn't see them. */
	readReceipts: boolean;
	typingIndicators: boolean;
	/** A copy of what the server holds. */
	contactsOnly: boolean;
}

export const privacy = savedValue<Privacy>("privacy", {
	readReceipts: true,
	typingIndicators: true,
	contactsOnly: false,
});
