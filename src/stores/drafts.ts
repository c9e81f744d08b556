import { savedTable } from "./engine/definitions";

/** Text typed but not yet sent, by conversation. */
export const drafts = savedTable<string>("drafts");
