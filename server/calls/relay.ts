import { createHmac } from "node:crypto";
import type { IceServer } from "@alcove/protocol/calls";
import type { Settings } from "../settings";

const CREDENTIAL_SECONDS = 10 * 60;

/** Credentials for coturn's `use-auth-secret`. They name one person in one call, but not who. */
export function iceServersFor({ turn }: Settings, callId: string, userId: string): IceServer[] {
	if (!turn) return [];
	const expiry = Math.floor(Date.now() / 1000) + CREDENTIAL_SECONDS;
	const alias = createHmac("sha256", turn.secret).update(callId).update(userId).digest("hex");
	const username = `${expiry}:${alias.slice(0, 16)}`;
	const credential = createHmac("sha1", turn.secret).update(username).digest("base64");
	return [{ urls: turn.urls, username, credential }];
}
