import { claimPrekeys, MAX_ONE_TIME_PREKEYS } from "@alcove/protocol/prekeys";
import { deleteAccount } from "@/src/actions/enrolment";
import { acceptChangedKey } from "@/src/actions/safety";
import { openChat } from "@/src/actions/timeline";
import { failureWordingOf } from "@/src/content/wording";
import { alignPrekeys } from "@/src/sync/prekeys/publish";
import { eventually } from "@/test/harness/eventually";
import type { Member } from "@/test/harness/member";
import { asSeenBy, replaceKey } from "@/test/harness/people";
import { expectTexts, expectTicks, setUpWorld } from "@/test/harness/world";
import { found } from "../groups/support";
import {
	hasSentAll,
	isStocked,
	keyringOf,
	offerOf,
	sessionsOf,
	setDay,
	tell,
} from "./support/keys";

const world = setUpWorld();

const idsOf = async (member: Member) => (await keyringOf(member)).map(({ id }) => id);

/** The server swaps a byte of ML-KEM key for its own, and leaves the id and signature. */
const tamperWith = (table: string, owner: Member) =>
	world.server.query(
		`update ${table} set public_key = overlay(public_key placing 'AAAAAAAA' from 401) where user_id = $1`,
		[owner.id],
	);

test("a first message to someone offline uses up a one-time prekey, on the server and the device", async () => {
	const { ava, ben, chat } = await world.pair();
	await isStocked(ben);
	const before = await idsOf(ben);
	await ben.goOffline();
	await ava.say(chat, "hello");
	await hasSentAll(ava);
	await ava.goOffline();
	await ben.goOnline();
	await expectTexts(ben, chat, ["hello"]);

	const { signedId, oneTimeIds } = await offerOf(ben);
	expect(oneTimeIds).toHaveLength(ben.phone.timing.oneTimePrekeys - 1);
	expect(await idsOf(ben)).toEqual(
		before.filter((id) => id === signedId || oneTimeIds.includes(id)),
	);
});

test("one-time prekeys are replenished with new ones", async () => {
	const { ava, ben } = await world.pair({
		ben: { timing: { oneTimePrekeys: MAX_ONE_TIME_PREKEYS } },
	});
	await isStocked(ben);
	const before = (await offerOf(ben)).oneTimeIds;
	for (let claims = 0; claims < 10; claims++) {
		await ava.client.rest(claimPrekeys, { body: { userIds: [ben.id] } });
	}
	await ben.restart();
	await isStocked(ben);
	expect((await offerOf(ben)).oneTimeIds.filter((id) => !before.includes(id))).toHaveLength(10);
});

test("a replaced signed prekey is erased a week on, but never while mail waits", async () => {
	const { ava, ben, chat } = await world.pair();
	const first = (await offerOf(ben)).signedId;
	const firstKey = async () => (await keyringOf(ben)).find(({ id }) => id === first);
	async function heartbeatOnDay(day: number) {
		setDay(day, ben);
		await new Promise((heard) => {
			ben.client.connection.onHeartbeat(heard);
			ben.client.connection.check();
		});
	}

	await heartbeatOnDay(2);
	await eventually(async () => expect(await firstKey()).toMatchObject({ isWithdrawn: true }));
	expect((await offerOf(ben)).signedId).not.toBe(first);
	await heartbeatOnDay(3);
	await heartbeatOnDay(9.9);
	expect(await firstKey()).toBeDefined();

	const shiftMailboxEnd = (by: number) =>
		world.server.query(
			"update mailboxes set last_position = last_position + $2 where user_id = $1",
			[ben.id, by],
		);
	await shiftMailboxEnd(1);
	await heartbeatOnDay(10);
	expect(await firstKey()).toBeDefined();
	await shiftMailboxEnd(-1);
	await heartbeatOnDay(10);
	expect(await firstKey()).toBeUndefined();
	await tell(ava, ben, chat, "to the new one");
});

test.each(["signed_prekeys", "one_time_prekeys"])(
	"a bad signature in %s stops the send",
	async (table) => {
		const { ava, ben, chat } = await world.pair();
		await isStocked(ben);
		await tamperWith(table, ben);
		const sent = await ava.say(chat, "hello");
		await expectTicks(ava, chat, ["refused"]);
		expect(failureWordingOf(await ava.message(sent))).toBe(
			"Not sent, because this person’s encryption keys couldn’t be verified.",
		);
		expect(await world.server.query("select 1 from messages where id = $1", [sent.id])).toEqual([]);
	},
);

test("prekeys under a changed identity key hold the message, as any changed key does", async () => {
	const { ava, ben, chat } = await world.pair();
	await replaceKey(world.server, ben);
	await alignPrekeys(ben.client);
	await ava.say(chat, "held");
	await expectTexts(ava, chat, ["Safety number changed", "held"]);
	expect(await ava.ticks(chat)).toEqual(["sending"]);
	await acceptChangedKey(ava.client, asSeenBy(ava, ben));
	await expectTexts(ben, chat, ["held"]);
});

describe("in a group", () => {
	async function trio() {
		const [{ ava, ben }, cy] = await Promise.all([world.pair(), world.join("Cy")]);
		return { ava, ben, cy, group: await found(ava, [ben, cy]) };
	}

	test("opening the chat prepares the sessions that its first message uses", async () => {
		const { ben, cy, group } = await trio();
		expect(await sessionsOf(ben, cy)).toEqual([]);
		await openChat(ben.client, group);
		await eventually(async () => expect(await sessionsOf(ben, cy)).toHaveLength(1));
		await tell(ben, cy, group, "hello");
		expect(await sessionsOf(ben, cy)).toHaveLength(1);
	});

	test("a member without prekeys holds nobody up, and gets the message once they publish", async () => {
		const { ava, ben, cy, group } = await trio();
		await cy.goOffline();
		await world.server.query("delete from signed_prekeys where user_id = $1", [cy.id]);
		await tell(ben, ava, group, "hello");
		await cy.goOnline();
		await eventually(async () => expect(await cy.texts(group)).toContain("hello"));
	});

	test("a message written before a member deleted their account goes to the rest", async () => {
		const { ava, ben, cy, group } = await trio();
		await ben.goOffline();
		await ben.say(group, "hello");
		await deleteAccount(cy.phone.ports);
		await ben.goOnline();
		await eventually(async () => expect(await ava.texts(group)).toContain("hello"));
	});

	test("a bad signature leaves that member out, and says so once", async () => {
		const { ava, ben, cy, group } = await trio();
		await tamperWith("signed_prekeys", cy);
		await tell(ben, ava, group, "one");
		await tell(ben, ava, group, "two");
		await tell(ava, cy, group, "three");
		expect(await cy.texts(group)).not.toContain("one");
		expect((await ben.texts(group)).filter((text) => text.startsWith("Not sent to"))).toHaveLength(
			1,
		);
	});
});
