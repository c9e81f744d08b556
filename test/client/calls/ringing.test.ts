import { RING_MS } from "@alcove/protocol/calls";
import { setBlocked } from "@/src/actions/contacts";
import { deleteAccount } from "@/src/actions/enrolment";
import { LONGEST_CALLING_MS } from "@/src/calls/session";
import { unseenMissedIds } from "@/src/stores/call-log";
import { incomingCall, openCalls } from "@/src/stores/calls";
import { titleOf } from "@/src/stores/participants";
import { Tasks } from "@/src/support/tasks";
import { eventually } from "@/test/harness/eventually";
import { expectTexts } from "@/test/harness/world";
import {
	answer,
	callOf,
	decline,
	dial,
	expectHistory,
	expectHungUp,
	expectRinging,
	expectTalking,
	ringOf,
	setUpCalls,
} from "./support";

const { world, join, pair, runOutOfTime } = setUpCalls();

test("a stranger's call rings for 45 s, opens nothing until it is accepted, and is logged for both", async () => {
	const { ava, ben, chat } = await pair({ clockError: 7_200_000 });
	await dial(ava, chat, "video");
	expect(await expectRinging(ben)).toMatchObject({ kind: "video", startedBy: ava.id });
	expect(titleOf(ben.client.store, chat)).toBe("Ava");
	expect(ben.client.store.get(openCalls, chat)?.ringsFor).toBeGreaterThan(RING_MS - 5000);
	expect([ben.webrtc.inUse, ben.webrtc.connections, ava.webrtc.connections]).toEqual([[], [], []]);

	await answer(ben);
	await expectTalking(ava, ben);
	ava.client.calls.hangUp();
	for (const member of [ava, ben]) {
		await expectHungUp(member);
		const [call] = await expectHistory(member, [{ outcome: "answered", startedBy: ava.id }]);
		expect(call?.durationMs).toBeGreaterThan(0);
		expect(call?.participantIds.sort()).toEqual([ava.id, ben.id].sort());
	}
});

test("declining ends a direct call", async () => {
	const { ava, ben, chat } = await pair();
	await dial(ava, chat);
	await decline(ben);
	expect(ringOf(ben)).toBeNull();
	await expectHungUp(ava, "Call declined");
	for (const member of [ava, ben]) await expectHistory(member, [{ outcome: "declined" }]);
	const rows = await world.server.query("select state from calls where conversation_id = $1", [
		chat,
	]);
	expect(rows).toEqual([{ state: "declined" }]);
});

test("a caller who cancels stops the ringing and leaves one missed call", async () => {
	const { ava, ben, chat } = await pair();
	await dial(ava, chat);
	await expectRinging(ben);
	ava.client.calls.hangUp();
	await expectHistory(ava, [{ outcome: "cancelled" }]);
	await expectHistory(ben, [{ outcome: "missed", durationMs: 0 }]);
	await eventually(() => expect(ringOf(ben)).toBeNull());
	await expectTexts(ben, chat, ["Missed voice call"]);
	expect(ben.client.store.value(unseenMissedIds)).toHaveLength(1);
});

test("hanging up before the server has answered still cancels the call", async () => {
	const { ava, ben, chat } = await pair();
	ava.phone.cable.stall("down");
	const dialling = dial(ava, chat, "video");
	await eventually(() => expect(ava.webrtc.inUse).toEqual(["microphone"]));
	await new Promise(setImmediate);
	ava.client.calls.hangUp();
	ava.phone.cable.mend();
	await dialling;
	await expectHistory(ben, [{ outcome: "missed" }]);
	await expectHungUp(ava);
});

test("a call that is hung up before the server hears of its answer doesn't ring again", async () => {
	const { ava, ben, chat } = await pair();
	await dial(ava, chat);
	await expectRinging(ben);
	ben.phone.cable.stall();
	const answering = answer(ben);
	await eventually(() => expect(ben.webrtc.inUse).toEqual(["microphone"]));
	ben.client.calls.hangUp();
	expect(ringOf(ben)).toBeNull();
	ben.phone.cable.mend();
	await answering;
	for (const member of [ava, ben]) await expectHungUp(member);
});

test("someone who reconnects while it rings is rung, and afterwards only has a missed call", async () => {
	const { ava, ben, chat } = await pair();
	await ben.goOffline();
	await dial(ava, chat);
	await ben.goOnline();
	await expectRinging(ben);

	await ben.goOffline();
	await eventually(() => expect(ringOf(ben)).toBeNull());
	const rang = jest.fn();
	ben.client.store.watchValue(incomingCall, rang);
	await runOutOfTime(ben);
	await expectHungUp(ava, "No answer");
	await ben.goOnline();
	const [call] = await expectHistory(ben, [{ outcome: "missed" }]);
	expect(await ben.history(chat)).toMatchObject([{ time: call?.startedAt }]);
	expect(rang).not.toHaveBeenCalled();
});

