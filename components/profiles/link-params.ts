import { z } from "zod";

const text = z.string().optional().catch(undefined);

/** What a link says about a server. Anyone can write a link, so `next` must stay inside the app. */
export const linkParams = z
	.object({
		at: text,
		code: text,
		next: z.string().startsWith("/add/").optional().catch(undefined),
	})
	.transform(({ at, code, next }) => ({ address: at, joinCode: code, next }));
