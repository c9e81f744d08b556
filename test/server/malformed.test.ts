import { randomUUID } from "node:crypto";
import { connect } from "node:net";
import { text } from "node:stream/consumers";
import { FEATURES } from "@alcove/server/features";
import type { z } from "zod";
import { noise, type Person, sealed, serverForThisFile } from "./support/people";
import { callRaw, emitRaw, readReply } from "./support/wire";

const world = serverForThisFile();

const ENDPOINTS = FEATURES.flatMap(({ routes = [] }) => routes.map((route) => route.endpoint));
const EVENTS = FEATURES.flatMap(({ events = [] }) => events.map((route) => route.event));
const ODD_VALUES = [
	undefined,
	null,
	true,
	-1,
	1.5,
	Number.MAX_SAFE_INTEGER,
	1e300,
	"",
	"\0",
	"'; --",
	"../x",
	"x".repeat(3001),
	[],
	[null],
	{},
];

/** A well-formed input for each endpoint and event that takes one. */
function examples(from: Person, to: Person): Record<string, object> {
	const message = sealed(from, to, { retracts: randomUUID() });
	const { conversationId } = message;
	const userId = to.id;
	return {
		"/auth/anonymous": { publicKey: noise(64) },
		"/auth/challenge": { userId },
		"/auth/token": { userId, challenge: "challenge", signature: noise(64) },
		"/me": { displayName: "Ava", avatar: noise(30) },
		"/me/push-token": { token: "token", platform: "ios" },
		"/users/by-secure-id/:id": { id: to.secureId },
		"/users/by-ids": { ids: [userId] },
		"/attachments": { id: randomUUID(), sizeBytes: 1040 },
		"/attachments/:id": { id: randomUUID() },
		"/attachments/:id/chunks/:index": { id: randomUUID(), index: "0" },
		"/avatars/:key": { key: randomUUID() },
		"/contacts/:userId": { userId },
		"/blocks/:userId": { userId },
		"/conversations/direct": { userId },
		"/messages": { since: "999999999999999.999999999999999" },
		"message:send": message,
		"receipt:delivered": { position: 1, tag: 1 },
		"receipt:read": { conversationId, upTo: 1, authorIds: [userId] },
		typing: { conversationId, isTyping: true },
		heartbeat: {},
	};
}

function withOneOddField(example: object | undefined): object[] {
	if (!example) throw new Error("This endpoint or event needs an example");
	return Object.keys(example).flatMap((field) =>
		ODD_VALUES.map((value) => ({ ...example, [field]: value })),
	);
}

async function expectHandled(
	attempt: Promise<unknown>,
	schema: z.ZodType | undefined,
	input: unknown,
) {
	const code = await attempt.then(
		() => "accepted",
		(error) => error.code,
	);
	if (schema?.safeParse(input).success === false) expect(code).toBe("invalid_request");
	else expect(["internal", undefined]).not.toContain(code);
}

test.each(ENDPOINTS.filter(({ params, query, body }) => params ?? query ?? body))(
	"$method $path handles odd input",
	async (endpoint) => {
		const { ava, ben } = await world.chat();
		const example = examples(ava, ben)[endpoint.path];
		for (const fields of [example, ...withOneOddField(example)]) {
			const input = {
				params: fields,
				query: endpoint.query && fields,
				body: endpoint.body && fields,
			};
			await expectHandled(
				callRaw(world.server.url, ava.token, endpoint, input),
				endpoint.body,
				fields,
			);
		}
	},
);

test.each(ENDPOINTS.filter(({ anonymous }) => !anonymous))(
	"$method $path needs a token",
	async (endpoint) => {
		for (const token of [undefined, "wrong"]) {
			await expect(callRaw(world.server.url, token, endpoint, {})).rejects.toMatchObject({
				code: "unauthorized",
			});
		}
	},
);

test.each(EVENTS)("$name handles odd input", async ({ name, payload }) => {
	const { ava, ben } = await world.chat();
	for (const input of [...ODD_VALUES, ...withOneOddField(examples(ava, ben)[name])]) {
		await expectHandled(emitRaw(ava.socket, name, input), payload, input);
	}
});

test("unknown events, missing callbacks and extra arguments do no harm", async () => {
	const { ava, ben } = await world.chat();
	for (const name of ["nonsense", "error", "constructor"]) {
		ava.socket.emit(name);
		await expect(emitRaw(ava.socket, name, {})).rejects.toThrow("no such event");
	}
	ava.socket.emit("message:send");
	await expect(emitRaw(ava.socket, "message:send")).rejects.toThrow("expected object");
	await expect(emitRaw(ava.socket, "message:send", Buffer.alloc(8))).rejects.toThrow("id");

	ava.socket.emit("message:send", sealed(ava, ben), "not a callback");
	await emitRaw(ava.socket, "message:send", sealed(ava, ben), "extra", 2);
	expect(await ben.mailbox()).toHaveLength(2);
});

test.each([
	["broken JSON", "/auth/anonymous", "{", "JSON"],
	["no body", "/auth/anonymous", "", "expected object"],
	["a short key", "/auth/anonymous", '{"publicKey":"AAAA"}', "publicKey: Expected 64 bytes"],
	["a huge body", "/auth/anonymous", " ".repeat(513 * 1024), "too large"],
	["an unknown path", "/nowhere", "{}", "no such endpoint"],
	["a broken escape", "/avatars/%zz", undefined, "not a valid url"],
	["a huge path", `/${"x".repeat(20_000)}`, undefined, "too long"],
])("a request with %s is told so", async (_, path, body, cause) => {
	const method = body === undefined ? "GET" : "POST";
	await expect(fetch(world.server.url + path, { method, body }).then(readReply)).rejects.toThrow(
		cause,
	);
});

test("what isn't HTTP is told so", async () => {
	const { hostname, port } = new URL(world.server.url);
	expect(await text(connect(Number(port), hostname).end("hello\n"))).toContain("isn't valid HTTP");
});
