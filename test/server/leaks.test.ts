import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { formatSecureId } from "@alcove/protocol/secure-id";
import { requireSecrets } from "@/src/stores/profile-data";
import { found } from "@/test/client/groups/support";
import { FakeWebRtc } from "@/test/fakes/webrtc";
import { doEverything, FILE_NAME, TEXT } from "@/test/harness/everything";
import { setUpWorld } from "@/test/harness/world";

const world = setUpWorld();

const GROUP_NAME = "Harbour Committee";
const FORWARDED_FOR = "198.51.100.7";

test("after a full run, nothing that the server keeps gives away an address, a token, a text or a name", async () => {
	const { server } = world;
	const ava = await world.join("Ava Stone", { ports: { webrtc: new FakeWebRtc() } });
	const ben = await world.join("Ben Okri", { ports: { webrtc: new FakeWebRtc() } });
	await ben.add(ava);
	await doEverything(ava, ben, await ava.add(ben));
	await doEverything(ava, ben, await found(ava, [ben], GROUP_NAME));
	const { token } = await requireSecrets(ava.phone.ports);
	const headers = { authorization: `Bearer ${token}`, "x-forwarded-for": FORWARDED_FOR };
	for (const path of [
		`users/by-secure-id/${ben.secureId}`,
		`${ben.secureId}?${token}`,
		`avatars/%${token}`,
	]) {
		await fetch(`${server.url}/${path}`, { headers });
	}
	await server.sweep();

	const [log, dump] = [server.logText(), await server.dumpText()];
	const names = await readdir(server.blobDirectory);
	const blobs = await Promise.all(
		names.map((name) => readFile(join(server.blobDirectory, name), "latin1")),
	);
	expect(log).toContain("/attachments/:id");
	expect(dump).toContain(ben.secureId);
	expect(blobs).toHaveLength(4);

	const kept = [log, dump, ...blobs].join();
	const secrets = [
		"127.0.0.1",
		FORWARDED_FOR,
		token,
		TEXT,
		FILE_NAME,
		GROUP_NAME,
		"application/pdf",
	];
	expect(secrets.filter((secret) => kept.includes(secret))).toEqual([]);
	const identities = [ava, ben].flatMap(({ id, secureId }) => [
		id,
		secureId,
		formatSecureId(secureId),
	]);
	expect([...identities, "Ava Stone"].filter((identity) => log.includes(identity))).toEqual([]);
});
