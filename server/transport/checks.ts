import { WIRE_VERSION } from "@alcove/protocol/version";
import type { Logger } from "pino";
import type { z } from "zod";
import { isOutage } from "../db/outage";
import { Refusal } from "../refusal";

/** The value as its schema reads it, or a refusal that names the first field at fault. */
export function checked<Schema extends z.ZodType>(
	schema: Schema,
	value: unknown,
): z.output<Schema> {
	const result = schema.safeParse(value);
	if (result.success) return result.data;
	const [cause] = result.error.issues.map(({ path, message }) =>
		path.length > 0 ? `${path.join(".")}: ${message}` : message,
	);
	throw new Refusal("invalid_request", cause);
}

export function checkVersion(version: unknown): void {
	if (version === undefined || version === WIRE_VERSION || version === `${WIRE_VERSION}`) return;
	throw new Refusal("version_mismatch");
}

/** `during` is a route's pattern or an event's name, never anything that a client wrote. */
export function asRefusal(error: unknown, log: Logger, during: string | undefined): Refusal {
	if (error instanceof Refusal) return error;
	log.error({ error, during }, "failed");
	return new Refusal(isOutage(error) ? "unavailable" : "internal");
}
