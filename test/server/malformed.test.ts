import { connect } from "node:net";
import { text } from "node:stream/consumers";
import fc from "fast-check";
import type { z } from "zod";
import { callWith, ENDPOINTS, EVENTS, rowFor } from "./support/access-table";
import { sealed, serverForThisFile } from "./support/people";
import { setScene } from "./support/scene";
import { emitRaw, readReply } from "./support/wire";

const world = serverForThisFile();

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
	...fc.sample(fc.jsonValue({ stringUnit: "binary" }), { seed: 9, numRuns: 4 }),
];

/** Every copy of an input in which one field, at any depth, is odd, or one list has its items twice. */
function withOneOddField(example: unknown): object[] {
	if (typeof example !== "object" || !example) return [];
	return Object.entries(example).flatMap(([field, sound]) =>
		[...ODD_VALUES, [sound, sound].flat(), ...withOneOddField(sound)].map((odd) =>
			Object.assign(Array.isArray(example) ? [] : {}, example, { [field]: odd }),
		),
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

test.each(ENDPOINTS.filter(({ endpoint: { params, query, body } }) => params ?? query ?? body))(
	"$name handles odd input",
	async ({ name, endpoint }) => {
		const scene = await setScene(world.server.url);
		for (const fields of withOneOddField(rowFor(name, scene, scene.nonAdmin)[0])) {
			await expectHandled(
				callWith(world.server.url, scene.nonAdmin.token, endpoint, fields),
				endpoint.body,
				fields,
			);
		}
	},
);

test.each(EVENTS)("$name handles odd input", async ({ name, payload }) => {
	const scene = await setScene(world.server.url);
	const inputs = [...ODD_VALUES, ...withOneOddField(rowFor(name, scene, scene.nonAdmin)[0])];
	await Promise.all(
		inputs.map((input) =>
			expectHandled(emitRaw(scene.nonAdmin.socket, name, input), payload, input),
		),
	);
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
