import { resendRequest } from "@alcove/protocol/resends";
import { markRead } from "@/src/actions/chats";
import { refreshPerson } from "@/src/actions/contacts";
import { setTimer } from "@/src/actions/disappearing";
import { addMembers, renameGroup } from "@/src/actions/groups";
import { deleteForEveryone, deleteForMe, editMessage, react } from "@/src/actions/messages";
import { acceptChangedKey } from "@/src/actions/safety";
import { boxRequest } from "@/src/crypto/resend";
import { groups } from "@/src/stores/groups";
import type { MessageRef } from "@/src/stores/messages";
import { sentCopies } from "@/src/stores/resends";
import { timerOf } from "@/src/stores/timers";
import { eventually } from "@/test/harness/eventually";
import type { Member } from "@/test/harness/member";
import { asSeenBy, replaceKey } from "@/test/harness/people";
import { expectTexts, expectTicks, setUpWorld } from "@/test/harness/world";
import { found } from "../groups/support";
import {
	hasSentAll,
	loseSessions,
	resendsIn,
	sendPlan,
	setDay,
	tell,
	UNOPENED,
} from "./support/keys";

const world = setUpWorld();

/** Ben has lost the session that Ava will use, and is offline. */
async function brokenPair() {
	const { ava, ben, chat } = await world.pair();
	await ben.add(ava);
	await tell(ava, ben, chat, "hello");
	await tell(ben, ava, chat, "hi");
	await hasSentAll(ben);
	await ben.goOffline();
	await loseSessions(ben, ava);
	return { ava, ben, chat };
}

const systemMessagesOf = (author: Member) =>
	world.server.query(
		"select recipient_ids from messages where sender_id = $1 and kind = 'system' order by stamp",
		[author.id],
	);

/** Asks whether or not it was needed, and gives the number of messages that the author answers with. */
async function answersTo(asker: Member, author: Member, { conversationId, id }: MessageRef) {
	const before = (await systemMessagesOf(author)).length;
	const box = boxRequest(asker.client, author.client.identity, conversationId, [id, id]);
	await asker.client.link.request(resendRequest, { conversationId, authorId: author.id, box });
	await tell(asker, author, conversationId, asker.client.newId());
	await hasSentAll(author);
	return (await systemMessagesOf(author)).length - before;
}

function stopConfirming({ client: { link } }: Member) {
	const { request } = link;
	link.request = (event, payload) =>
		event.name === "receipt:delivered" ? new Promise(() => {}) : request(event, payload);
}

test("every kind of content is sent again, and takes its first place and time", async () => {
	const { ava, ben, chat } = await brokenPair();
	const typo = await ava.say(chat, "tpyo");
	await hasSentAll(ava);
	await editMessage(ava.client, typo, "typo");
	await react(ava.client, typo, "👍");
	await setTimer(ava.client, chat, 3600);
	const file = await sendPlan(ava, chat);
	await expectTicks(ava, chat, ["delivered", "sent", "sent"]);

	await ben.goOnline();
	await eventually(async () =>
		expect((await ben.message(file)).body).toMatchObject({ presence: "here" }),
	);
	expect(await ben.texts(chat)).toEqual(await ava.texts(chat));
	expect(await ben.message(typo)).toMatchObject({
		stamp: (await ava.message(typo)).stamp,
		reactions: { [ava.id]: { emoji: "👍" } },
	});
	expect(timerOf(ben.client.store, chat)).toBe(3600);
});

test("a placeholder waits for an author who is away, and what replaces it is unread again", async () => {
	const { ava, ben, chat } = await brokenPair();
	await ava.say(chat, "worth the wait");
	await hasSentAll(ava);
	await ava.goOffline();
	await ben.goOnline();
	await expectTexts(ben, chat, ["hello", "hi", UNOPENED]);
	await markRead(ben.client, chat);
	await ben.restart();
	await ava.goOnline();
	await expectTexts(ben, chat, ["hello", "hi", "worth the wait"]);
	expect(ben.chat(chat).unread).toBe(1);
	await markRead(ben.client, chat);
	expect(ben.chat(chat).unread).toBe(0);
});

test("deleting a message for everyone erases its resend from the server too", async () => {
	const { ava, ben, chat } = await brokenPair();
	await ben.goOnline();
	const sent = await tell(ava, ben, chat, "regret");
	const resends = await resendsIn(world.server, chat);
	await deleteForEveryone(ava.client, await ava.message(sent));
	await hasSentAll(ava);
	const erased =
		"select id from messages where conversation_id = $1 and ciphertext is null order by stamp";
	expect(await world.server.query(erased, [chat])).toEqual([{ id: sent.id }, resends[0]]);
});

