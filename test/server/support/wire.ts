import type {
	Ack,
	ClientEvent,
	Endpoint,
	EndpointInput,
	EndpointResponse,
} from "@alcove/protocol/contract";
import { REFUSALS, refusalSchema } from "@alcove/protocol/errors";
import { io, type Socket } from "socket.io-client";
import type { z } from "zod";

interface RawInput {
	params?: object;
	query?: object;
	body?: unknown;
}

/** An error with the refusal's `code`, and its exact bytes as `text`. */
function refused(text: string): Error & { code: keyof typeof REFUSALS } {
	const { code, message } = refusalSchema.parse(JSON.parse(text)).error;
	return Object.assign(new Error(message), { code, text });
}

export async function readReply(response: Response): Promise<unknown> {
	const text = await response.text();
	if (response.ok)
		return response.headers.get("content-type")?.includes("json") ? JSON.parse(text) : text;
	const error = refused(text);
	expect(response.status).toBe(REFUSALS[error.code].status);
	throw error;
}

export async function callRaw(
	url: string,
	token: string | undefined,
	endpoint: Endpoint,
	input: RawInput,
): Promise<unknown> {
	const params = new Map(Object.entries(input.params ?? {}));
	const path = endpoint.path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params.get(name)));
	const query = new URLSearchParams(Object.entries(input.query ?? {}));
	return readReply(
		await fetch(`${url}${path}?${query}`, {
			method: endpoint.method,
			headers: {
				"content-type": "application/json",
				...(token && { authorization: `Bearer ${token}` }),
			},
			body: Buffer.isBuffer(input.body) ? new Uint8Array(input.body) : JSON.stringify(input.body),
		}),
	);
}

export async function call<E extends Endpoint>(
	url: string,
	token: string | undefined,
	endpoint: E,
	input: EndpointInput<E>,
): Promise<EndpointResponse<E>> {
	const reply = await callRaw(url, token, endpoint, input as RawInput);
	return endpoint.response.parse(reply) as EndpointResponse<E>;
}

export function openSocket(url: string, auth: object): Promise<Socket> {
	const socket = io(url, { auth, transports: ["websocket"], reconnection: false, forceNew: true });
	return new Promise((resolve, reject) => {
		socket.on("connect", () => resolve(socket));
		socket.on("connect_error", (error) => {
			reject("data" in error ? refused(JSON.stringify(error.data)) : error);
		});
	});
}

export async function emitRaw(socket: Socket, name: string, ...args: unknown[]): Promise<unknown> {
	const ack: Ack<unknown> = await socket.emitWithAck(name, ...args);
	if ("error" in ack) throw refused(JSON.stringify(ack));
	return ack.reply;
}

export async function emit<E extends ClientEvent>(
	socket: Socket,
	event: E,
	payload: z.input<E["payload"]>,
): Promise<z.output<E["reply"]>> {
	return event.reply.parse(await emitRaw(socket, event.name, payload)) as z.output<E["reply"]>;
}
