import { z } from "zod";
import type { Endpoint } from "./contract";
import { id, nothing } from "./fields";

const aboutUser = { params: z.object({ userId: id }), response: nothing };

export const putContact = {
	method: "PUT",
	path: "/contacts/:userId",
	...aboutUser,
} satisfies Endpoint;

/** Leaves a block in place. */
export const dropContact = {
	method: "DELETE",
	path: "/contacts/:userId",
	...aboutUser,
} satisfies Endpoint;

export const putBlock = { method: "PUT", path: "/blocks/:userId", ...aboutUser } satisfies Endpoint;

export const dropBlock = {
	method: "DELETE",
	path: "/blocks/:userId",
	...aboutUser,
} satisfies Endpoint;

/** "Only contacts can reach me". Everyone else gets `cannot_deliver`, as if blocked. */
export const putReach = {
	method: "PUT",
	path: "/me/reach",
	body: z.object({ contactsOnly: z.boolean() }),
	response: nothing,
} satisfies Endpoint;

/** For a device that has kept its keys but lost its data. */
export const listContacts = {
	method: "GET",
	path: "/contacts",
	response: z.object({
		contactIds: z.array(id),
		blockedIds: z.array(id),
		contactsOnly: z.boolean(),
	}),
} satisfies Endpoint;
