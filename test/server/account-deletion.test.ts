import { readdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { eraseAccount, requestChallenge, savePushToken } from "@alcove/protocol/accounts";
import { putBlock, putContact } from "@alcove/protocol/contacts";
import { patchProfile } from "@alcove/protocol/profiles";
import { noise, openChat, sealed, serverForThisFile } from "./support/people";

const world = serverForThisFile();

test("leaves nothing of the account but what is waiting for others", async () => {
	const [zora, ben] = await Promise.all([world.person("Zora Quill"), world.person()]);
	const { displayName, secureId } = zora;
	const pushToken = noise(24);
	const { avatarKey } = await zora.call(patchProfile, { body: { displayName, avatar: noise(99) } });
	await zora.call(savePushToken, { body: { token: pushToken, platform: "android" } });
	await zora.call(requestChallenge, { body: { userId: zora.id } });
	await zora.call(putContact, { params: { userId: ben.id } });
	await openChat(zora, ben);
	await zora.send(sealed(zora, ben));
	const unread = sealed(ben, zora);
	await ben.send(unread);
	await ben.call(putBlock, { params: { userId: zora.id } });

	const before = await world.server.dumpText();
	await zora.call(eraseAccount, {});
	const after = await world.server.dumpText();

	for (const trace of [
		displayName,
		secureId,
		avatarKey,
		pushToken,
		unread.envelopes[0]?.envelope,
	]) {
		expect(before).toContain(trace);
		expect(after).not.toContain(trace);
	}
	expect(await readdir(world.server.blobDirectory)).toEqual([expect.stringMatching(/^deleted\./)]);
	const isMailOfBen = new RegExp(`^(messages|mailbox_entries\t${ben.id})\t`);
	expect(
		after.split("\n").filter((row) => row.includes(zora.id) && !isMailOfBen.test(row)),
	).toEqual([]);
});

test("an account that a restore brings back is deleted again, and old marks are dropped", async () => {
	const { query, restart, blobDirectory } = world.server;
	const [zora, ben] = await Promise.all([world.person(), world.person()]);
	const [backup] = await query("select to_json(users) as row from users where id = $1", [zora.id]);
	await zora.call(eraseAccount, {});
	const oldMark = `deleted.${crypto.randomUUID()}.0`;
	await restart(async () => {
		await query("insert into users select * from json_populate_record(null::users, $1)", [
			backup?.row,
		]);
		await writeFile(join(blobDirectory, oldMark), "");
	});

	const left = await query("select id from users where id in ($1, $2)", [zora.id, ben.id]);
	expect(left).toEqual([{ id: ben.id }]);
	expect(await readdir(blobDirectory)).not.toContain(oldMark);
});

test("closes the sockets and ends the session", async () => {
	const cy = await world.person();
	const closed = new Promise((resolve) => cy.socket.on("disconnect", resolve));
	await cy.call(eraseAccount, {});

	expect(await closed).toBe("io server disconnect");
	await expect(cy.mailbox()).rejects.toMatchObject({ code: "unauthorized" });
});

test("waiting messages still arrive with the sender's key, and then the news", async () => {
	const { ava, ben } = await world.chat();
	const message = sealed(ava, ben);
	await ava.send(message);
	await ava.call(eraseAccount, {});

	expect(await ben.mailbox()).toMatchObject([
		{ ciphertext: message.ciphertext, senderKey: ava.publicKey },
		{ type: "account_deleted", userId: ava.id },
	]);
	await expect(openChat(ben, ava)).rejects.toThrow("Cannot deliver");
});

test("two people who leave at once, in mid-chat, leave no mailbox or conversation", async () => {
	const { ava, ben, conversationId } = await world.chat();
	await ava.send(sealed(ava, ben));
	const chatter = (async () => {
		for (;;) await Promise.all([ava.send(sealed(ava, ben)), ben.send(sealed(ben, ava))]);
	})();
	await Promise.all([
		expect(chatter).rejects.toThrow(/Cannot deliver|disconnected|session has ended/),
		ava.call(eraseAccount, {}),
		ben.call(eraseAccount, {}),
	]);

	const { query } = world.server;
	expect(await query("select from conversations where id = $1", [conversationId])).toEqual([]);
	expect(
		await query("select from mailbox_entries where user_id in ($1, $2)", [ava.id, ben.id]),
	).toEqual([]);
});
