import { z } from "zod";
import type { Endpoint } from "./contract";
import { bytesUpTo, id, publicKey } from "./fields";
import { secureId, typedSecureId } from "./secure-id";
import { displayName } from "./text";

export const MAX_AVATAR_BYTES = 256 * 1024;
export const MAX_PROFILES_PER_REQUEST = 100;

const avatarJpeg = bytesUpTo(MAX_AVATAR_BYTES);

export const profile = z.object({
	id,
	secureId,
	displayName,
	avatarKey: id.nullable(),
	publicKey,
});

export type Profile = z.infer<typeof profile>;

/** Refuses with `unknown_user`, also while the owner has no display name yet. */
export const profileBySecureId = {
	method: "GET",
	path: "/users/by-secure-id/:id",
	params: z.object({ id: typedSecureId }),
	response: profile,
} satisfies Endpoint;

/** An id that is missing from the answer belongs to a deleted account. */
export const profilesById = {
	method: "POST",
	path: "/users/by-ids",
	body: z.object({ ids: z.array(id).min(1).max(MAX_PROFILES_PER_REQUEST) }),
	response: z.object({ profiles: z.array(profile) }),
} satisfies Endpoint;

/** A null avatar removes it; a missing one leaves it as it is. */
export const patchProfile = {
	method: "PATCH",
	path: "/me",
	body: z.object({ displayName, avatar: avatarJpeg.nullish() }),
	response: profile,
} satisfies Endpoint;

export const avatarByKey = {
	method: "GET",
	path: "/avatars/:key",
	params: z.object({ key: id }),
	response: z.object({ jpeg: avatarJpeg }),
} satisfies Endpoint;
