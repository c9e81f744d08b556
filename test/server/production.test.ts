import { execFile, execFileSync } from "node:child_process";
import { promisify } from "node:util";
import { heartbeat } from "@alcove/protocol/mailbox";
import { formatSecureId } from "@alcove/protocol/secure-id";
import pg from "pg";
import { freePort, type Served } from "@/test/harness/daemons/daemon";
import { BUILD, startNode } from "@/test/harness/daemons/node";
import { createTestDatabase, type TestDatabase } from "@/test/harness/database";
import { eventually } from "@/test/harness/eventually";
import { ENDPOINTS, EVENTS } from "./support/access-table";
import { openChat, sealed, signUp } from "./support/people";

let database: TestDatabase;
let node: Served;
let metricsPort: number;

beforeAll(async () => {
	execFileSync("npm", ["run", "build"]);
	[database, metricsPort] = await Promise.all([createTestDatabase(), freePort()]);
	node = await startNode({ DATABASE_URL: database.url, METRICS_PORT: `${metricsPort}` });
});

afterAll(async () => {
	await node?.discard();
	await database?.drop();
});

function run(program: string, args: string[], settings: Record<string, string> = {}) {
	const env = {
		...process.env,
		REDIS_URL: "",
		DATABASE_URL: database.url,
		WITHOUT_TURN: "true",
		...settings,
	};
	return promisify(execFile)(process.execPath, [`${BUILD}/${program}.js`, ...args], {
		env,
		cwd: node.folder,
		timeout: 30_000,
	});
}

async function chat() {
	const [ava, ben] = await Promise.all([signUp(node.url, "Ava"), signUp(node.url, "Ben")]);
	await openChat(ava, ben);
	await ava.send(sealed(ava, ben));
	return { ava, ben };
}

test("it won't start on a setting that it can't use, and names it", async () => {
	const nowhere = `127.0.0.1:${await freePort()}`;
	for (const [settings, problem] of [
		[{ WITHOUT_TURN: "" }, "TURN_URLS must be"],
		[{ DATABASE_URL: `postgres://alcove@${nowhere}/alcove` }, "DATABASE_URL can't be used"],
		[{ REDIS_URL: `redis://${nowhere}` }, "REDIS_URL can't be used"],
		[{ PORT: `${metricsPort}` }, "PORT at HOST can't be used"],
	] as const) {
		await expect(run("main", [], settings)).rejects.toMatchObject({
			code: 1,
			stderr: expect.stringContaining(problem),
		});
	}
});

test("metrics are on their own port, and name nobody", async () => {
	const { ava } = await chat();
	await fetch(`${node.url}/users/by-secure-id/${ava.secureId}`);
	await fetch(`${node.url}/${ava.secureId}`);
	await ava.socket.emitWithAck(ava.secureId);
	const metrics = await (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();

	expect(metrics).toContain(
		'alcove_request_duration_seconds_count{name="message:send",outcome="ok"} 1',
	);
	expect(metrics).toContain("alcove_sockets 2");
	expect(metrics).not.toMatch(new RegExp(`${ava.id}|${ava.secureId}`));
	expect((await fetch(`${node.url}/metrics`)).status).toBe(404);
});

test("the OpenAPI document has every call and event", async () => {
	const document = await (await fetch(`${node.url}/openapi.json`)).json();
	expect(Object.values<object>(document.paths).flatMap(Object.keys)).toHaveLength(ENDPOINTS.length);
	expect(Object.keys(document["x-socket-events"])).toEqual(EVENTS.map(({ name }) => name));
	expect(document.paths["/users/by-secure-id/{id}"].get.parameters).toMatchObject([
		{ name: "id", in: "path" },
	]);
	expect(document.paths["/auth/anonymous"].post).toMatchObject({
		security: [],
		requestBody: { content: { "application/json": { schema: { required: ["publicKey"] } } } },
	});
});

test("the operator removes an account by its Secure ID", async () => {
	const { ava, ben } = await chat();
	const { stdout } = await run("remove-account", [formatSecureId(ava.secureId).toLowerCase()]);
	expect(stdout).toBe(`Removed ${formatSecureId(ava.secureId)}.\n`);
	expect((await ben.mailbox()).at(-1)).toMatchObject({ type: "account_deleted", userId: ava.id });
	await expect(ava.emit(heartbeat, {})).rejects.toMatchObject({ code: "unauthorized" });
	await eventually(() => expect(ava.socket.connected).toBe(false));
	await expect(run("remove-account", [ava.secureId])).rejects.toThrow("No user with this ID");
});

test("without its database it is healthy but not ready, and then ready again", async () => {
	const statuses = () =>
		Promise.all(
			["health", "ready"].map(async (path) => (await fetch(`${node.url}/${path}`)).status),
		);
	await database.setReachable(false);
	expect(await statuses()).toEqual([200, 503]);
	await database.setReachable(true);
	await eventually(async () => expect(await statuses()).toEqual([200, 200]));
});

test("told to stop, it takes no new work but answers the send that it has taken", async () => {
	const { ava, ben } = await chat();
	const operator = new pg.Client(database.url);
	await operator.connect();
	await operator.query("begin; lock table messages in exclusive mode");
	const sending = ava.send(sealed(ava, ben));
	const heldUp =
		"select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))";
	await eventually(async () => expect((await operator.query(heldUp)).rowCount).toBe(1));

	const exit = node.kill("SIGTERM");
	await eventually(async () => {
		const answer = await fetch(`${node.url}/ready`).catch(() => ({ status: "refused" }));
		expect([503, "refused"]).toContain(answer.status);
	});
	await operator.end();
	expect(await sending).toHaveProperty("stamp");
	expect(await exit).toBe(0);
});
