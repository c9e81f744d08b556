import { liveTable, savedTable } from "./engine/definitions";

/** Text typed but not yet sent, by conversation. */
export const drafts = savedTable<string>("drafts");

/** The id of the message that the user's next post will quote, by conversation. */
export const replyDrafts = savedTable<string>("replyDrafts");

/** An edit under way, by conversation. Never on disk, where it could outlast its message. */
export const editDrafts = liveTable<{ id: string; text: string }>("editDrafts");
