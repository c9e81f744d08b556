import { randomUUID } from "node:crypto";
import { retrySending } from "@/src/actions/messages";
import { toUtf8 } from "@/src/crypto/bytes";
import { addressing, sealContent } from "@/src/crypto/message";
import type { Session } from "@/src/crypto/session";
import { chats } from "@/src/stores/chats";
import { sessionsWith } from "@/src/stores/sessions";
import { prepareSessions } from "@/src/sync/sealing/prepare";
import { type FakeSocketServer, startFakeSocketServer } from "../fakes/socket-server";
import { layCable } from "../harness/cable";
import { eventually } from "../harness/eventually";
import type { Member } from "../harness/member";
import { expectTexts, expectTicks, setUpWorld } from "../harness/world";

const world = setUpWorld();
let fake: FakeSocketServer;
let ava: Member;
let ben: Member;
let chat: string;
let bensSession: Session | undefined;

// Ava and Ben meet on the real server; then Ava's phone talks to the fake one.
beforeEach(async () => {
	fake = await startFakeSocketServer();
	({ ava, ben, chat } = await world.pair());
	await prepareSessions(ava.client, [ben.client.identity]);
	await prepareSessions(ben.client, [ava.client.identity]);
	[bensSession] = await ben.client.store.transact((tx) => sessionsWith(tx, ava.id));
	await ava.leave();
	ava.phone.cable = await layCable(fake.url);
	ava.phone.ports.serverUrl = ava.phone.cable.url;
	await ava.restart();
	await ava.is("online");
});
afterEach(() => fake.stop());

/** Puts a message from Ben in Ava's mailbox, without telling her. */
function mail(content: string | object, changes = {}) {
	const position = fake.mailbox.length + 1;
	const ref = { id: randomUUID(), conversationId: chat };
	const json = typeof content === "string" ? { version: 1, type: "text", text: content } : content;
	const sealed = sealContent(ben.client.sodium, toUtf8(JSON.stringify(json)));
	const { envelope, session } = addressing(
		ben.client,
		ref,
		sealed,
	)(ava.client.identity, bensSession);
	bensSession = session;
	const entry = {
		position,
		tag: position,
		type: "message",
		messageId: ref.id,
		conversationId: chat,
		senderId: ben.id,
		senderKey: ben.client.identity.publicKey,
		stamp: 1e15 + position,
		kind: "text",
		envelope,
		nonce: sealed.nonce,
		ciphertext: sealed.ciphertext,
		...changes,
	};
	fake.mailbox.push(entry);
	return entry;
}

describe("sending", () => {
	test("tries the same bytes again three times, then waits for a tap", async () => {
		ava.phone.timing.timeout = 20;
		const lost = await ava.say(chat, "hello");
		await expectTicks(ava, chat, ["failed"]);
		await eventually(() => expect(fake.sends).toHaveLength(4));

		ava.phone.timing.timeout = 10_000;
		fake.onSend = (send) => send.acknowledge();
		await ava.restart();
		await retrySending(ava.client, lost);
		await expectTicks(ava, chat, ["sent"]);
		expect(fake.sends.map(({ message }) => message)).toEqual(Array(5).fill(fake.sends[0]?.message));
	});

	test("a failed message leaves the queue to those behind it", async () => {
		fake.onSend = (send) => (fake.sends.length <= 4 ? send.refuse("internal") : send.acknowledge());
		await ava.say(chat, "1");
		await ava.say(chat, "2");
		await expectTicks(ava, chat, ["failed", "sent"]);
	});

	test("a link that keeps dropping uses no retries", async () => {
		fake.onSend = (send) => {
			if (fake.sends.length > 6) return send.acknowledge();
			ava.phone.cable.cut();
			ava.phone.cable.mend();
		};
		await ava.say(chat, "hello");
		await expectTicks(ava, chat, ["sent"]);
	});

	test("a malformed acknowledgement counts as a failed try", async () => {
		const nonsense = [null, { reply: { stamp: "soon" } }, { error: { code: "teapot" } }];
		fake.onSend = (send) =>
			nonsense.length > 0 ? send.answer(nonsense.pop()) : send.acknowledge();
		await ava.say(chat, "hello");
		await expectTicks(ava, chat, ["sent"]);
		expect(ava.phone.logged.join()).toContain("bad_response");
	});
});

describe("receiving", () => {
	test("a message that comes live, again on catch-up and again as a replay shows once", async () => {
		const { position, tag, stamp, ...first } = mail("1");
		fake.emit("message:new", fake.mailbox);
		await expectTexts(ava, chat, ["1"]);
		mail("", first);
		mail("2");
		await ava.restart();
		await expectTexts(ava, chat, ["1", "2"]);
		expect(ava.chat(chat).unread).toBe(2);
	});

	test("a gap in live events is filled by fetching", async () => {
		fake.emit("message:new", [mail("1")]);
		await expectTexts(ava, chat, ["1"]);
		mail("2");
		fake.emit("message:new", [mail("3")]);
		await expectTexts(ava, chat, ["1", "2", "3"]);
	});

	test("a heartbeat reveals a last event that never came", async () => {
		fake.emit("message:new", [mail("1")]);
		await expectTexts(ava, chat, ["1"]);
		mail("2");
		ava.client.connection.check();
		await expectTexts(ava, chat, ["1", "2"]);
	});

	test("malformed events stop nothing", async () => {
		for (const event of ["message:new", "message:receipt", "typing", "unheard-of"]) {
			for (const payload of [null, 7, {}, [{ position: "x" }]]) fake.emit(event, payload);
		}
		fake.emit("message:new", [mail("", { type: "from_the_future" }), mail("after")]);
		await expectTexts(ava, chat, ["after"]);
	});

	test.each([
		["an envelope that isn't base64", { envelope: "?" }],
		["a truncated envelope", { envelope: "AAAA" }],
		["base64 that sodium rejects", { ciphertext: "AB==" }],
		["another ciphertext", { ciphertext: "A".repeat(400) }],
		["another message's id", { messageId: randomUUID() }],
	])("%s leaves a placeholder and blocks nothing", async (_, changes) => {
		fake.emit("message:new", [mail("tampered", changes), mail("after")]);
		await expectTexts(ava, chat, ["This message couldn’t be opened", "after"]);
	});

	test("content that is malformed, or from a newer version, says which", async () => {
		mail({ version: 1, type: "text", text: 7 });
		mail({ version: 1, type: "constructor" });
		mail({ version: 2, type: "text", text: "hello" });
		fake.emit("message:new", fake.mailbox);
		await expectTexts(ava, chat, [
			"This message couldn’t be opened",
			"Update Alcove to see this message",
			"Update Alcove to see this message",
		]);
	});

	test("a message moved to another conversation opens no chat", async () => {
		fake.emit("message:new", [mail("moved", { conversationId: randomUUID() }), mail("after")]);
		await expectTexts(ava, chat, ["after"]);
		expect(ava.client.store.ids(chats)).toEqual([chat]);
	});
});

test("what was stored of a backlog is announced, even if the rest can't be had", async () => {
	let unreadWhenAnnounced = 0;
	ava.client.inbox.onStored(() => {
		unreadWhenAnnounced = ava.chat(chat).unread;
	});
	mail("within reach");
	fake.emit("message:new", [mail("beyond a gap", { position: 3 })]);
	await eventually(() => expect(unreadWhenAnnounced).toBe(1));
});
