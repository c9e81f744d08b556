import { forwardMessage } from "@/src/actions/forward";
import {
	deleteForEveryone,
	deleteForMe,
	editMessage,
	react,
	sendText,
} from "@/src/actions/messages";
import { openChat } from "@/src/actions/timeline";
import { type Content, typeOf } from "@/src/content";
import { updateMessage } from "@/src/stores/history";
import { type MessageRef, messageKey } from "@/src/stores/messages";
import { queue } from "@/src/stores/outbox";
import { shownMessages } from "@/src/stores/timeline";
import { enqueue } from "@/src/sync/outbox/enqueue";
import { eventually } from "../harness/eventually";
import type { Member } from "../harness/member";
import { expectTexts, expectTicks, setUpWorld } from "../harness/world";

const world = setUpWorld();

async function afterHello() {
	const { ava, ben, chat } = await world.pair();
	const hello = await ava.say(chat, "hello");
	await expectTicks(ava, chat, ["delivered"]);
	return { ava, ben, chat, hello };
}

const expectReactions = (member: Member, ref: MessageRef, emojis: string[]) =>
	eventually(async () => {
		const given = Object.values((await member.message(ref)).reactions ?? {});
		expect(given.flatMap(({ emoji }) => emoji ?? []).sort()).toEqual([...emojis].sort());
	});

test("a reply, a reaction and an edit made offline survive a restart and arrive", async () => {
	const { ava, ben, chat, hello } = await afterHello();
	await ben.goOffline();
	const reply = await sendText(ben.client, chat, "helo you", { replyTo: hello.id });
	await editMessage(ben.client, reply, "hello you");
	await react(ben.client, hello, "👍🏽");
	await ben.restart();
	expect(ben.phone.disk.unsealedText()).not.toContain("helo you");
	await ben.goOnline();

	for (const member of [ava, ben]) {
		await expectReactions(member, hello, ["👍🏽"]);
		expect(await member.message(reply)).toMatchObject({
			body: { text: "hello you", replyTo: hello.id },
			editStamp: expect.any(Number),
		});
	}
	expect(ava.chat(chat)).toMatchObject({ unread: 1, last: { body: { text: "hello you" } } });
});

test("a quote follows its original's edits and goes when it does, with every edit", async () => {
	const { ava, ben, chat, hello } = await afterHello();
	await sendText(ben.client, chat, "reply", { replyTo: hello.id });
	await openChat(ben.client, chat);
	const quoted = () => ben.client.store.get(shownMessages, messageKey(hello))?.body;
	await editMessage(ava.client, hello, "the secret");
	await eventually(() => expect(quoted()).toMatchObject({ text: "the secret" }));

	const edited = await ava.message(hello);
	await deleteForEveryone(ava.client, edited);
	await eventually(() => expect(ava.client.store.ids(queue)).toEqual([]));
	await eventually(() => expect(quoted()).toEqual({ type: "retracted" }));
	for (const { phone } of [ava, ben])
		expect(phone.disk.unsealedText()).not.toMatch(/"hello|the secret/);
	const ids = [hello.id, ...(edited.ownEditIds ?? [])];
	expect(
		await world.server.query("select ciphertext from messages where id = any($1)", [ids]),
	).toEqual([{ ciphertext: null }, { ciphertext: null }]);
});

test("each person has one reaction, which they can change and take back", async () => {
	const { ava, ben, hello } = await afterHello();
	await react(ava.client, hello, "🇵🇹");
	await react(ben.client, hello, "👍");
	await react(ben.client, hello, "❤️");
	for (const member of [ava, ben]) await expectReactions(member, hello, ["🇵🇹", "❤️"]);
	await react(ben.client, hello, null);
	for (const member of [ava, ben]) await expectReactions(member, hello, ["🇵🇹"]);

	for (const wrong of ["", "a", "1", "👍👍", "👍 buy now"])
		await expect(react(ben.client, hello, wrong)).rejects.toThrow("A reaction is one emoji.");
});

test("instructions from the wrong person, or about a gone or unknown message, do no harm", async () => {
	const { ava, ben, chat, hello } = await afterHello();
	const [gone, retracted] = [await ben.say(chat, "gone"), await ben.say(chat, "retracted")];
	await expectTicks(ben, chat, ["delivered", "delivered"]);
	await deleteForMe(ava.client, gone);
	await deleteForEveryone(ben.client, await ben.message(retracted));

	const send = (content: Content) =>
		ben.client.store.transact((tx) => enqueue(ben.client, tx, chat, content));
	await send({ type: "edit", messageId: hello.id, text: "forged" });
	for (const messageId of [gone.id, retracted.id, ben.client.newId()]) {
		await send({ type: "edit", messageId, text: "back again" });
		await send({ type: "reaction", messageId, emoji: "👍" });
		await send({ type: "retract", messageId });
	}
	await ben.say(chat, "after");

	await expectTexts(ava, chat, ["hello", "This message was deleted", "after"]);
	expect((await ava.message(retracted)).reactions).toBeUndefined();
	expect(ava.chat(chat).unread).toBe(1);
});

test("an edit or reaction that comes again, or after a newer one, changes nothing", async () => {
	const { ben, hello } = await afterHello();
	const original = await ben.message(hello);
	const arrive = (later: number, content: Content) =>
		ben.client.store.transact((tx) =>
			typeOf(content).apply(
				tx,
				{ ...original, id: ben.client.newId(), stamp: original.stamp + later },
				content,
			),
		);
	for (const [later, text, emoji] of [
		[2, "newer", "👍"],
		[1, "older", "👎"],
		[2, "newer", "👍"],
	] as const) {
		await arrive(later, { type: "edit", messageId: hello.id, text });
		await arrive(later, { type: "reaction", messageId: hello.id, emoji });
		expect((await ben.message(hello)).body).toMatchObject({ text: "newer" });
		await expectReactions(ben, hello, ["👍"]);
	}
});

test("a queued edit that reaches the server after the hour is ignored, and its author is told", async () => {
	const { ava, ben, chat, hello } = await afterHello();
	await ava.goOffline();
	await editMessage(ava.client, hello, "goodbye");
	const stamp = (await ava.message(hello)).stamp - 3601e6;
	for (const { client } of [ava, ben])
		await client.store.transact((tx) => updateMessage(tx, hello, { stamp }));
	await ava.goOnline();

	await expectTexts(ava, chat, ["goodbye", expect.stringContaining("edited only on this phone")]);
	await expect(editMessage(ava.client, hello, "again")).rejects.toThrow("can no longer be edited");
	await ava.say(chat, "after");
	await expectTexts(ben, chat, ["hello", "after"]);
});

test("a forwarded message is marked, and carries nothing else from its chat", async () => {
	const { ben, chat, hello } = await afterHello();
	const cy = await world.join("Cy");
	const withCy = await ben.add(cy);
	const reply = await sendText(ben.client, chat, "the plan", { replyTo: hello.id });
	await forwardMessage(ben.client, reply, withCy);
	await expectTexts(cy, withCy, ["the plan"]);
	expect((await cy.history(withCy))[0]?.body).toEqual({
		type: "text",
		text: "the plan",
		isForwarded: true,
	});

	await deleteForMe(ben.client, reply);
	await expect(forwardMessage(ben.client, reply, withCy)).rejects.toThrow("no longer here");
});
