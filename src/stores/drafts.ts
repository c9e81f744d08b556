import { savedTable } from "./engine/definitions";

/** Text typed but not yet sent, by conversation. */
export const drafts = savedTable<string>("drafts");

/** The id of the message that the user's next post will quote, by conversation. */
export const replyDrafts = savedTable<string>("replyDrafts");
