import { z } from "zod";
import type { Endpoint } from "./contract";
import { bytesExactly, id, nothing, publicKey } from "./fields";
import { MAX_RECIPIENTS } from "./messages";

/** As many as the server keeps for one account: enough for everyone in a full group. */
export const MAX_ONE_TIME_PREKEYS = 50;
export const KEY_ID_BYTES = 9;

const keyId = bytesExactly(KEY_ID_BYTES);

/** A key goes by its first bytes. Both are in base64, where nine bytes are twelve whole digits. */
export const keyIdOf = (key: string): string => key.slice(0, (KEY_ID_BYTES / 3) * 4);

const prekey = z.object({
	/** An X25519 key followed by an ML-KEM-768 encapsulation key. */
	publicKey: bytesExactly(32 + 1184),
	signature: bytesExactly(64),
});

export type Prekey = z.infer<typeof prekey>;

const bundle = z.object({
	userId: id,
	identityKey: publicKey,
	/** Its ML-KEM half is the last-resort key, used when there is no one-time prekey. */
	signed: prekey,
	oneTime: prekey.nullable(),
});

export type PrekeyBundle = z.infer<typeof bundle>;

/** What the server would still hand out for this account. */
export const offeredPrekeys = {
	method: "GET",
	path: "/me/prekeys",
	response: z.object({ signedId: keyId.nullable(), oneTimeIds: z.array(keyId) }),
} satisfies Endpoint;

export const changePrekeys = {
	method: "PATCH",
	path: "/me/prekeys",
	body: z.object({
		signed: prekey.optional(),
		addOneTime: z.array(prekey).max(MAX_ONE_TIME_PREKEYS).default([]),
		dropOneTime: z.array(keyId).max(MAX_ONE_TIME_PREKEYS).default([]),
	}),
	response: nothing,
} satisfies Endpoint;

/** Blind to blocks. Someone who has no account or no prekeys is missing from the answer. */
export const claimPrekeys = {
	method: "POST",
	path: "/prekeys/claim",
	body: z.object({ userIds: z.array(id).min(1).max(MAX_RECIPIENTS) }),
	response: z.object({ bundles: z.array(bundle) }),
} satisfies Endpoint;
