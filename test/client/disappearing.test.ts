import { setBlocked } from "@/src/actions/contacts";
import { setTimer } from "@/src/actions/disappearing";
import { editMessage } from "@/src/actions/messages";
import { expiringSpans } from "@/src/stores/expiries";
import { queue } from "@/src/stores/outbox";
import { timerOf } from "@/src/stores/timers";
import { fillHistory } from "../../bench/support/history";
import { eventually } from "../harness/eventually";
import type { Member } from "../harness/member";
import { expectTexts, expectTicks, setUpWorld } from "../harness/world";

const HOUR = 3600;
const world = setUpWorld();

const set = (name: string) => `Disappearing messages set to ${name}`;
const expectTimer = (member: Member, chat: string, seconds: number | null) =>
	eventually(() => expect(timerOf(member.client.store, chat)).toBe(seconds));
const outboxEmpties = (member: Member) =>
	eventually(() => expect(member.client.store.ids(queue)).toEqual([]));

test("messages under a timer leave both devices, and one that expired on the way never shows", async () => {
	const { ava, ben, chat } = await world.pair();
	await ava.say(chat, "before");
	await setTimer(ava.client, chat, 1);
	await expectTimer(ben, chat, 1);
	await ben.say(chat, "secret one");
	await outboxEmpties(ben);
	await ben.goOffline();
	await ava.say(chat, "secret two");
	for (const member of [ava, ben]) await expectTexts(member, chat, ["before", set("1 second")]);

	const unreadSeen: number[] = [];
	ben.client.inbox.onStored(() => unreadSeen.push(ben.chat(chat).unread));
	await setTimer(ava.client, chat, null);
	await ben.goOnline();
	await expectTexts(ben, chat, ["before", set("1 second"), "Disappearing messages turned off"]);
	expect(Math.max(...unreadSeen)).toBe(1);
	expect(ava.chat(chat).unread).toBe(0);
	for (const { phone, client } of [ava, ben]) {
		expect(phone.disk.unsealedText()).not.toMatch(/secret (one|two)/);
		expect(client.store.all(expiringSpans)).toEqual([]);
	}
});

test("what expired while the app was closed is gone when it opens, with no scan of history", async () => {
	const time = { clockError: 0 };
	const { ava, ben, chat } = await world.pair({ ava: time });
	await fillHistory(ava.client, { conversationId: chat, authorIds: [ben.id], count: 3000 });
	await setTimer(ava.client, chat, 24 * HOUR);
	await ava.say(chat, "lasts a day");
	await setTimer(ava.client, chat, HOUR);
	const secret = await ava.say(chat, "secret one");
	await expectTicks(ava, chat, ["delivered", "delivered"]);
	await ava.goOffline();
	await editMessage(ava.client, secret, "secret two");
	await ava.say(chat, "still waiting");

	await ava.client.close();
	time.clockError = 2 * HOUR * 1000;
	ava.phone.disk.traffic.read = 0;
	await ava.restart();
	expect(ava.phone.disk.unsealedText()).not.toMatch(/secret (one|two)/);
	expect(ava.phone.disk.traffic.read).toBeLessThan(60_000);
	expect((await ava.texts(chat)).slice(3000)).toEqual([
		set("1 day"),
		"lasts a day",
		set("1 hour"),
		"still waiting",
	]);
});

test("more expired messages than one write holds all go", async () => {
	const time = { clockError: 0 };
	const { ava, ben, chat } = await world.pair({ ava: time });
	await ava.goOffline();
	await fillHistory(ava.client, {
		conversationId: chat,
		authorIds: [ben.id],
		count: 500,
		bodyOf: (index) => ({
			type: "text",
			text: `${index}`,
			expiresAfter: index === 250 ? undefined : 24 * HOUR,
		}),
	});
	time.clockError = 25 * HOUR * 1000;
	await expectTexts(ava, chat, ["250"]);
	expect(ava.chat(chat)).toMatchObject({ unread: 1, last: { body: { text: "250" } } });
});

test("when two people set the timer at once, both end with the one that the server took last", async () => {
	const { ava, ben, chat } = await world.pair();
	await ben.add(ava);
	await ava.goOffline();
	await setTimer(ava.client, chat, HOUR);
	await ava.restart();
	await setTimer(ben.client, chat, 24 * HOUR);
	await outboxEmpties(ben);
	await ava.goOnline();
	await outboxEmpties(ava);
	for (const member of [ava, ben]) {
		await expectTexts(member, chat, [set("1 day"), set("1 hour")]);
		await expectTimer(member, chat, HOUR);
	}
});

test("a timer that can't be delivered doesn't hold", async () => {
	const { ava, ben, chat } = await world.pair();
	await ben.add(ava);
	await setBlocked(ben.client, ava.id, true);
	await setTimer(ava.client, chat, HOUR);
	await expectTimer(ava, chat, null);
	expect(ava.chat(chat).last?.unsent).toEqual({ state: "refused", reason: "cannot_deliver" });
});
