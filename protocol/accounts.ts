import { z } from "zod";
import type { Endpoint } from "./contract";
import { bytesExactly, id, nothing, publicKey } from "./fields";
import { secureId } from "./secure-id";

const token = z.string().min(1).max(200);
const challenge = z.string().min(1).max(200);

/** A server that has a join code refuses any other, or none, with `wrong_join_code`. */
export const registerAccount = {
	method: "POST",
	path: "/auth/anonymous",
	anonymous: true,
	body: z.object({ publicKey, joinCode: z.string().max(200).optional() }),
	response: z.object({ userId: id, secureId, token }),
} satisfies Endpoint;

/** Refuses with `account_gone` if there is no such account. */
export const requestChallenge = {
	method: "POST",
	path: "/auth/challenge",
	anonymous: true,
	body: z.object({ userId: id }),
	response: z.object({ challenge }),
} satisfies Endpoint;

/** Trades a signature over `challengeStatement` for a new token. */
export const renewToken = {
	method: "POST",
	path: "/auth/token",
	anonymous: true,
	body: z.object({ userId: id, challenge, signature: bytesExactly(64) }),
	response: z.object({ token }),
} satisfies Endpoint;

/** Starts with its purpose, so that a server can't have the key sign anything else. */
export function challengeStatement(userId: string, issuedChallenge: string): Uint8Array {
	return new TextEncoder().encode(`alcove/session/1\n${userId}\n${issuedChallenge}`);
}

export const eraseAccount = {
	method: "DELETE",
	path: "/me",
	response: nothing,
} satisfies Endpoint;

export const savePushToken = {
	method: "PUT",
	path: "/me/push-token",
	body: z.object({
		token: z.string().regex(/^[!-~]{1,512}$/),
		platform: z.enum(["ios", "android"]),
	}),
	response: nothing,
} satisfies Endpoint;

export const dropPushToken = {
	method: "DELETE",
	path: "/me/push-token",
	response: nothing,
} satisfies Endpoint;

/** Socket.IO's `auth`. A refused handshake's error has a RefusalBody as its `data`. */
export const handshake = z.object({
	token,
	version: z.int().optional(),
	/** From an earlier heartbeat. A server whose own has changed since refuses with `restored`. */
	generation: id.nullish(),
});
