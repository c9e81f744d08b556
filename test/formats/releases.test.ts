import { cpSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { eventually } from "../harness/eventually";
import { startTestServer } from "../harness/server";
import { contentsOf } from "./contents";
import { PIN, type Stored, type StoredPhone, startPhone } from "./stored-phone";

const releases = path.join(__dirname, "releases");

test.each(readdirSync(releases))("what version %s stored opens whole", async (version) => {
	const read = (file: string) => readFileSync(path.join(releases, version, file), "utf8");
	const recorded: { stored: Stored; contents: object }[] = JSON.parse(read("phones.json"));
	const server = await startTestServer();
	const phones: StoredPhone[] = [];
	try {
		await server.restart(async () => {
			cpSync(path.join(releases, version, "blobs"), server.blobDirectory, { recursive: true });
			await server.query("drop schema public cascade; create schema public");
			await server.query(read("database.sql"));
		});

		for (const { stored, contents } of recorded) {
			const phone = await startPhone(server.url, stored);
			phones.push(phone);
			expect(phone.shell.lock.isLocked.get()).toBe(true);
			await phone.shell.lock.unlock(PIN);
			expect(await contentsOf(phone.client())).toMatchObject(contents);
		}

		// The stored sessions, queue, mailbox and blob carry on where they stopped.
		for (const phone of phones) phone.cable.mend();
		for (const phone of phones) {
			await eventually(async () => {
				const messages = (await contentsOf(phone.client())).chats.flatMap((chat) => chat.messages);
				const said = messages.map(({ says, file }) => file ?? says);
				expect(said.filter((text) => /waiting/i.test(text)).sort()).toEqual([
					"In waiting-on-the-server.txt",
					"Waiting on the phone",
				]);
			});
		}
	} finally {
		await Promise.all(phones.map((phone) => phone.close()));
		await server.stop();
	}
});
