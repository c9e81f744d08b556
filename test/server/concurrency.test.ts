import { directConversationId } from "@alcove/protocol/conversations";
import { patchProfile } from "@alcove/protocol/profiles";
import { openChat, type Person, sealed, serverForThisFile, signUp } from "./support/people";

const world = serverForThisFile();

test("two people who start a chat at once get one conversation", async () => {
	const [ava, ben] = await Promise.all([world.person(), world.person()]);
	const ids = await Promise.all([1, 2, 3].flatMap(() => [openChat(ava, ben), openChat(ben, ava)]));

	expect([...new Set(ids)]).toEqual([directConversationId(ava.id, ben.id)]);
	expect(
		await world.server.query("select from memberships where conversation_id = $1", [ids[0]]),
	).toHaveLength(2);
});

test("a burst shares commits and keeps its order", async () => {
	const { ava, ben } = await world.chat();
	const burst = Array.from({ length: 100 }, () => sealed(ava, ben));
	await Promise.all(burst.map(ava.send));

	const events = await ben.heard("message:new");
	const commits = await world.server.query(
		"select distinct xmin::text from mailbox_entries where user_id = $1",
		[ben.id],
	);
	expect(events.flat()).toMatchObject(burst.map(({ id }) => ({ messageId: id })));
	expect(events).toHaveLength(commits.length);
	expect(commits.length).toBeLessThan(burst.length);
});

test("a send that the database rejects fails alone, and leaves no gap", async () => {
	const { ava, ben } = await world.chat();
	const bad = sealed(ava, ben);
	const good = Array.from({ length: 20 }, () => sealed(ava, ben));
	await world.server.query(`alter table messages add check (id <> '${bad.id}')`);
	await Promise.all([
		...good.slice(0, 7).map(ava.send),
		expect(ava.send(bad)).rejects.toMatchObject({ code: "internal" }),
		...good.slice(7).map(ava.send),
	]);

	const mailbox = await ben.mailbox();
	expect(mailbox).toMatchObject(
		good.map(({ id }, index) => ({ messageId: id, position: index + 1 })),
	);
	expect((await ben.heard("message:new")).flat()).toEqual(mailbox);
});

describe("with two servers on one database", () => {
	let urls: string[];
	beforeAll(async () => {
		urls = [world.server.url, await world.server.addNode()];
	});

	test("overlapping work leaves every mailbox gap-free and in stamp order", async () => {
		const rounds = 8;
		const people = await Promise.all([...urls, ...urls, ...urls].map((url) => signUp(url, "Lee")));
		async function talk(from: Person, to: Person) {
			await openChat(from, to);
			for (let round = 0; round < rounds; round++) {
				await from.send(sealed(from, to));
				if (round === 2) await from.call(patchProfile, { body: { displayName: "Lee" } });
				if (round === 4) await from.confirmAll();
			}
		}
		await Promise.all(
			people.flatMap((from) => people.filter((to) => to !== from).map((to) => talk(from, to))),
		);

		for (const person of people) {
			const mailbox = await person.mailbox();
			const stamps = mailbox.flatMap((entry) => (entry.type === "message" ? entry.stamp : []));
			expect(mailbox.map((entry) => entry.position)).toEqual(mailbox.map((_, index) => index + 1));
			expect(stamps).toHaveLength(rounds * (people.length - 1));
			expect(stamps).toEqual([...new Set(stamps)].sort((one, other) => one - other));
		}
		expect(
			await world.server.query(
				"select from messages group by conversation_id, stamp having count(*) > 1",
			),
		).toEqual([]);
	});

	test("of two senders who use one id at once, one gets a conflict", async () => {
		const pairs = await Promise.all(
			urls.map(async (url) => {
				const [from, to] = await Promise.all([signUp(url, "Lee"), signUp(url, "Kim")]);
				await openChat(from, to);
				return { from, to };
			}),
		);
		for (let round = 0; round < 5; round++) {
			const id = crypto.randomUUID();
			const outcomes = pairs.map(({ from, to }) =>
				from.send(sealed(from, to, { id })).then(
					() => "sent",
					(error) => error.code,
				),
			);
			expect((await Promise.all(outcomes)).sort()).toEqual(["conflict", "sent"]);
		}
	});
});
