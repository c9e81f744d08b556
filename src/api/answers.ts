import { refusalSchema } from "@alcove/protocol/errors";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import type { z } from "zod";
import { AppError } from "../errors";

const LONGEST_WAIT_MS = 24 * 60 * 60 * 1000;

/** The message is left out: a server doesn't get to put its own words on the screen. */
export function errorFromRefusal(body: unknown): AppError {
	const refusal = refusalSchema.safeParse(body).data?.error;
	if (refusal?.code !== "rate_limited" || !refusal.retryAfterMs) {
		return new AppError(refusal?.code ?? "bad_response", { userIds: refusal?.userIds });
	}
	const retryAfterMs = Math.min(refusal.retryAfterMs, LONGEST_WAIT_MS);
	const wait = formatDistanceStrict(0, retryAfterMs, { roundingMethod: "ceil" });
	const message = `That’s more than this server allows for now. Try again in ${wait}.`;
	return new AppError("rate_limited", { message, retryAfterMs });
}

export function checkAnswer<Schema extends z.ZodType>(
	schema: Schema,
	body: unknown,
): z.output<Schema> {
	const answer = schema.safeParse(body);
	if (!answer.success) throw new AppError("bad_response");
	return answer.data;
}
