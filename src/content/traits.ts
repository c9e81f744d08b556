import { id } from "@alcove/protocol/fields";
import { z } from "zod";
import type { PostTraits } from "../stores/messages";

const LONGEST_TIMER_SECONDS = 365 * 24 * 60 * 60;

export const timerSeconds = z.int().positive().max(LONGEST_TIMER_SECONDS);

/** What the schema of every post extends. */
export const postTraits = z.object({
	replyTo: id.optional(),
	isForwarded: z.boolean().optional(),
	expiresAfter: timerSeconds.optional(),
}) satisfies z.ZodType<PostTraits>;

/** The traits that a sender picks. The timer is the chat's. */
export type ChosenTraits = Omit<PostTraits, "expiresAfter">;
