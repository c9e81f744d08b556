import { randomBytes } from "node:crypto";
import { copyFile, rename, rm, truncate, writeFile } from "node:fs/promises";
import { SEALED_CHUNK_BYTES } from "@alcove/protocol/attachments";
import { fetchFile, stopFetching } from "@/src/actions/attachments";
import { react, retrySending } from "@/src/actions/messages";
import { sendTray } from "@/src/actions/tray";
import { messageKey } from "@/src/stores/messages";
import { queue } from "@/src/stores/outbox";
import { transferProgress } from "@/src/stores/transfers";
import { eventually } from "@/test/harness/eventually";
import { expectTexts, expectTicks } from "@/test/harness/world";
import { gate, hashOf, MEGABYTE, setUpMediaWorld } from "./support";

const { contacts, rowOf, blobsOf } = setUpMediaWorld();

const content = randomBytes(5 * MEGABYTE);
const small = content.subarray(0, 3000);
const fail = () => Promise.reject(new Error("No space left on device"));

test("a large upload shows its progress, and holds up neither text nor a small file", async () => {
	const { ava, ben, chat } = await contacts();
	const { trap, open } = gate(2);
	ava.traps.upload = trap;
	const large = await ava.sendDocument(chat, content, "large.pdf");
	await ava.say(chat, "On its way");
	await expectTexts(ben, chat, ["On its way"]);
	await ava.sendDocument(chat, small, "small.pdf");
	await expectTexts(ben, chat, ["On its way", "small.pdf"]);
	await eventually(() =>
		expect(ava.client.store.get(transferProgress, messageKey(large))).toBe(40),
	);

	open();
	for (const member of [ava, ben])
		await expectTexts(member, chat, ["On its way", "small.pdf", "large.pdf"]);
});

test("a file queued offline survives a restart", async () => {
	const { ava, ben, chat } = await contacts();
	await ava.goOffline();
	const message = await ava.sendDocument(chat, small);
	await ava.restart();
	await expectTicks(ava, chat, ["sending"]);
	await ava.goOnline();
	expect(await ben.opened(message)).toBe(hashOf(small));
});

test("an upload picks up after a restart with the chunks that are missing", async () => {
	const { ava, ben, chat } = await contacts();
	ava.traps.upload = gate(3).trap;
	const message = await ava.sendDocument(chat, content);
	await eventually(async () => expect((await rowOf(message))?.missing_chunks).toEqual([3, 4]));

	const uploaded: number[] = [];
	ava.traps.upload = (index) => void uploaded.push(index);
	await ava.restart();
	expect(await ben.opened(message)).toBe(hashOf(content));
	expect(new Set(uploaded)).toEqual(new Set([3, 4]));
});

test("an upload that keeps failing is retried three times, and again on a tap", async () => {
	const { ava, ben, chat } = await contacts();
	const failing = jest.fn(fail);
	ava.traps.upload = failing;
	const message = await ava.sendDocument(chat, small);
	await expectTicks(ava, chat, ["failed"]);
	expect(failing).toHaveBeenCalledTimes(4);

	ava.traps.upload = undefined;
	await retrySending(ava.client, message);
	expect(await ben.opened(message)).toBe(hashOf(small));
});

test("a reaction to a file whose upload failed follows it when it is sent again", async () => {
	const { ava, ben, chat } = await contacts();
	ava.traps.upload = fail;
	const message = await ava.sendDocument(chat, small);
	await react(ava.client, message, "👍");
	await expectTicks(ava, chat, ["failed"]);
	await eventually(() => expect(ava.client.store.all(queue)).toEqual([]));

	ava.traps.upload = undefined;
	await retrySending(ava.client, message);
	await eventually(async () => {
		const [received] = await ben.history(chat);
		expect(Object.values(received?.reactions ?? {})).toMatchObject([{ emoji: "👍" }]);
	});
});

test("an upload that moves nothing times out, and goes on when the link does", async () => {
	const { ava, ben, chat } = await contacts();
	const { cable, timing, logged } = ava.phone;
	const usualTimeout = timing.timeout;
	ava.traps.upload = () => void cable.stall();
	timing.timeout = 50;
	const message = await ava.sendDocument(chat, small);
	await eventually(() => expect(logged.join()).toMatch(/moving a file failed.*timeout/));

	timing.timeout = usualTimeout;
	ava.traps.upload = undefined;
	cable.mend();
	expect(await ben.opened(message)).toBe(hashOf(small));
});

test("a cancelled download goes on later from where it stopped", async () => {
	const { ava, ben, chat } = await contacts();
	const { trap, open, reaches } = gate(1);
	ben.traps.write = trap;
	const message = await ava.sendDocument(chat, content);
	await Promise.all([1, 2, 3].map(reaches));
	await stopFetching(ben.client, message);
	open();
	await ben.fileIs(message, "unfetched");

	const written: number[] = [];
	ben.traps.write = (index) => void written.push(index);
	await fetchFile(ben.client, message);
	expect(await ben.opened(message)).toBe(hashOf(content));
	expect(written).toEqual([4]);
});

test.each([
	["changed", "file_damaged", (first: string) => writeFile(first, randomBytes(SEALED_CHUNK_BYTES))],
	["truncated", "file_damaged", (first: string) => truncate(first, 1000)],
	[
		"reordered",
		"file_damaged",
		async (first: string, second: string) => {
			await copyFile(first, `${first}.swap`);
			await rename(second, first);
			await rename(`${first}.swap`, second);
		},
	],
	["lost", "file_expired", (first: string) => rm(first)],
] as const)(
	"a blob that was %s ends as %s, and nothing of it is kept",
	async (_, presence, spoil) => {
		const { ava, ben, chat } = await contacts();
		await ben.goOffline();
		const message = await ava.sendDocument(chat, content.subarray(2 * MEGABYTE));
		await expectTicks(ava, chat, ["sent"]);
		const [first = "", second = ""] = await blobsOf(await rowOf(message));
		await spoil(first, second);

		await ben.goOnline();
		await ben.fileIs(message, presence);
		expect(ben.sealedFiles.size).toBe(0);
	},
);

test("a full disk says so on either side, and loses nothing", async () => {
	const { ava, ben, chat } = await contacts();
	ava.traps.write = (index) => (index > 1 ? fail() : undefined);
	ben.traps.write = ava.traps.write;
	await expect(ava.sendDocument(chat, content)).rejects.toThrow("There isn’t enough space");
	expect(ava.sealedFiles.size).toBe(0);

	ava.traps.write = undefined;
	await sendTray(ava.desk(chat), "");
	const message = { conversationId: chat, id: ava.chat(chat).last?.id ?? "" };
	await ben.fileIs(message, "disk_full");
	expect(ben.sealedFiles.size).toBe(0);

	ben.traps.write = undefined;
	await fetchFile(ben.client, message);
	expect(await ben.opened(message)).toBe(hashOf(content));
});
