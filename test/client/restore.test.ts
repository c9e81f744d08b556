import { listContacts } from "@alcove/protocol/contacts";
import { setBlocked } from "@/src/actions/contacts";
import { setPrivacy } from "@/src/actions/privacy";
import { serverGeneration } from "@/src/stores/connection";
import { eventually } from "@/test/harness/eventually";
import { expectTexts, expectTicks, setUpWorld } from "@/test/harness/world";

const world = setUpWorld();

/** As pg_restore does, this brings the old generation back in a table that is made afresh. */
function restoreWithout(lost: string): Promise<void> {
	return world.server.restart(async () => {
		await world.server.query(`${lost};
			alter table generations rename to dumped;
			create unlogged table generations (like dumped including all);
			insert into generations table dumped;
			drop table dumped`);
	});
}

test("a sender whose own mailbox is unchanged still resends what was lost, before anything newer", async () => {
	const { ava, ben, chat } = await world.pair();
	await ben.goOffline();
	await ava.say(chat, "Lost");
	await expectTicks(ava, chat, ["sent"]);
	await ava.goOffline();
	await ava.say(chat, "Newer");
	await restoreWithout(
		"truncate messages, mailbox_entries; update mailboxes set last_position = 0",
	);

	await Promise.all([ava.goOnline(), ben.goOnline()]);
	await expectTexts(ben, chat, ["Lost", "Newer"]);
	await expectTicks(ava, chat, ["delivered", "delivered"]);
});

test("contacts, blocks and who may reach someone come back from their device", async () => {
	const { ava, ben } = await world.pair();
	await setBlocked(ava.client, ben.id, true);
	await setPrivacy(ava.client, "contactsOnly", true);
	const before = await ava.client.rest(listContacts, {});
	await restoreWithout("truncate contacts; update users set contacts_only = false");
	await eventually(async () => expect(await ava.client.rest(listContacts, {})).toEqual(before));
});

test("a plain restart is no restore", async () => {
	const { ava, ben, chat } = await world.pair();
	await eventually(() => expect(ava.client.store.value(serverGeneration)).not.toBeNull());
	const before = ava.client.store.value(serverGeneration);
	await world.server.restart();
	await ava.say(chat, "Still here");
	await expectTexts(ben, chat, ["Still here"]);
	expect(ava.client.store.value(serverGeneration)).toBe(before);
});
