import { mkdir, readdir, rename, rmdir } from "node:fs/promises";
import { join } from "node:path";
import { saveProfile } from "@/src/actions/account";
import { deleteAccount } from "@/src/actions/enrolment";
import { account } from "@/src/stores/account";
import { found } from "@/test/client/groups/support";
import { FakeWebRtc } from "@/test/fakes/webrtc";
import { eventually } from "@/test/harness/eventually";
import { doEverything } from "@/test/harness/everything";
import { setUpWorld } from "@/test/harness/world";

const world = setUpWorld();
const PROFILE = { displayName: "Zora Quill", avatar: "AAAA" };

async function tablesHolding(trace: string): Promise<string[]> {
	const rows = (await world.server.dumpText()).split("\n").filter((row) => row.includes(trace));
	return [...new Set(rows.map((row) => row.slice(0, row.indexOf("\t"))))].sort();
}

test("after chats, groups, files and calls, a deleted account lasts only as long as others' mail", async () => {
	const { server } = world;
	const zora = await world.join("Zora", { ports: { webrtc: new FakeWebRtc() } });
	const ben = await world.join("Ben", { ports: { webrtc: new FakeWebRtc() } });
	await saveProfile(zora.client, PROFILE);
	const chat = await ben.add(zora);
	await doEverything(zora, ben, await found(zora, [ben]));
	const hers = await readdir(server.blobDirectory);
	await doEverything(ben, zora, chat);
	expect(hers).toHaveLength(3);
	expect(await tablesHolding(zora.id)).toEqual(
		expect.arrayContaining(["calls", "memberships", "one_time_prekeys", "signed_prekeys"]),
	);

	await deleteAccount(zora.phone.ports);
	expect((await readdir(server.blobDirectory)).filter((blob) => hers.includes(blob))).toEqual([]);
	expect(await server.dumpText()).not.toMatch(
		new RegExp(`${zora.secureId}|${PROFILE.displayName}`),
	);
	expect(await tablesHolding(zora.id)).toEqual(["attachments", "mailbox_entries", "messages"]);

	await eventually(async () => {
		await server.sweepAfter(8 * 24);
		expect(await tablesHolding(zora.id)).toEqual([]);
	});
	expect(await tablesHolding(zora.client.identity.publicKey)).toEqual([]);
});

test("an avatar that couldn't be deleted with its account goes with the next sweep", async () => {
	const { server } = world;
	const zora = await world.join("Zora");
	await saveProfile(zora.client, PROFILE);
	const avatarKey = zora.client.store.value(account).avatarKey ?? "";
	const path = join(server.blobDirectory, avatarKey);

	// The blob store fails on a directory.
	await rename(path, `${path}.aside`).then(() => mkdir(path));
	await deleteAccount(zora.phone.ports);
	await rmdir(path).then(() => rename(`${path}.aside`, path));

	await server.sweep();
	expect(await readdir(server.blobDirectory)).not.toContain(avatarKey);
	expect(await tablesHolding(avatarKey)).toEqual([]);
});
