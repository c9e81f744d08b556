import { markRead } from "@/src/actions/chats";
import { retrySending } from "@/src/actions/messages";
import { wordingOf } from "@/src/content/wording";
import { typists } from "@/src/stores/chats";
import { eventually } from "../harness/eventually";
import { expectTexts, expectTicks, setUpWorld } from "../harness/world";

const HOUR = 3_600_000;
const world = setUpWorld();

const storedCount = async (chat: string) =>
	(await world.server.query("select 1 from messages where conversation_id = $1", [chat])).length;

test("ticks advance by themselves as the other side fetches, then reads", async () => {
	const { ava, ben, chat } = await world.pair();
	await ben.goOffline();
	for (const text of ["1", "2", "3"]) await ava.say(chat, text);
	await expectTicks(ava, chat, ["sent", "sent", "sent"]);

	await ben.goOnline();
	await expectTicks(ava, chat, ["delivered", "delivered", "delivered"]);
	expect(ben.chat(chat).unread).toBe(3);

	await markRead(ben.client, chat);
	await expectTicks(ava, chat, ["read", "read", "read"]);
	expect(ben.chat(chat).unread).toBe(0);
});

test("a chat read offline is reported after a restart", async () => {
	const { ava, ben, chat } = await world.pair();
	await ava.say(chat, "hello");
	await expectTexts(ben, chat, ["hello"]);
	await ben.goOffline();
	await markRead(ben.client, chat);
	await ben.restart();
	await ben.goOnline();
	await expectTicks(ava, chat, ["read"]);
});

test("order and times follow the server's clock, however wrong the devices' are", async () => {
	const { ava, ben, chat } = await world.pair({
		ava: { clockError: 2 * HOUR },
		ben: { clockError: -24 * HOUR },
	});
	await ava.say(chat, "1");
	await expectTexts(ben, chat, ["1"]);
	await ben.say(chat, "2");
	await expectTexts(ava, chat, ["1", "2"]);
	await ava.say(chat, "3");
	await expectTicks(ava, chat, ["delivered", "delivered"]);

	for (const member of [ava, ben]) {
		await member.restart();
		const { last } = member.chat(chat);
		expect(await member.texts(chat)).toEqual(["1", "2", "3"]);
		expect(last && wordingOf(last, member.client.store)).toBe("3");
		expect(Math.abs((last?.time ?? 0) - Date.now())).toBeLessThan(HOUR);
	}
});

test("messages written offline survive a restart and go out in order", async () => {
	const { ava, ben, chat } = await world.pair();
	await ava.goOffline();
	for (const text of ["1", "2", "3"]) await ava.say(chat, text);
	await ava.restart();
	expect(await ava.ticks(chat)).toEqual(["sending", "sending", "sending"]);
	await ava.goOnline();
	await expectTexts(ben, chat, ["1", "2", "3"]);
});

test("two people who start at once share one chat in one order", async () => {
	const { ava, ben, chat } = await world.pair();
	expect(await ben.add(ava)).toBe(chat);
	await Promise.all([1, 2, 3].flatMap((n) => [ava.say(chat, `a${n}`), ben.say(chat, `b${n}`)]));
	for (const member of [ava, ben]) await expectTicks(member, chat, Array(3).fill("delivered"));
	expect(await ava.texts(chat)).toHaveLength(6);
	expect(await ava.texts(chat)).toEqual(await ben.texts(chat));
});

test("a message whose acknowledgement is lost is stored and shown once", async () => {
	const { ava, ben, chat } = await world.pair();
	await ava.say(chat, "first");
	await expectTexts(ben, chat, ["first"]);
	await markRead(ben.client, chat);
	await expectTicks(ava, chat, ["read"]);

	ava.phone.cable.stall("down");
	await ava.say(chat, "second");
	await expectTexts(ben, chat, ["first", "second"]);
	await ava.goOffline();
	await ava.goOnline();

	await expectTicks(ava, chat, ["read", "delivered"]);
	expect(await storedCount(chat)).toBe(2);
	expect(await ben.texts(chat)).toEqual(["first", "second"]);
	expect(ben.chat(chat).unread).toBe(1);
});

