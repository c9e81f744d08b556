import { clearCallHistory, showOlderCalls } from "@/src/actions/calls";
import { eraseChat } from "@/src/actions/chat-list";
import { type LoggedCall, logCall, shownCalls } from "@/src/stores/call-log";
import { setUpWorld } from "@/test/harness/world";

const world = setUpWorld();

test("a long history loads a page at a time, newest first, and goes with its chat or all at once", async () => {
	const { ava, ben, chat } = await world.pair();
	const call = (startedAt: number): LoggedCall => ({
		callId: `call-${startedAt}`,
		conversationId: chat,
		kind: "voice",
		startedBy: ben.id,
		startedAt,
		outcome: "missed",
		durationMs: 0,
		participantIds: [ben.id],
	});
	const shown = () => ava.client.store.value(shownCalls)?.map(({ startedAt }) => startedAt) ?? [];
	await ava.client.store.transact(async (tx) => {
		for (let index = 0; index < 170; index++) await logCall(tx, call(index));
	});

	await ava.restart();
	await showOlderCalls(ava.client);
	expect(shown()).toHaveLength(70);
	await ava.client.store.transact((tx) => logCall(tx, call(170)));
	for (let page = 0; page < 3; page++) await showOlderCalls(ava.client);
	expect(shown()).toEqual(Array.from({ length: 171 }, (_, index) => 170 - index));

	await ava.client.store.transact((tx) => logCall(tx, { ...call(171), conversationId: "other" }));
	await eraseChat(ava.client, chat);
	expect(shown()).toEqual([171]);

	await clearCallHistory(ava.client);
	await ava.restart();
	await showOlderCalls(ava.client);
	expect(shown()).toEqual([]);
});
