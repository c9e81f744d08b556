import type { Endpoint } from "@alcove/protocol/contract";
import { refusalSchema } from "@alcove/protocol/errors";
import { WIRE_VERSION } from "@alcove/protocol/version";
import { z } from "zod";
import type { Feature } from "../feature";

const BYTES = { "application/octet-stream": {} };

function describe(schema: z.ZodType): z.core.JSONSchema.BaseSchema {
	return z.toJSONSchema(schema, { io: "input", unrepresentable: "any" });
}

function json(schema: z.ZodType): object {
	return { "application/json": { schema: describe(schema) } };
}

function parametersOf(place: "path" | "query", fields: z.ZodObject = z.object({})): object[] {
	const { properties = {}, required = [] } = describe(fields);
	return Object.entries(properties).map(([name, schema]) => ({
		name,
		in: place,
		required: place === "path" || required.includes(name),
		schema,
	}));
}

function operationOf({ anonymous, params, query, body, bytes, response }: Endpoint): object {
	const content = bytes === "request" ? BYTES : body && json(body);
	return {
		security: anonymous ? [] : [{ token: [] }],
		parameters: [...parametersOf("path", params), ...parametersOf("query", query)],
		requestBody: content && { required: true, content },
		responses: {
			"2XX": { description: "Done", content: bytes === "response" ? BYTES : json(response) },
			default: { $ref: "#/components/responses/refusal" },
		},
	};
}

/** OpenAPI has no place for Socket.IO, so the events that clients emit go in an extension. */
export function openApiDocument(features: readonly Feature[]): Record<string, unknown> {
	const paths: Record<string, object> = {};
	for (const { endpoint } of features.flatMap(({ routes = [] }) => routes)) {
		const path = endpoint.path.replace(/:(\w+)/g, "{$1}");
		paths[path] = { ...paths[path], [endpoint.method.toLowerCase()]: operationOf(endpoint) };
	}
	const events = features
		.flatMap((feature) => feature.events ?? [])
		.map(({ event }) => [
			event.name,
			{ payload: describe(event.payload), reply: describe(event.reply) },
		]);
	return {
		openapi: "3.1.0",
		info: { title: "Alcove", version: `${WIRE_VERSION}` },
		paths,
		components: {
			securitySchemes: { token: { type: "http", scheme: "bearer" } },
			responses: { refusal: { description: "Refused", content: json(refusalSchema) } },
		},
		"x-socket-events": Object.fromEntries(events),
	};
}
