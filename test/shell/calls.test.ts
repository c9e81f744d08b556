import { joinCall, markCallsSeen, placeCall } from "@/src/actions/calls";
import type { Client } from "@/src/client";
import { unseenMissedIds } from "@/src/stores/call-log";
import { incomingCall, openCalls } from "@/src/stores/calls";
import { chats } from "@/src/stores/chats";
import { callOf, dial, peersOf, setUpCalls } from "@/test/client/calls/support";
import { eventually } from "@/test/harness/eventually";
import { expectTray, setUpApps } from "./support/apps";

const { world, join } = setUpCalls();
const install = setUpApps();

const SILENT = { isRinging: false, isInCall: false, hasRingback: false, isSpeakerOn: false };

async function withBen() {
	const [app, ben] = await Promise.all([install(world.server.url), join("Ben")]);
	return { app, ben, chat: await app.beAddedBy(ben), ...app.device };
}

async function accept(client: Client): Promise<void> {
	await eventually(() => expect(client.store.value(incomingCall)).not.toBeNull());
	const call = client.store.value(incomingCall);
	if (call) await joinCall(client, call, call.kind === "video" ? "on" : "off");
}

test("a call in the background rings and notifies, naming nobody unless previews are on", async () => {
	const { app, ben, chat, lifecycle, telephony } = await withBen();
	lifecycle.enter("background");
	await dial(ben, chat, "video");
	await expectTray(app, ["Incoming video call"]);
	expect(telephony.state.isRinging).toBe(true);
	ben.client.calls.hangUp();
	await expectTray(app, ["Missed call"]);
	expect(telephony.state).toEqual(SILENT);
	await markCallsSeen(app.client());

	await app.shell.preferences.update({ showsPreviews: true });
	await dial(ben, chat);
	await expectTray(app, ["Incoming voice call | Ben"]);
	lifecycle.enter("active");
	await expectTray(app, []);
});

test("with notifications denied, a call is noticed only while the app is open", async () => {
	const { app, ben, chat, lifecycle, notifier, telephony } = await withBen();
	notifier.status = "denied";
	lifecycle.enter("background");
	await dial(ben, chat);
	await eventually(() => expect(app.shell.switchboard.line.get()).not.toBeNull());
	expect([telephony.state, app.tray]).toEqual([SILENT, []]);
	lifecycle.enter("active");
	await eventually(() => expect(telephony.state.isRinging).toBe(true));
});

test("a recording stops before the microphone opens for a call, and none starts until it ends", async () => {
	const { app, ben, chat, audioFocus, webrtc } = await withBen();
	const inUseOnceStopped: string[][] = [];
	await audioFocus.take(async () => {
		await eventually(() => expect(callOf({ client: app.client() })).not.toBeNull());
		inUseOnceStopped.push([...webrtc.inUse]);
	});
	await dial(ben, chat);
	await accept(app.client());
	expect([inUseOnceStopped, webrtc.inUse]).toEqual([[[]], ["microphone"]]);

	await expect(audioFocus.take(() => {})).rejects.toThrow("until the call ends");
	ben.client.calls.hangUp();
	await eventually(() => audioFocus.take(() => {}));
});

test("the camera rests while the app is away, and ending a call doesn't lift the lock", async () => {
	const { app, ben, chat, lifecycle, telephony, webrtc } = await withBen();
	app.shell.lock.engage();
	await dial(ben, chat, "video");
	await accept(app.client());
	await eventually(() => expect(webrtc.inUse).toEqual(["microphone", "user"]));
	expect(telephony.state).toEqual({ ...SILENT, isInCall: true, isSpeakerOn: true });

	lifecycle.enter("background");
	await eventually(() => expect(peersOf(ben)).toMatchObject([{ hasCamera: false }]));
	expect(webrtc.inUse).toEqual(["microphone"]);
	lifecycle.enter("active");
	await eventually(() => expect(webrtc.inUse).toEqual(["microphone", "user"]));

	app.client().calls.hangUp();
	await eventually(() => expect([telephony.state, webrtc.inUse]).toEqual([SILENT, []]));
	expect(app.isLocked).toBe(true);
});

test("profiles take one call at a time, and the one that waits tells its server nothing", async () => {
	const { app, ben, chat } = await withBen();
	await app.signUp("Ava at work");
	const [home, work] = [app.client("1"), app.client("2")];
	const cy = await join("Cy");
	const workChat = await app.beAddedBy(cy, "2");

	await dial(ben, chat);
	await accept(home);
	await dial(cy, workChat);
	await eventually(() => expect(work.store.get(openCalls, workChat)).toBeDefined());
	await expect(placeCall(work, workChat, "voice", "off")).rejects.toThrow("already in a call");
	expect([work.store.value(incomingCall), callOf(cy)?.phase]).toEqual([null, "calling"]);
	expect(app.shell.switchboard.line.get()?.id).toBe("1");

	home.calls.hangUp();
	await accept(work);
	expect(app.shell.switchboard.line.get()?.id).toBe("2");
});

test("a paused profile's call is missed in silence", async () => {
	const { app, ben, chat, notifier, telephony } = await withBen();
	const ringtone = jest.spyOn(telephony, "setRinging");
	await app.shell.profiles.update("1", { isPaused: true });
	await dial(ben, chat);
	await eventually(() => expect(app.client().store.get(chats, chat)).toBeDefined());
	ben.client.calls.hangUp();
	await eventually(() => expect(app.client().store.value(unseenMissedIds)).toHaveLength(1));
	expect([ringtone.mock.calls, notifier.history]).toEqual([[], []]);
});
