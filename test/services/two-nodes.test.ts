import { execFileSync } from "node:child_process";
import { eraseAccount } from "@alcove/protocol/accounts";
import { receiptRead, typingReport } from "@alcove/protocol/messages";
import { profileBySecureId } from "@alcove/protocol/profiles";
import { FakeWebRtc } from "@/test/fakes/webrtc";
import type { Served } from "@/test/harness/daemons/daemon";
import { startNode } from "@/test/harness/daemons/node";
import { startRedis } from "@/test/harness/daemons/redis";
import { type Bucket, startBucket } from "@/test/harness/daemons/s3";
import { createTestDatabase, type TestDatabase } from "@/test/harness/database";
import { eventually } from "@/test/harness/eventually";
import { doEverything } from "@/test/harness/everything";
import { Member } from "@/test/harness/member";
import { openChat, sealed, signUp } from "@/test/server/support/people";
import { FILE, setScene } from "@/test/server/support/scene";
import { call, emit, openSocket } from "@/test/server/support/wire";

let database: TestDatabase;
let bucket: Bucket;
let redis: Served;
let one: Served;
let two: Served;

beforeAll(async () => {
	execFileSync("npm", ["run", "build"]);
	database = await createTestDatabase();
	redis = await startRedis();
	bucket = await startBucket();
	const settings = {
		DATABASE_URL: database.url,
		REDIS_URL: redis.url,
		LIMITS: "lookUps=2,receipts=640",
		...bucket.settings,
	};
	[one, two] = await Promise.all([startNode(settings), startNode(settings)]);
}, 180_000);

afterAll(async () => {
	for (const daemon of [one, two, redis, bucket]) await daemon?.discard();
	await database?.drop();
});

test("people on different nodes chat, pass a file and call", async () => {
	const ava = await Member.join(one.url, "Ava", { ports: { webrtc: new FakeWebRtc() } });
	const ben = await Member.join(two.url, "Ben", { ports: { webrtc: new FakeWebRtc() } });
	try {
		await ben.add(ava);
		await doEverything(ava, ben, await ava.add(ben));
		expect(await bucket.keys()).toHaveLength(2);
		await ava.client.rest(eraseAccount, {});
		expect(await bucket.keys()).toEqual([expect.stringContaining(`deleted.${ava.id}`)]);
	} finally {
		await Promise.all([ava.leave(), ben.leave()]);
	}
});

test("either node serves a range of a file in the bucket", async () => {
	const { nonAdmin, fileId } = await setScene(one.url);
	const headers = { authorization: `Bearer ${nonAdmin.token}`, range: "bytes=7-10" };
	const response = await fetch(`${two.url}/attachments/${fileId}`, { headers });
	expect([response.status, await response.text()]).toEqual([206, `${FILE.subarray(7, 11)}`]);
});

test("a wrong key for the bucket stops the start, and names the setting", async () => {
	const settings = { DATABASE_URL: database.url, ...bucket.settings, S3_SECRET_KEY: "wrong" };
	await expect(startNode(settings)).rejects.toThrow(
		"S3_BUCKET at S3_ENDPOINT can't be used: the store answered 403",
	);
});

test("the nodes count a rate together, and close each other's sockets", async () => {
	const ava = await signUp(one.url, "Ava");
	const lookUpOn = ({ url }: Served) =>
		call(url, ava.token, profileBySecureId, { params: { id: ava.secureId } });
	await lookUpOn(one);
	await lookUpOn(two);
	await expect(lookUpOn(one)).rejects.toMatchObject({ code: "rate_limited" });

	await call(two.url, ava.token, eraseAccount, {});
	await eventually(() => expect(ava.socket.connected).toBe(false));
});

test("a frequent rate is counted together too, a little late", async () => {
	const [ava, ben] = await Promise.all([signUp(one.url, "Ava"), signUp(two.url, "Ben")]);
	const report = { conversationId: await openChat(ava, ben), upTo: 1, authorIds: [ben.id] };
	const sockets = [ava.socket, await openSocket(two.url, { token: ava.token })];
	async function readOnBoth(times: number) {
		for (let time = 0; time < times; time++) {
			await Promise.all(sockets.map((socket) => emit(socket, receiptRead, report)));
		}
	}
	await readOnBoth(320);
	await expect(readOnBoth(100)).rejects.toMatchObject({ code: "rate_limited" });
});

test("while Redis is away mail is still stored, and live events resume when it is back", async () => {
	const [ava, ben] = await Promise.all([signUp(one.url, "Ava"), signUp(two.url, "Ben")]);
	const conversationId = await openChat(ava, ben);
	await redis.kill();
	const { stamp } = await ava.send(sealed(ava, ben));
	expect(await ben.mailbox()).toMatchObject([{ stamp }]);

	await redis.start();
	await eventually(async () => {
		await ava.emit(typingReport, { conversationId, isTyping: true });
		expect(await ben.heard("typing")).not.toEqual([]);
	});
});
