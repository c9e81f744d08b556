import type { z } from "zod";
import type { RefusalBody } from "./errors";

/** A REST call. The server mounts it and the client calls it from this one description. */
export interface Endpoint {
	method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
	path: string;
	/** Every other endpoint needs a bearer token. */
	anonymous?: true;
	/** The side whose body is a stream of bytes, not JSON. */
	bytes?: "request" | "response";
	params?: z.ZodObject;
	query?: z.ZodObject;
	body?: z.ZodType;
	response: z.ZodType;
}

type RequestPart = "params" | "query" | "body";

/** What a caller gives an endpoint. */
export type EndpointInput<E extends Endpoint> = {
	[Part in keyof E & RequestPart]: z.input<E[Part]>;
};

/** What the endpoint's handler gets, once checked. */
export type EndpointRequest<E extends Endpoint> = {
	[Part in keyof E & RequestPart]: z.output<E[Part]>;
};

export type EndpointResponse<E extends Endpoint> = z.output<E["response"]>;

/** A Socket.IO event that the client emits. */
export interface ClientEvent {
	name: string;
	payload: z.ZodType;
	reply: z.ZodType;
}

/** The argument of a client event's acknowledgement. */
export type Ack<Reply> = { reply: Reply } | RefusalBody;

/** A Socket.IO event that the server emits. */
export interface ServerEvent {
	name: string;
	payload: z.ZodType;
}
