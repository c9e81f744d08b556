import { z } from "zod";
import type { Endpoint } from "./contract";

/** Shows that an address is an Alcove server's. It answers an app of any version. */
export const aboutServer = {
	method: "GET",
	path: "/about",
	anonymous: true,
	response: z.object({
		product: z.literal("alcove"),
		version: z.int(),
		needsJoinCode: z.boolean(),
		/** The server's clock, in milliseconds. */
		now: z.number(),
	}),
} satisfies Endpoint;
