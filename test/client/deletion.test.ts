import { deleteForEveryone, deleteForMe } from "@/src/actions/messages";
import { parcels, queue } from "@/src/stores/outbox";
import { enqueue } from "@/src/sync/outbox/enqueue";
import { eventually } from "../harness/eventually";
import type { Member } from "../harness/member";
import { expectTexts, expectTicks, setUpWorld } from "../harness/world";

const DELETED = "This message was deleted";
const world = setUpWorld();

const outboxEmpties = (member: Member) =>
	eventually(() => expect(member.client.store.ids(queue)).toEqual([]));

test("delete for me removes a message from this device alone", async () => {
	const { ava, ben, chat } = await world.pair();
	await ava.say(chat, "keep");
	const secret = await ava.say(chat, "the secret");
	await expectTexts(ben, chat, ["keep", "the secret"]);
	expect(ben.phone.disk.unsealedText()).toContain("the secret");

	await deleteForMe(ben.client, secret);
	expect(ben.chat(chat)).toMatchObject({ unread: 1, last: { body: { text: "keep" } } });
	expect(ben.phone.disk.unsealedText()).not.toContain("the secret");
	expect(await ava.texts(chat)).toEqual(["keep", "the secret"]);
});

test.each([
	["online", [DELETED]],
	["away since it arrived", [DELETED]],
	["offline throughout", []],
])("delete for everyone leaves nothing, with the recipient %s", async (when, left) => {
	const { ava, ben, chat } = await world.pair();
	await ava.say(chat, "keep");
	await expectTexts(ben, chat, ["keep"]);
	if (when === "offline throughout") await ben.goOffline();
	const secret = await ava.say(chat, "the secret");
	await outboxEmpties(ava);
	if (when !== "offline throughout") await expectTexts(ben, chat, ["keep", "the secret"]);
	if (when !== "online") await ben.goOffline();

	await deleteForEveryone(ava.client, await ava.message(secret));
	await ava.say(chat, "after");
	await outboxEmpties(ava);
	await ben.goOnline();

	await expectTexts(ben, chat, ["keep", ...left, "after"]);
	expect(await ava.texts(chat)).toEqual(["keep", DELETED, "after"]);
	expect(ben.chat(chat).unread).toBe(2);
	for (const { phone } of [ava, ben]) expect(phone.disk.unsealedText()).not.toContain("the secret");
	expect(
		await world.server.query("select ciphertext from messages where id = $1", [secret.id]),
	).toEqual([{ ciphertext: null }]);
});

test("deleting a message that is still queued keeps it from ever arriving", async () => {
	const { ava, ben, chat } = await world.pair();
	await ava.goOffline();
	await deleteForEveryone(ava.client, await ava.message(await ava.say(chat, "oops")));
	await deleteForMe(ava.client, await ava.say(chat, "oops again"));
	await ava.say(chat, "hello");
	await ava.goOnline();
	await expectTexts(ben, chat, ["hello"]);
	expect(await ava.texts(chat)).toEqual(["hello"]);
});

test("a queued delete that reaches the server too late tells its sender", async () => {
	const { ava, ben, chat } = await world.pair();
	const sent = await ava.say(chat, "hello");
	await expectTicks(ava, chat, ["delivered"]);
	await ava.goOffline();
	await deleteForEveryone(ava.client, await ava.message(sent));
	await world.server.query("update messages set stamp = stamp - 3601e6 where id = $1", [sent.id]);
	await ava.goOnline();

	await expectTexts(ava, chat, [DELETED, expect.stringContaining("its hour had passed")]);
	expect(await ben.texts(chat)).toEqual(["hello"]);
});

test("only its author can delete a message, even by hiding the target from the server", async () => {
	const { ava, ben, chat } = await world.pair();
	const sent = await ava.say(chat, "hello");
	await expectTexts(ben, chat, ["hello"]);
	await expect(deleteForEveryone(ben.client, await ben.message(sent))).rejects.toThrow();

	await ben.client.store.transact(async (tx) => {
		const { id } = await enqueue(ben.client, tx, chat, { type: "retract", messageId: sent.id });
		const parcel = await tx.read(parcels, id);
		tx.write(parcels, id, parcel && { ...parcel, label: { ...parcel.label, retracts: undefined } });
	});
	await ben.say(chat, "after");
	await expectTexts(ava, chat, ["hello", "after"]);
});
