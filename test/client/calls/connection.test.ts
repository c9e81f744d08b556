import { setCamera, setMuted, switchCamera } from "@/src/actions/calls";
import { setBlocked } from "@/src/actions/contacts";
import { deleteAccount } from "@/src/actions/enrolment";
import { eventually } from "@/test/harness/eventually";
import type { MemberOptions } from "@/test/harness/member";
import {
	answer,
	callOf,
	dial,
	expectHistory,
	expectHungUp,
	expectTalking,
	peersOf,
	setUpCalls,
} from "./support";

const { world, pair, runOutOfTime } = setUpCalls();

const NO_RETRIES = { timing: { callRetry: 600_000 } };

async function talkingPair(options?: MemberOptions) {
	const { ava, ben, chat } = await pair(options);
	await dial(ava, chat);
	await answer(ben);
	await expectTalking(ava, ben);
	return { ava, ben, chat };
}

test.each(["ava", "ben"] as const)(
	"%s turns the camera on, around and off, and mutes",
	async (who) => {
		const both = await talkingPair();
		const [one, other] = who === "ava" ? [both.ava, both.ben] : [both.ben, both.ava];

		setCamera(one.client, "on");
		await eventually(() =>
			expect(peersOf(other)).toMatchObject([{ hasCamera: true, videoId: expect.any(String) }]),
		);
		switchCamera(one.client);
		await eventually(() => expect(one.webrtc.inUse).toEqual(["microphone", "environment"]));

		setCamera(one.client, "off");
		setMuted(one.client, true);
		await eventually(() =>
			expect(peersOf(other)).toMatchObject([{ hasCamera: false, isMuted: true }]),
		);
		expect(one.webrtc.inUse).toEqual(["microphone"]);
		const senders = one.webrtc.connections[0]?.senders;
		expect([senders?.get("audio")?.track?.enabled, senders?.get("video")?.track]).toEqual([
			false,
			null,
		]);
	},
);

test("a camera that won't open leaves a voice call, and says why", async () => {
	const { ava, ben, chat } = await pair();
	ava.webrtc.broken.add("user");
	await dial(ava, chat, "video");
	await answer(ben);
	await expectTalking(ava, ben);
	expect(callOf(ava)).toMatchObject({ facing: null, cameraTrouble: "unavailable" });
	await eventually(() => expect(peersOf(ben)).toMatchObject([{ hasCamera: false }]));
});

test("hanging up while the microphone or the camera is still opening frees it", async () => {
	const { ava, ben, chat } = await talkingPair();
	const capture = ava.webrtc.capture.bind(ava.webrtc);
	const opened = jest.spyOn(ava.webrtc, "capture").mockImplementation((request) => {
		ava.client.calls.hangUp();
		return capture(request);
	});
	setCamera(ava.client, "on");
	await expectHungUp(ben);
	await dial(ava, chat);
	expect(opened).toHaveBeenCalledTimes(2);
	await expectHungUp(ava);
});

test("when no candidate works, the call ends with a reason and frees microphone and camera", async () => {
	const { ava, ben, chat } = await pair({ timing: { callRetry: 200, callPatience: 1000 } });
	for (const { webrtc } of [ava, ben]) webrtc.isReachable = false;
	await dial(ava, chat, "video");
	await answer(ben, "on");
	for (const member of [ava, ben]) {
		await expectHungUp(member, "Couldn’t connect");
		await expectHistory(member, [{ outcome: "failed" }]);
	}
});

test.each(["ava", "ben"] as const)("a change of %s's network restarts ICE", async (who) => {
	const both = await talkingPair(NO_RETRIES);
	for (const { webrtc } of [both.ava, both.ben]) webrtc.connections[0]?.drop();
	await eventually(() => expect(callOf(both[who])?.phase).toBe("reconnecting"));
	both[who].changeNetwork();
	await expectTalking(both.ava, both.ben);
	expect(both[who].webrtc.connections).toHaveLength(1);
});

test("a connection that drops unannounced is restarted, and one that stays down ends the call", async () => {
	const { ava, ben } = await talkingPair({ timing: { callRetry: 900, callPatience: 4000 } });
	ava.webrtc.connections[0]?.drop();
	await expectTalking(ava, ben);

	ava.webrtc.isReachable = false;
	ava.webrtc.connections[0]?.drop();
	await expectHungUp(ava, "Connection lost");
	await expectHungUp(ben);
	await expectHistory(ava, [{ outcome: "answered" }]);
});

test("a call goes on through a restart of the server, and catches up with a mute made meanwhile", async () => {
	const { ava, ben } = await talkingPair(NO_RETRIES);
	await world.server.restart(async () => {
		await ava.is("offline");
		setMuted(ava.client, true);
		await runOutOfTime(ava);
	});
	await eventually(() => expect(peersOf(ben)).toMatchObject([{ isMuted: true }]));
	await expectTalking(ava, ben);
});

test("someone who stays away loses their seat, and learns of it on return", async () => {
	const { ava, ben } = await talkingPair();
	await ben.goOffline();
	await runOutOfTime(ben);
	await expectHungUp(ava);
	await ben.goOnline();
	await expectHungUp(ben);
});

test("a hang-up made offline reaches the other side on reconnecting", async () => {
	const { ava, ben } = await talkingPair();
	await ben.goOffline();
	ben.client.calls.hangUp();
	await expectHungUp(ben);
	await ben.goOnline();
	await expectHungUp(ava);
});

test("an app that restarts in mid-call leaves the call, and can call again", async () => {
	const { ava, ben, chat } = await talkingPair();
	await ben.restart();
	await expectHungUp(ava);
	await expectHungUp(ben);
	await dial(ben, chat);
	await answer(ava);
	await expectTalking(ava, ben);
});

test.each(["blocks the caller", "deletes the account"])("a call ends when one %s", async (how) => {
	const { ava, ben } = await talkingPair();
	if (how === "blocks the caller") await setBlocked(ben.client, ava.id, true);
	else await deleteAccount(ben.phone.ports);
	await expectHungUp(ava);
	await expectHungUp(ben);
});
