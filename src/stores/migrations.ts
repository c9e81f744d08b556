import type { Migration } from "./engine/store";

/** One step for each change to a released format, oldest first. They run in one transaction. */
export const migrations: Migration[] = [];
