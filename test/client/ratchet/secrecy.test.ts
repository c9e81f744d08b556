import { renameGroup } from "@/src/actions/groups";
import { eventually } from "@/test/harness/eventually";
import type { Member } from "@/test/harness/member";
import { setUpWorld } from "@/test/harness/world";
import { found } from "../groups/support";
import {
	hasSentAll,
	isStocked,
	keyringOf,
	loseSessions,
	offerOf,
	recordMail,
	sessionsOf,
	setDay,
	tell,
} from "./support/keys";
import { Thief } from "./support/thief";

const world = setUpWorld();

async function recordedPair() {
	const { ava, ben, chat } = await world.pair();
	await Promise.all([isStocked(ava), isStocked(ben)]);
	let count = 0;
	async function say(from: Member, conversationId = chat) {
		await tell(from, from === ava ? ben : ava, conversationId, `message ${++count}`);
		await hasSentAll(from);
	}
	return { ava, ben, chat, say, toAva: recordMail(ava), toBen: recordMail(ben) };
}

test("all of both devices' keys open nothing that was read, in a chat or a group", async () => {
	const { ava, ben, chat, say, toAva, toBen } = await recordedPair();
	for (const from of [ava, ava, ben, ava]) await say(from);
	const group = await found(ava, [ben]);
	for (const from of [ben, ben, ava]) await say(from, group);

	ben.phone.disk.isFull = true;
	await ava.say(chat, "not read yet");
	await eventually(() => expect(toBen).toHaveLength(6));
	await hasSentAll(ava);

	const [hers, his] = [
		await Thief.rob(ava, ben, [ava, ben]),
		await Thief.rob(ben, ava, [ava, ben]),
	];
	expect(toAva.map((message) => hers.opens(message))).toEqual([false, false, false]);
	expect(toBen.map((message) => his.opens(message))).toEqual([...Array(5).fill(false), true]);
});

test("a first message without a one-time prekey opens until the signed prekey is erased", async () => {
	const { ava, ben, say, toBen } = await recordedPair();
	await world.server.query("delete from one_time_prekeys where user_id = $1", [ben.id]);
	const { signedId } = await offerOf(ben);
	for (const from of [ava, ben, ava]) await say(from);
	const whatOpens = async () => {
		const thief = await Thief.rob(ben, ava, [ava, ben]);
		return toBen.map((message) => thief.opens(message));
	};
	expect(await whatOpens()).toEqual([true, false]);

	let day = 0;
	await eventually(async () => {
		setDay(++day, ben);
		ben.client.connection.check();
		expect((await keyringOf(ben)).map(({ id }) => id)).not.toContain(signedId);
	});
	expect(await whatOpens()).toEqual([false, false]);
});

test.each([
	["wrote last", true],
	["heard last", false],
])(
	"a copy of the one who %s stops working once each has taken two more turns",
	async (_, wroteLast) => {
		const { ava, ben, say, toAva, toBen } = await recordedPair();
		for (const from of wroteLast ? [ava, ben] : [ava, ben, ava]) await say(from);
		const thief = await Thief.rob(ben, ava);
		async function overhears(from: Member) {
			await say(from);
			const [to, mail] = from === ava ? [ben, toBen] : [ava, toAva];
			return mail.slice(-1).every((message) => thief.opens(message, to));
		}

		expect(await overhears(wroteLast ? ben : ava)).toBe(true);
		const round = wroteLast ? [ava, ben] : [ben, ava];
		for (const from of [...round, ...round]) await overhears(from);
		for (const from of [...round].reverse()) expect(await overhears(from)).toBe(false);
	},
);

test("sealing again for a later epoch leaves no spare key behind", async () => {
	const { ava, ben, say } = await recordedPair();
	const group = await found(ava, [ben]);
	await say(ben, group);
	ben.phone.cable.stall("down");
	await renameGroup(ava.client, group, "Runners");
	await ben.say(group, "for the old epoch");
	await eventually(() => expect(ben.phone.disk.unsealedText()).toContain('"envelopes"'));
	ben.phone.cable.mend();
	await say(ben, group);
	expect(await ava.texts(group)).toContain("for the old epoch");
	expect(await sessionsOf(ava, ben)).toMatchObject([{ ratchet: { skipped: [] } }]);
});

test("a message that was sent again opens in neither form afterwards", async () => {
	const { ava, ben, say, toBen } = await recordedPair();
	for (const from of [ava, ben]) await say(from);
	await loseSessions(ben, ava);
	await say(ava);
	const thief = await Thief.rob(ben, ava, [ava, ben]);
	expect(toBen.map((message) => thief.opens(message))).toEqual([false, false, false]);
});