test("ringing stops at its time even if the server is never heard again", async () => {
	const { ava, ben, chat } = await pair();
	await ben.goOffline();
	await dial(ava, chat);
	const soon = "update call_parties set due_at = now() + interval '4 seconds' where user_id = $1";
	await world.server.query(soon, [ben.id]);
	await ben.goOnline();
	await expectRinging(ben);
	ben.phone.cable.stall();
	await eventually(() => expect(ringOf(ben)).toBeNull());
	expect(ben.client.link.isUp()).toBe(true);
});

test("a caller who has lost the server gives up too", async () => {
	const { ava, chat } = await pair();
	const timers = jest.spyOn(Tasks.prototype, "after");
	await dial(ava, chat);
	const [, giveUp] = timers.mock.calls.find(([delay]) => delay === LONGEST_CALLING_MS) ?? [];
	timers.mockRestore();
	await ava.goOffline();
	giveUp?.();
	await expectHungUp(ava, "No answer");
});

test("the deadline outlives a restart of the server", async () => {
	const { ava, ben, chat } = await pair();
	await dial(ava, chat);
	await expectRinging(ben);
	await world.server.restart(() => runOutOfTime(ben));
	await expectHistory(ava, [{ outcome: "unanswered" }]);
	await expectHistory(ben, [{ outcome: "missed" }]);
	await eventually(() => expect([callOf(ava), ringOf(ben)]).toEqual([null, null]));
});

test("two who call each other get one call with their own choice of camera, and a third is told Busy", async () => {
	const { ava, ben, chat } = await pair();
	await ben.add(ava);
	await Promise.all([dial(ava, chat, "video"), dial(ben, chat, "voice")]);
	await expectTalking(ava, ben);
	await eventually(() => expect(ava.webrtc.inUse).toEqual(["microphone", "user"]));
	expect(ben.webrtc.inUse).toEqual(["microphone"]);

	const cy = await join("Cy");
	await dial(cy, await cy.add(ben));
	await expectHungUp(cy, "Busy");
	await expectTalking(ava, ben);

	ben.client.calls.hangUp();
	await expectHistory(ava, [{ outcome: "answered" }]);
	await expectHistory(ben, [{ outcome: "answered" }, { outcome: "missed", startedBy: cy.id }]);
	await expectHistory(cy, [{ outcome: "busy" }]);
});

test.each(["blocks the caller", "is deleted"])(
	"a call to an account that %s can't be delivered, and leaves no trace",
	async (how) => {
		const { ava, ben, chat } = await pair();
		if (how === "is deleted") await deleteAccount(ben.phone.ports);
		else await setBlocked(ben.client, ava.id, true);

		await expect(dial(ava, chat)).rejects.toThrow("Cannot deliver");
		await expectHungUp(ava);
		expect(await world.server.query("select from calls where started_by = $1", [ava.id])).toEqual(
			[],
		);
	},
);

test("a caller who is blocked while ringing leaves no missed call", async () => {
	const { ava, ben, chat } = await pair();
	await dial(ava, chat);
	await expectRinging(ben);
	await setBlocked(ben.client, ava.id, true);
	ava.client.calls.hangUp();
	await expectHistory(ava, [{ outcome: "cancelled" }]);

	const cy = await join("Cy");
	await dial(cy, await cy.add(ben));
	await decline(ben);
	await expectHistory(ben, [{ startedBy: cy.id }]);
});

test("a microphone that won't open rings nobody, and fails a call that it answers", async () => {
	const { ava, ben, chat } = await pair();
	ava.webrtc.broken.add("microphone");
	await expect(dial(ava, chat)).rejects.toThrow("The microphone couldn’t be started");
	await expectHungUp(ava);
	expect(await world.server.query("select from calls where started_by = $1", [ava.id])).toEqual([]);

	await dial(ben, await ben.add(ava));
	await expect(answer(ava)).rejects.toThrow("The microphone couldn’t be started");
	await expectHungUp(ben, "Couldn’t connect");
});

test("the server forgets a call an hour after it ends", async () => {
	const { ava, ben, chat } = await pair();
	await dial(ava, chat);
	await decline(ben);
	await expectHistory(ava, [{ outcome: "declined" }]);
	await world.server.query("update calls set ended_at = ended_at - interval '61 minutes'");
	await world.server.sweep();
	expect(await world.server.query("select from calls where started_by = $1", [ava.id])).toEqual([]);
	await ava.restart();
	await expectHistory(ava, [{ outcome: "declined" }]);
});