test.each<[string, (ava: Member, sent: MessageRef) => unknown, string]>([
	["deleted for me", (ava, sent) => deleteForMe(ava.client, sent), UNOPENED],
	[
		"deleted for everyone",
		async (ava, sent) => deleteForEveryone(ava.client, await ava.message(sent)),
		"This message was deleted",
	],
	["expired", (ava) => setDay(1, ava), UNOPENED],
])("a message that is %s is never sent again, nor its edit", async (_, remove, left) => {
	const { ava, ben, chat } = await brokenPair();
	await setTimer(ava.client, chat, 3600);
	const sent = await ava.say(chat, "the secret");
	await hasSentAll(ava);
	await editMessage(ava.client, sent, "the secret, edited");
	await hasSentAll(ava);
	await ava.goOffline();
	await ben.goOnline();
	await expectTexts(ben, chat, ["hello", "hi", UNOPENED]);
	await ben.say(chat, "what was that?");
	await hasSentAll(ben);

	await remove(ava, sent);
	await ava.goOnline();
	await eventually(() => expect(timerOf(ben.client.store, chat)).toBe(3600));
	await tell(ava, ben, chat, "nothing");
	await eventually(async () => expect(await ben.texts(chat)).toContain(left));
	for (const { phone } of [ava, ben]) {
		await eventually(() => expect(phone.disk.unsealedText()).not.toContain("the secret"));
	}
});

test("a request is answered once, and not at all after delivery was confirmed", async () => {
	const { ava, ben, chat } = await world.pair();
	const confirmed = await tell(ava, ben, chat, "confirmed");
	await expectTicks(ava, chat, ["delivered"]);
	expect(
		await ava.client.store.transact((tx) => tx.read(sentCopies, confirmed.id)),
	).toBeUndefined();
	expect(await answersTo(ben, ava, confirmed)).toBe(0);

	stopConfirming(ben);
	const unconfirmed = await tell(ava, ben, chat, "unconfirmed");
	expect(await answersTo(ben, ava, unconfirmed)).toBe(1);
	expect(await answersTo(ben, ava, unconfirmed)).toBe(0);
	expect((await ben.texts(chat)).filter((text) => text === "unconfirmed")).toHaveLength(1);
});

test("a message is sent again three times at most", async () => {
	const { ava, ben, chat } = await world.pair();
	await world.server.query(`
		delete from signed_prekeys where user_id = '${ben.id}';
		create function drop_row() returns trigger language plpgsql as 'begin return null; end';
		create trigger forgetful before insert on signed_prekeys
			for each row when (new.user_id = '${ben.id}') execute function drop_row()`);
	await ava.say(chat, "no key to seal it to");
	await eventually(async () => expect(await systemMessagesOf(ava)).toHaveLength(3));
	await eventually(() => expect(ava.phone.disk.unsealedText()).not.toContain('"resend":'));
	expect(await systemMessagesOf(ava)).toHaveLength(3);
	expect(await ben.texts(chat)).toEqual([UNOPENED]);
});

test("a new identity key gets nothing that was sealed for the old one, even once accepted", async () => {
	const { ava, ben, chat } = await world.pair();
	stopConfirming(ben);
	const sent = await tell(ava, ben, chat, "for the old key");
	await world.server.query(
		"update mailboxes set acknowledged_position = last_position where user_id = $1",
		[ben.id],
	);
	await replaceKey(world.server, ben);
	await refreshPerson(ava.client, ben.id);
	await acceptChangedKey(ava.client, asSeenBy(ava, ben));
	expect(await answersTo(ben, ava, sent)).toBe(0);
	expect(await ava.ticks(chat)).toEqual(["sent"]);
});

describe("in a group", () => {
	test("only the member who asked gets it again, with what others made of it meanwhile", async () => {
		const [{ ava, ben, chat }, cy] = await Promise.all([world.pair(), world.join("Cy")]);
		const group = await found(ava, [ben, cy]);
		await tell(ben, ava, await ben.add(ava), "settled");
		await ben.goOffline();
		await loseSessions(ben, ava);
		await renameGroup(ava.client, group, "Runners");
		const sent = await tell(ava, cy, group, "at six");
		await hasSentAll(ava);
		await ava.goOffline();
		await react(cy.client, sent, "👍");
		await ben.goOnline();
		await tell(cy, ben, group, "see you");

		await ava.goOnline();
		await eventually(async () =>
			expect(await ben.message(sent)).toMatchObject({
				body: { text: "at six" },
				reactions: { [cy.id]: { emoji: "👍" } },
			}),
		);
		expect(ben.client.store.get(groups, group)?.name).toBe("Runners");
		expect(await systemMessagesOf(ava)).toContainEqual({ recipient_ids: [ben.id] });
		expect(await ben.texts(chat)).toEqual(["settled"]);
	});

	test("a newcomer can't ask for what was said before", async () => {
		const [{ ava, ben }, cy] = await Promise.all([world.pair(), world.join("Cy")]);
		const group = await found(ava, [ben]);
		await ben.goOffline();
		const sent = await ava.say(group, "before Cy");
		await ava.add(cy);
		await addMembers(ava.client, group, [cy.id]);
		await eventually(() => cy.chat(group));
		expect(await answersTo(cy, ava, sent)).toBe(0);
	});
});
