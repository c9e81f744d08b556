import { v5 as nameBasedUuid } from "uuid";
import { z } from "zod";
import type { Endpoint } from "./contract";
import { id } from "./fields";

const DIRECT_NAMESPACE = "3d0f6c1e-8a52-4b7d-9e14-a1c07e5b62f9";

/**
 * Derived from the pair, so two people who start at once get one conversation,
 * and a device can tell whose chat a message belongs to without asking the server.
 */
export function directConversationId(oneUserId: string, otherUserId: string): string {
	return nameBasedUuid([oneUserId, otherUserId].sort().join(), DIRECT_NAMESPACE);
}

/** Safe to repeat, and blind to blocks. Refuses with `cannot_deliver` if there is no such user. */
export const openDirectConversation = {
	method: "POST",
	path: "/conversations/direct",
	body: z.object({ userId: id }),
	response: z.object({ id }),
} satisfies Endpoint;
