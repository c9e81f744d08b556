import { markRead } from "@/src/actions/chats";
import { setContact } from "@/src/actions/contacts";
import { setPrivacy } from "@/src/actions/privacy";
import { failureWordingOf } from "@/src/content/wording";
import { chats, typists } from "@/src/stores/chats";
import { privacy } from "@/src/stores/privacy";
import { eventually } from "@/test/harness/eventually";
import { expectTexts, expectTicks, setUpWorld } from "@/test/harness/world";

const world = setUpWorld();

async function chatting() {
	const { ava, ben, chat } = await world.pair();
	await ava.say(chat, "one");
	await expectTexts(ben, chat, ["one"]);
	await ben.say(chat, "two");
	await expectTexts(ava, chat, ["one", "two"]);
	// What was sent before this exchange has arrived by its end.
	async function flush() {
		await ava.say(chat, "three");
		await expectTexts(ben, chat, ["one", "two", "three"]);
		await ben.say(chat, "four");
		await expectTexts(ava, chat, ["one", "two", "three", "four"]);
	}
	return { ava, ben, chat, flush };
}

test("with read receipts off, none is sent and none is shown", async () => {
	const { ava, ben, chat, flush } = await chatting();
	await setPrivacy(ben.client, "readReceipts", false);
	await ben.restart();
	await ben.is("online");
	await Promise.all([markRead(ava.client, chat), markRead(ben.client, chat)]);
	expect(ben.chat(chat).unread).toBe(0);

	await flush();
	await expectTicks(ava, chat, ["delivered", "delivered"]);
	await expectTicks(ben, chat, ["delivered", "delivered"]);
});

test("with typing indicators off, none is sent and none is shown", async () => {
	const { ava, ben, chat, flush } = await chatting();
	await setPrivacy(ben.client, "typingIndicators", false);
	const onTyping = jest.fn();
	for (const { client } of [ava, ben]) {
		client.store.watch(typists, onTyping);
		client.typing.report(chat, true);
	}
	await flush();
	expect(onTyping).not.toHaveBeenCalled();

	await setPrivacy(ben.client, "typingIndicators", true);
	ben.client.typing.report(chat, true);
	await eventually(() => expect(ava.client.store.get(typists, chat)).toEqual([ben.id]));
});

test("with only contacts allowed, anyone else is told Cannot deliver", async () => {
	const { ava, ben, chat } = await world.pair();
	await setPrivacy(ben.client, "contactsOnly", true);
	const refused = await ava.say(chat, "as a stranger");
	await expectTicks(ava, chat, ["refused"]);
	expect(failureWordingOf(await ava.message(refused))).toBe("Cannot deliver");
	expect(ben.client.store.ids(chats)).toEqual([]);

	await ben.add(ava);
	await ava.say(chat, "as a contact");
	await expectTicks(ava, chat, ["refused", "delivered"]);
	await setContact(ben.client, ava.id, false);
	await ava.say(chat, "deleted again");
	await expectTicks(ava, chat, ["refused", "delivered", "refused"]);
	await expectTexts(ben, chat, ["as a contact"]);
});

test("that switch doesn't show as on until the server holds it", async () => {
	const ava = await world.join("Ava");
	await ava.goOffline();
	await expect(setPrivacy(ava.client, "contactsOnly", true)).rejects.toThrow("reach the server");
	expect(ava.client.store.value(privacy).contactsOnly).toBe(false);
});
