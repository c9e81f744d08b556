/** Raised when an app and a server built from different sources can no longer talk. */
export const WIRE_VERSION = 1;

/** Carries WIRE_VERSION on REST calls; the socket handshake has it as `auth.version`. */
export const WIRE_VERSION_HEADER = "alcove-version";
