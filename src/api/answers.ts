import { refusalSchema } from "@alcove/protocol/errors";
import type { z } from "zod";
import { AppError } from "../errors";

/** Only the code is taken: a server doesn't get to put its own words on the screen. */
export function errorFromRefusal(body: unknown): AppError {
	return new AppError(refusalSchema.safeParse(body).data?.error.code ?? "bad_response");
}

export function checkAnswer<Schema extends z.ZodType>(
	schema: Schema,
	body: unknown,
): z.output<Schema> {
	const answer = schema.safeParse(body);
	if (!answer.success) throw new AppError("bad_response");
	return answer.data;
}
