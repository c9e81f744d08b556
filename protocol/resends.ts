import { z } from "zod";
import type { ClientEvent } from "./contract";
import { bytesUpTo, id, nothing } from "./fields";
import { MAX_ENVELOPE_BYTES } from "./messages";

export const MAX_IDS_PER_REQUEST = 50;

/** The box holds the ids of the messages that didn't open. */
const request = z.object({ conversationId: id, box: bytesUpTo(MAX_ENVELOPE_BYTES) });

/** Dropped without an error if the author wouldn't get a message from the asker there. */
export const resendRequest = {
	name: "message:resend",
	payload: request.extend({ authorId: id }),
	reply: nothing,
} satisfies ClientEvent;

export const resendNews = request.extend({ type: z.literal("resend_wanted"), userId: id });

export type ResendWanted = z.infer<typeof resendNews>;
