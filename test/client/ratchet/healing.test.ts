import { setBlocked } from "@/src/actions/contacts";
import { recoverAccount } from "@/src/actions/enrolment";
import { deleteForEveryone } from "@/src/actions/messages";
import { MAX_CHAIN_LENGTH, nextSendingKey } from "@/src/crypto/ratchet";
import { MAX_SESSIONS } from "@/src/crypto/session-list";
import { saveSession, sessionsWith } from "@/src/stores/sessions";
import type { Member } from "@/test/harness/member";
import { expectTexts, expectTicks, setUpWorld } from "@/test/harness/world";
import { hasSentAll, resendsIn, sessionsOf, setDay, tell } from "./support/keys";

const world = setUpWorld();

/** As if so many messages had been sealed and then refused. */
const useUpKeys = ({ client }: Member, other: Member, count: number) =>
	client.store.transact(async (tx) => {
		for (const session of await sessionsWith(tx, other.id)) {
			let { ratchet } = session;
			for (let used = 0; used < count; used++)
				({ ratchet } = nextSendingKey(client.sodium, ratchet));
			await saveSession(tx, other.id, { ...session, ratchet });
		}
	});

test("two people who start at once settle on one session", async () => {
	const { ava, ben, chat } = await world.pair();
	await ben.add(ava);
	await Promise.all([tell(ava, ben, chat, "a1"), tell(ben, ava, chat, "b1")]);
	await tell(ava, ben, chat, "a2");
	await tell(ben, ava, chat, "b2");
	const [hers, his] = [await sessionsOf(ava, ben), await sessionsOf(ben, ava)];
	expect(hers[0]).toMatchObject({ id: his[0]?.id, handshake: null });
	expect(await resendsIn(world.server, chat)).toEqual([]);
});

test("a deleted first message doesn't take the session with it", async () => {
	const { ava, ben, chat } = await world.pair();
	await ben.goOffline();
	const first = await ava.say(chat, "first");
	await hasSentAll(ava);
	await deleteForEveryone(ava.client, await ava.message(first));
	await ava.say(chat, "second");
	await hasSentAll(ava);
	await ava.goOffline();
	await ben.goOnline();
	await expectTexts(ben, chat, ["second"]);
});

test.each([
	["the last key of a chain", MAX_CHAIN_LENGTH - 2, 1],
	["a fresh session", MAX_CHAIN_LENGTH - 1, 2],
])("after a long block, the next message opens with %s", async (_, refused, sessionCount) => {
	const { ava, ben, chat } = await world.pair();
	await tell(ava, ben, chat, "hello");
	await tell(ben, ava, chat, "hi");
	await setBlocked(ben.client, ava.id, true);
	await ava.say(chat, "blocked");
	await expectTicks(ava, chat, [expect.any(String), "refused"]);
	await useUpKeys(ava, ben, refused);
	await setBlocked(ben.client, ava.id, false);

	await tell(ava, ben, chat, "at last");
	expect(await sessionsOf(ben, ava)).toHaveLength(sessionCount);
	expect(await resendsIn(world.server, chat)).toEqual([]);
});

test("months of mail open without their author, though each week began a session", async () => {
	const { ava, ben, chat } = await world.pair();
	await ben.goOffline();
	const weeks = Array.from({ length: 13 }, (_, week) => `week ${week}`);
	for (const [week, text] of weeks.entries()) {
		setDay(7 * week, ava);
		await ava.say(chat, text);
		await hasSentAll(ava);
	}
	await ava.goOffline();
	setDay(90, ava, ben);
	await ben.goOnline();
	await expectTexts(ben, chat, weeks);
	expect(await sessionsOf(ben, ava)).toHaveLength(MAX_SESSIONS);

	await ava.goOnline();
	await tell(ben, ava, chat, "back");
	expect(await resendsIn(world.server, chat)).toEqual([]);
});

test("mail that waited while a device lost its data arrives, through one new session", async () => {
	const { ava, ben, chat } = await world.pair();
	await ava.say(chat, "lost with the data");
	await expectTicks(ava, chat, ["delivered"]);
	await ben.client.close();
	await ben.phone.disk.clear();
	const texts = Array.from({ length: 60 }, (_, index) => `${index}`);
	for (const text of texts) await ava.say(chat, text);
	await hasSentAll(ava);

	await recoverAccount(ben.phone.ports);
	await ben.restart();
	await expectTexts(ben, chat, texts);
	expect(ben.chat(chat).unread).toBe(texts.length);
	expect(await sessionsOf(ben, ava)).toHaveLength(1);
});
