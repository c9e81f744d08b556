import { type Cursor, MAILBOX_START } from "@alcove/protocol/mailbox";
import { liveValue, savedValue } from "./engine/definitions";

/** "connecting" covers only the first moments after start, so that no banner flashes. */
export type ConnectionStatus = "connecting" | "online" | "offline" | "version_mismatch";

export const connectionStatus = liveValue<ConnectionStatus>("connectionStatus", "connecting");

/** "expired" follows a 401 and lasts until `renewSession`; "gone" means the account was deleted. */
export type SessionStatus = "valid" | "expired" | "renewing" | "gone";

export const sessionStatus = liveValue<SessionStatus>("sessionStatus", "valid");

/** How far the server's clock is ahead of this device's, in milliseconds. */
export const clockSkew = savedValue("clockSkew", 0);

/** The last mailbox entry that this device has stored. */
export const mailboxCursor = savedValue<Cursor>("mailboxCursor", MAILBOX_START);

/** Changes when the server's database is restored. Null until a heartbeat has given it. */
export const serverGeneration = savedValue<string | null>("serverGeneration", null);

/** The server has asked the outbox to wait. */
export const isThrottled = liveValue("isThrottled", false);
