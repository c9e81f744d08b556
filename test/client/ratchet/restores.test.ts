import { deleteForEveryone, editMessage, react } from "@/src/actions/messages";
import { eventually } from "@/test/harness/eventually";
import { expectTexts, expectTicks, setUpWorld } from "@/test/harness/world";
import {
	hasSentAll,
	isStocked,
	keyringOf,
	loseSessions,
	offerOf,
	resendsIn,
	sendPlan,
	tell,
	UNOPENED,
} from "./support/keys";

const world = setUpWorld();

/** Returns the function that puts the server's mail, files and prekeys back as they are now. */
async function backUp() {
	const tables = [
		"mailboxes",
		"mailbox_entries",
		"attachments",
		"messages",
		"signed_prekeys",
		"one_time_prekeys",
	];
	const forEach = (statement: (table: string) => string) =>
		world.server.query(tables.map(statement).join(";"));
	await forEach((table) => `create table old_${table} as table ${table}`);
	return () =>
		world.server.restart(async () => {
			await forEach((table) => `delete from ${table}`);
			await forEach((table) => `insert into ${table} table old_${table}; drop table old_${table}`);
			await world.server.query("delete from generations");
		});
}

test("a restored server stops offering used prekeys, and a message sealed to one arrives", async () => {
	const { ava, ben, chat } = await world.pair();
	const cy = await world.join("Cy");
	const cysChat = await cy.add(ben);
	await isStocked(ben);
	const [only] = (await offerOf(ben)).oneTimeIds;
	await world.server.query("delete from one_time_prekeys where user_id = $1 and key_id <> $2", [
		ben.id,
		only,
	]);
	const restore = await backUp();
	await tell(ava, ben, chat, "uses it up");
	await ben.goOffline();
	await restore();

	await cy.say(cysChat, "names it again");
	await hasSentAll(cy);
	await ben.goOnline();
	await expectTexts(ben, cysChat, ["names it again"]);
	expect(await resendsIn(world.server, cysChat)).toHaveLength(1);
	const offered = (await offerOf(ben)).oneTimeIds;
	expect((await keyringOf(ben)).map(({ id }) => id)).toEqual(expect.arrayContaining(offered));
	await tell(ava, ben, chat, "and on");
});

test.each(["request", "resend"])("a %s that a restored server lost is made again", async (lost) => {
	const { ava, ben, chat } = await world.pair();
	await tell(ava, ben, chat, "hello");
	await tell(ben, ava, chat, "hi");
	await ben.goOffline();
	await loseSessions(ben, ava);
	await ava.say(chat, "important");
	await hasSentAll(ava);
	await ava.goOffline();
	const restore = await backUp();

	await ben.goOnline();
	await expectTexts(ben, chat, ["hello", "hi", UNOPENED]);
	const requests =
		"select 1 from mailbox_entries where user_id = $1 and news->>'type' = 'resend_wanted'";
	await eventually(async () =>
		expect(await world.server.query(requests, [ava.id])).not.toEqual([]),
	);
	await ben.goOffline();
	if (lost === "resend") {
		await ava.goOnline();
		await eventually(async () => expect(await resendsIn(world.server, chat)).toHaveLength(1));
		await hasSentAll(ava);
	}
	await restore();

	await Promise.all([ava.goOnline(), ben.goOnline()]);
	await expectTexts(ben, chat, ["hello", "hi", "important"]);
});

test("edits, reactions, deletes and files that a restored server lost are sent again", async () => {
	const { ava, ben, chat } = await world.pair();
	await ben.add(ava);
	const typo = await ava.say(chat, "tpyo");
	const regret = await ava.say(chat, "regret");
	await expectTicks(ava, chat, ["delivered", "delivered"]);
	await ben.goOffline();
	const restore = await backUp();

	await editMessage(ava.client, typo, "typo");
	await deleteForEveryone(ava.client, await ava.message(regret));
	const file = await sendPlan(ava, chat);
	await react(ava.client, file, "👍");
	await hasSentAll(ava);
	await ava.goOffline();
	await restore();

	await Promise.all([ava.goOnline(), ben.goOnline()]);
	await eventually(async () =>
		expect(await ben.message(file)).toMatchObject({
			body: { presence: "here" },
			reactions: { [ava.id]: { emoji: "👍" } },
		}),
	);
	expect(await ben.texts(chat)).toEqual(["typo", "This message was deleted", "plan.txt"]);
});

test("a backup doesn't bring back a message that was deleted before it was fetched", async () => {
	const { ava, ben, chat } = await world.pair();
	await ben.goOffline();
	const regret = await ava.say(chat, "regret");
	await hasSentAll(ava);
	const restore = await backUp();
	await deleteForEveryone(ava.client, await ava.message(regret));
	await ava.say(chat, "never mind");
	await hasSentAll(ava);
	await ben.goOnline();
	await expectTicks(ava, chat, ["delivered", "delivered"]);

	await restore();
	await tell(ava, ben, chat, "later");
	expect(await ben.texts(chat)).toEqual(["never mind", "later"]);
});