test.each([
	["corrects its tick by itself", false],
	["arrives once though the sender also taps retry", true],
])("a message given up on over a stalled link %s", async (_, tapsRetry) => {
	const { ava, ben, chat } = await world.pair();
	await ava.say(chat, "first");
	await expectTicks(ava, chat, ["delivered"]);

	const { timeout } = ava.phone.timing;
	ava.phone.timing.timeout = 20;
	ava.phone.cable.stall();
	const stalled = await ava.say(chat, "second");
	await expectTicks(ava, chat, ["delivered", "failed"]);

	ava.phone.timing.timeout = timeout;
	ava.phone.cable.mend();
	if (tapsRetry) await retrySending(ava.client, stalled);
	await expectTicks(ava, chat, ["delivered", "delivered"]);
	expect(await ben.texts(chat)).toEqual(["first", "second"]);
	expect(await storedCount(chat)).toBe(2);
});

test("what couldn't be saved isn't reported delivered, and arrives once there is room", async () => {
	const { ava, ben, chat } = await world.pair();
	ben.phone.disk.isFull = true;
	await ava.say(chat, "hello");
	await eventually(() => expect(ben.phone.disk.failedWrites).toBeGreaterThan(3));
	await expectTicks(ava, chat, ["sent"]);
	expect(await ben.texts(chat)).toEqual([]);

	ben.phone.disk.isFull = false;
	await expectTicks(ava, chat, ["delivered"]);
	expect(await ben.texts(chat)).toEqual(["hello"]);
});

test("a send that can't be saved fails at once and shows nothing", async () => {
	const { ava, chat } = await world.pair();
	ava.phone.disk.isFull = true;
	await expect(ava.say(chat, "hello")).rejects.toMatchObject({ code: "storage_failed" });
	expect(await ava.texts(chat)).toEqual([]);
});

test("any text arrives as it was written, up to 4,000 code points", async () => {
	const { ava, ben, chat } = await world.pair();
	const texts = [
		"🦊".repeat(4000),
		"\u0001".repeat(4000),
		"\uFFFD{}",
		"'; drop table users; --",
		"שלום\nعالم",
		"<b>a\u0000b</b>",
	];
	for (const text of texts) await ava.say(chat, text);
	await expect(ava.say(chat, "a".repeat(4001))).rejects.toThrow("up to 4,000 characters");
	await expect(ava.say(chat, " \n ")).rejects.toThrow("Write a message first");
	await expectTexts(ben, chat, texts);
});

test("neither the server nor a device's disk holds the text, and the disks hold no name or id", async () => {
	const { ava, ben, chat } = await world.pair();
	await ava.say(chat, "meet at noon");
	await expectTicks(ava, chat, ["delivered"]);

	expect((await world.server.dumpText()) + world.server.logText()).not.toContain("meet at noon");
	const stored = [ava, ben].flatMap(({ phone }) => [...phone.disk.entries].flat());
	const disks = stored.map((each) => `${each} ${Buffer.from(each, "base64")}`).join();
	for (const secret of ["meet at noon", '"Ava"', ava.id, ava.secureId, chat]) {
		expect(disks).not.toContain(secret);
	}
});

test("typing shows on the other side and ends with the message", async () => {
	const { ava, ben, chat } = await world.pair();
	await ava.say(chat, "hello");
	await expectTexts(ben, chat, ["hello"]);
	ben.client.typing.report(chat, true);
	await eventually(() => expect(ava.client.store.get(typists, chat)).toEqual([ben.id]));
	await ben.say(chat, "hi");
	await eventually(() => expect(ava.client.store.get(typists, chat)).toBeUndefined());
});

test("people keep talking through a restart of the server", async () => {
	const { ava, ben, chat } = await world.pair();
	await world.server.restart(async () => {
		await ava.is("offline");
		await ava.say(chat, "still there?");
	});
	await expectTexts(ben, chat, ["still there?"]);
});
