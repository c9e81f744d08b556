import { UNCOUNTED_ENTRIES } from "@alcove/server/mailbox/backlogs";
import { lookUp } from "@/src/actions/contacts";
import { failureWordingOf } from "@/src/content/wording";
import { isThrottled } from "@/src/stores/connection";
import { eventually } from "@/test/harness/eventually";
import { expectTexts, expectTicks, setUpWorld } from "@/test/harness/world";
import { crew, expectLastLines, expectPosts } from "./groups/support";

const GAP = expect.stringContaining("Some messages are missing here");

describe("rates", () => {
	// A chat's first message takes two sends, because the first finds no conversation.
	const world = setUpWorld({ limits: { sends: 3, lookUps: 1 } });

	test("a throttled outbox says so, waits, and loses nothing", async () => {
		const { ava, ben, chat } = await world.pair();
		const texts = ["1", "2", "3", "4"];
		for (const text of texts) await ava.say(chat, text);
		await eventually(() => expect(ava.client.store.value(isThrottled)).toBe(true));
		// Each connection makes the outbox try again, which is more often than it has retries.
		for (let tries = 0; tries < 5; tries++) {
			ava.client.store.set(isThrottled, false);
			ava.client.link.dial();
			await eventually(() => expect(ava.client.store.value(isThrottled)).toBe(true));
		}
		await expectTicks(ava, chat, ["delivered", "delivered", "sending", "sending"]);

		// A restart forgets the count, as the end of the minute would.
		await world.server.restart();
		await expectTexts(ben, chat, texts);
	});

	test("a refusal says how long to wait", async () => {
		const { ava, ben } = await world.pair();
		await expect(lookUp(ava.client, ben.secureId)).rejects.toThrow(
			/Try again in (60 minutes|1 hour)/,
		);
	});
});

describe("waiting mail", () => {
	const world = setUpWorld({ limits: { waitingMessages: 2, waitingBytes: 10_000 }, expiryDays: 7 });

	async function withBenLongGone() {
		const people = await crew(world, world.join);
		const { ben, dee } = people;
		const chat = await dee.add(ben);
		await dee.say(chat, "Hello");
		await expectTicks(dee, chat, ["delivered"]);
		await ben.goOffline();
		await world.server.query(
			`with grown as (
				update mailboxes set last_position = last_position + $2 where user_id = $1 returning *
			)
			insert into mailbox_entries (user_id, position, tag, news)
			select user_id, generate_series(last_position - $2 + 1, last_position), 1, '{"type":"erased"}' from grown`,
			[ben.id, UNCOUNTED_ENTRIES],
		);
		return people;
	}

	test("a group skips a dead phone, for that sender alone, and it shows the gap when it returns", async () => {
		const { ava, ben, cy, group } = await withBenLongGone();
		for (const text of ["1", "2", "3", "4"]) await ava.say(group, text);
		await expectPosts(cy, group, ["1", "2", "3", "4"]);
		await cy.say(group, "From Cy");
		await expectLastLines(ava, group, ["From Cy"]);

		await ben.goOnline();
		await expectTicks(cy, group, ["delivered"]);
		await ava.say(group, "5");
		await expectLastLines(ben, group, ["1", "2", GAP, "From Cy", "5"]);
		await expectTicks(ava, group, ["delivered", "delivered", "sent", "sent", "delivered"]);
	});

	test("a direct chat refuses once too many bytes wait, and says why", async () => {
		const { ava, ben } = await withBenLongGone();
		const chat = await ava.add(ben);
		await ava.say(chat, "🦊".repeat(4000));
		const refused = await ava.say(chat, "Are you there?");
		await expectTicks(ava, chat, ["sent", "refused"]);
		expect(failureWordingOf(await ava.message(refused))).toContain(
			"too many of your messages are waiting",
		);
	});

	test("messages that expired show as one gap", async () => {
		const { ava, ben, chat } = await world.pair();
		await ben.goOffline();
		for (const text of ["1", "2"]) await ava.say(chat, text);
		await expectTicks(ava, chat, ["sent", "sent"]);
		await world.server.sweepAfter(8 * 24);
		await ava.say(chat, "3");
		await ben.goOnline();
		await expectTexts(ben, chat, [GAP, "3"]);
		await expectTicks(ava, chat, ["sent", "sent", "delivered"]);
	});
});
