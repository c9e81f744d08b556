import { readdir } from "node:fs/promises";
import { patchProfile, profileBySecureId } from "@alcove/protocol/profiles";
import pg from "pg";
import { startTestServer } from "@/test/harness/server";
import { noise, sealed, serverForThisFile } from "./support/people";

const world = serverForThisFile();

test("sessions and mail outlast a restart", async () => {
	const { ava, ben } = await world.chat();
	const { stamp } = await ava.send(sealed(ava, ben));
	const closed = new Promise((resolve) => ava.socket.on("disconnect", resolve));
	await world.server.restart(async () => {
		expect(await closed).toBe("transport close");
		await expect(ben.mailbox()).rejects.toThrow("fetch failed");
	});

	expect(await ben.mailbox()).toMatchObject([{ stamp }]);
});

test("losing every database connection in mid-commit costs only a retry", async () => {
	const { ava, ben } = await world.chat();
	const message = sealed(ava, ben);
	const operator = new pg.Client(world.server.databaseUrl);
	await operator.connect();
	await operator.query("begin; lock table messages in exclusive mode");
	const interrupted = expect(ava.send(message)).rejects.toMatchObject({ code: "unavailable" });
	const heldUp =
		"select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))";
	while ((await operator.query(heldUp)).rowCount === 0);
	await operator.query(`
		select pg_terminate_backend(pid, 10000) from pg_stat_activity
		where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`);
	await operator.end();
	await interrupted;

	expect(await ben.heard("message:new")).toEqual([]);
	await ava.send(message);
	expect(await ben.mailbox()).toMatchObject([{ position: 1, messageId: message.id }]);
});

test("a failed save leaves no blob, and the log names no person", async () => {
	const { ava, ben } = await world.chat();
	await ben.call(profileBySecureId, { params: { id: ava.secureId } });
	await fetch(`${world.server.url}/${ava.secureId}`, { headers: { "user-agent": "Pixel" } });
	// PostgreSQL quotes the name in this error's message.
	await world.server.query(
		"alter table users add constraint broken check (display_name::int > 0) not valid",
	);
	const body = { displayName: ava.displayName, avatar: noise(30) };
	await expect(ava.call(patchProfile, { body })).rejects.toMatchObject({ code: "internal" });
	await world.server.query("alter table users drop constraint broken");

	expect(await readdir(world.server.blobDirectory)).toEqual([]);
	const log = world.server.logText();
	expect(log).toContain('"route":"/users/by-secure-id/:id"');
	expect(log).toContain('"code":"22P02"');
	for (const secret of [ava.displayName, ava.secureId, ava.id, ava.token, "127.0.0.1", "Pixel"]) {
		expect(log).not.toContain(secret);
	}
});

test.each([
	[[], null],
	[["http://localhost:9000"], null],
	[["http://localhost:8081"], "http://localhost:8081"],
	[["*"], "*"],
])("with the origins %j, a browser at port 8081 is allowed %j", async (allowedOrigins, allowed) => {
	const server = await startTestServer({ allowedOrigins });
	try {
		const headers = { origin: "http://localhost:8081", "access-control-request-method": "DELETE" };
		for (const method of ["OPTIONS", "DELETE"]) {
			const response = await fetch(`${server.url}/me`, { method, headers });
			expect(response.headers.get("access-control-allow-origin")).toBe(allowed);
		}
	} finally {
		await server.stop();
	}
});
