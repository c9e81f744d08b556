import { STATUS_CODES } from "node:http";
import type { Socket } from "node:net";
import { finished } from "node:stream";
import { aboutServer } from "@alcove/protocol/about";
import { WIRE_VERSION_HEADER } from "@alcove/protocol/version";
import cors from "@fastify/cors";
import fastify, {
	type ConnectionError,
	type FastifyError,
	type FastifyInstance,
	type FastifyReply,
	type FastifyRequest,
} from "fastify";
import { authenticate } from "../accounts/sessions";
import type { ByteReply, Route, Services } from "../feature";
import { networkOf } from "../limits/network";
import type { Activity } from "../operations/activity";
import { Refusal } from "../refusal";
import { asRefusal, checkVersion } from "./checks";

declare module "fastify" {
	interface FastifyRequest {
		userId: string | undefined;
	}
}

const MAX_BODY_BYTES = 512 * 1024;
// As much as Node takes in a request's head, so that the schemas decide what is too long.
const MAX_PARAMETER_LENGTH = 16 * 1024;
// Long enough for a part of a file on a very slow link.
const REQUEST_TIMEOUT_MS = 10 * 60_000;
const SILENCE_TIMEOUT_MS = 2 * 60_000;
const JSON_TYPE = "application/json; charset=utf-8";
const PREFLIGHT_LIFETIME_SECONDS = 7200;

export function createHttpApp(services: Services, activity: Activity): FastifyInstance {
	const { log, features } = services;
	const { allowedOrigins, trustedProxies } = services.settings;

	function refuse(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
		const { status, body } = fromFastify(error) ?? asRefusal(error, log, request.routeOptions.url);
		reply.code(status).send(body);
	}

	const app = fastify({
		bodyLimit: MAX_BODY_BYTES,
		requestTimeout: REQUEST_TIMEOUT_MS,
		connectionTimeout: SILENCE_TIMEOUT_MS,
		trustProxy: trustedProxies,
		routerOptions: { maxParamLength: MAX_PARAMETER_LENGTH },
		frameworkErrors: refuse,
		clientErrorHandler: refuseUnreadable,
	});
	app.decorateRequest("userId");
	app.setErrorHandler(refuse);
	app.setNotFoundHandler(async () => {
		throw new Refusal("not_found", "There is no such endpoint.");
	});
	app.removeAllContentTypeParsers();
	app.addContentTypeParser("*", { parseAs: "string" }, parseJson);
	// Fastify's onResponse would miss a request whose client went away.
	app.addHook("onRequest", async ({ method, routeOptions: { url: route } }, reply) => {
		const end = activity.begin(route ? `${method} ${route}` : "unknown");
		reply.raw.once("close", () => {
			const status = reply.statusCode;
			log.info({ method, route, status, ms: Math.round(end(`${status}`)) });
		});
		// A connection that was busy when the server stopped listening can still bring requests.
		if (activity.isWindingDown) throw new Refusal("unavailable");
	});
	if (allowedOrigins.length > 0) {
		app.register(cors, {
			origin: allowedOrigins,
			methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
			maxAge: PREFLIGHT_LIFETIME_SECONDS,
			strictPreflight: false,
		});
	}
	for (const route of features.flatMap(({ routes = [] }) => routes)) {
		app.register(async (scope) => mount(scope, services, route));
	}
	return app;
}

function mount(app: FastifyInstance, services: Services, { endpoint, rate, answer }: Route): void {
	if (endpoint.bytes === "request") {
		app.removeAllContentTypeParsers();
		app.addContentTypeParser("*", async () => undefined);
	}
	app.route({
		method: endpoint.method,
		url: endpoint.path,
		async onRequest(request, reply) {
			// A phone's HTTP cache would keep names and avatars outside the encrypted store.
			reply.header("cache-control", "no-store");
			if (endpoint !== aboutServer) checkVersion(request.headers[WIRE_VERSION_HEADER]);
			const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
			if (!endpoint.anonymous) request.userId = await authenticate(services.database, token);
			if (request.userId) finished(reply.raw, services.limits.occupy(request.userId));
			await services.limits.spend(
				rate,
				request.userId ?? networkOf(request.ip, services.settings.databaseUrl),
			);
		},
		async handler(request, reply) {
			const answered = await answer(services, request);
			if (endpoint.bytes !== "response") return reply.type(JSON_TYPE).send(answered);
			const { status, headers, content } = answered as ByteReply;
			return reply.code(status).type("application/octet-stream").headers(headers).send(content);
		},
	});
}

/** Whatever the content type says: HTTP libraries label even an empty body as a form. */
async function parseJson(_: FastifyRequest, body: string): Promise<unknown> {
	try {
		return body === "" ? undefined : JSON.parse(body);
	} catch {
		throw new Refusal("invalid_request", "The body isn't valid JSON.");
	}
}

function fromFastify({ statusCode, message }: FastifyError): Refusal | undefined {
	if (statusCode === undefined || statusCode >= 500) return undefined;
	return statusCode === 413 ? new Refusal("too_large") : new Refusal("invalid_request", message);
}

/** Node gave up before there was a request, so the reply is written by hand. */
function refuseUnreadable(error: ConnectionError, socket: Socket): void {
	const { status, body } =
		error.code === "HPE_HEADER_OVERFLOW"
			? new Refusal("too_large", "The request's address or headers are too long.")
			: new Refusal("invalid_request", "The request isn't valid HTTP.");
	const head = `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nContent-Type: application/json`;
	if (socket.writable) socket.write(`${head}\r\nConnection: close\r\n\r\n${JSON.stringify(body)}`);
	socket.destroySoon();
}
