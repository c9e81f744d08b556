import { callAccept } from "@alcove/protocol/calls";
import { setCamera } from "@/src/actions/calls";
import { muteFor } from "@/src/actions/chat-list";
import { setBlocked } from "@/src/actions/contacts";
import { addMembers, removeMember } from "@/src/actions/groups";
import { UPLOAD_BUDGET } from "@/src/calls/quality";
import { unseenMissedIds } from "@/src/stores/call-log";
import { openCalls } from "@/src/stores/calls";
import { eventually } from "@/test/harness/eventually";
import {
	answer,
	type Caller,
	callOf,
	decline,
	dial,
	expectHistory,
	expectHungUp,
	expectRinging,
	expectTalking,
	joinLate,
	peersOf,
	ringOf,
	setUpCalls,
} from "./support";

const { join, group, trio, runOutOfTime } = setUpCalls();

test("one decline doesn't end a group call, members join late, and it ends under two", async () => {
	const { ava, ben, cy, chat } = await trio();
	await dial(ava, chat);
	await decline(cy);
	await expectHistory(cy, [{ outcome: "declined" }]);
	await answer(ben);
	await joinLate(cy, chat);
	await expectTalking(ava, ben, cy);

	ava.client.calls.hangUp();
	await expectTalking(ben, cy);
	await joinLate(ava, chat);
	await expectTalking(ava, ben, cy);

	ava.client.calls.hangUp();
	ben.client.calls.hangUp();
	for (const member of [ava, ben, cy]) {
		await expectHungUp(member);
		const [call] = await expectHistory(member, [{ outcome: "answered" }]);
		expect(call?.participantIds).toHaveLength(3);
	}
});

test("a call that everyone declines ends", async () => {
	const { ava, ben, cy, chat } = await trio();
	await dial(ava, chat);
	await Promise.all([decline(ben), decline(cy)]);
	await expectHungUp(ava, "Call declined");
});

test("a call that was missed and then joined is no longer missed", async () => {
	const { ava, ben, cy, chat } = await trio();
	await dial(ava, chat);
	await answer(ben);
	await runOutOfTime(cy);
	await expectHistory(cy, [{ outcome: "missed" }]);
	await joinLate(cy, chat);
	await expectTalking(ava, ben, cy);
	cy.client.calls.hangUp();
	await expectHistory(cy, [{ outcome: "answered" }]);
	expect(cy.client.store.value(unseenMissedIds)).toEqual([]);
});

test("a muted group's call doesn't ring, and is logged without a badge", async () => {
	const { ava, ben, chat } = await trio();
	await muteFor(ben.client, chat, 3_600_000);
	await dial(ava, chat);
	await eventually(() => expect(ben.client.store.get(openCalls, chat)).toBeDefined());
	expect(ringOf(ben)).toBeNull();
	ava.client.calls.hangUp();
	await expectHistory(ben, [{ outcome: "missed" }]);
	expect(ben.client.store.value(unseenMissedIds)).toEqual([]);
});

test("a removed member is put out of the call and can't return, and a new one can join", async () => {
	const { ava, ben, cy, chat } = await trio();
	await dial(ava, chat);
	const { callId } = await expectRinging(cy);
	await Promise.all([answer(ben), answer(cy, "on")]);
	await expectTalking(ava, ben, cy);

	await removeMember(ava.client, chat, cy.id);
	await expectHungUp(cy, "You are no longer in this call");
	await expectTalking(ava, ben);
	await expect(cy.client.link.request(callAccept, { callId, wantsCamera: false })).rejects.toThrow(
		"You aren’t in this chat.",
	);

	const dee = await join("Dee");
	await ava.add(dee);
	await addMembers(ava.client, chat, [dee.id]);
	await joinLate(dee, chat);
	await expectTalking(ava, ben, dee);
});

test("someone who blocks the caller isn't rung, and the caller can't tell", async () => {
	const [ava, ben] = await Promise.all([join("Ava"), join("Ben")]);
	const chat = await group(ava, [ben]);
	await setBlocked(ben.client, ava.id, true);
	await dial(ava, chat);
	await eventually(() => expect(ben.client.store.get(openCalls, chat)?.ringsFor).toBe(0));
	expect([ringOf(ben), callOf(ava)?.phase]).toEqual([null, "calling"]);

	await runOutOfTime(ben);
	await expectHungUp(ava, "No answer");
	await eventually(() => expect(ben.client.store.get(openCalls, chat)).toBeUndefined());
	await expectHistory(ben, []);
});

function uploadOf({ webrtc }: Caller): number {
	return webrtc.connections
		.flatMap(({ senders }) => [...senders.values()])
		.reduce((sum, { encoding }) => sum + (encoding.maxBitrate ?? Number.POSITIVE_INFINITY), 0);
}

test("a call takes sixteen people and eight cameras, within the upload budget", async () => {
	const [ava, ninth, last] = await Promise.all([join("Ava"), join("Ninth"), join("Last")]);
	const others = await Promise.all(Array.from({ length: 14 }, (_, index) => join(`P${index}`)));
	const chat = await group(ava, [...others, ninth, last]);

	await dial(ava, chat, "video");
	await Promise.all(others.map((member, index) => answer(member, index < 7 ? "on" : "off")));
	await answer(ninth, "on");
	await expect(answer(last)).rejects.toThrow("Call is full");
	await expectHungUp(last);
	await expectTalking(ava, ninth, ...others);

	await eventually(() => expect(callOf(ninth)).toMatchObject({ cameraTrouble: "full" }));
	expect(ninth.webrtc.inUse).toEqual(["microphone"]);
	await eventually(() => {
		expect(peersOf(ninth).filter((peer) => peer.hasCamera && peer.videoId)).toHaveLength(8);
		expect(uploadOf(ava)).toBeLessThan(UPLOAD_BUDGET);
		expect(ava.webrtc.connections[0]?.senders.get("video")?.encoding.scaleResolutionDownBy).toBe(4);
	});

	setCamera(ava.client, "off");
	await eventually(() => expect(peersOf(ninth).filter((peer) => peer.hasCamera)).toHaveLength(7));
	setCamera(ninth.client, "on");
	await eventually(() => expect(ninth.webrtc.inUse).toEqual(["microphone", "user"]));
});
