import { muteFor } from "@/src/actions/chat-list";
import { markRead } from "@/src/actions/chats";
import { setTimer } from "@/src/actions/disappearing";
import { deleteForEveryone, editMessage, react } from "@/src/actions/messages";
import { chats } from "@/src/stores/chats";
import { mailboxCursor } from "@/src/stores/connection";
import { eventually } from "../harness/eventually";
import type { Member } from "../harness/member";
import { setUpWorld } from "../harness/world";
import { type App, expectTray, setUpApps } from "./support/apps";

const world = setUpWorld();
const install = setUpApps();

let app: App;
let ben: Member;
let chat: string;
beforeEach(async () => {
	[app, ben] = await Promise.all([install(world.server.url), world.join("Ben")]);
	chat = await app.beAddedBy(ben);
});

const showPreviews = (showsPreviews = true) => app.shell.preferences.update({ showsPreviews });
const expectUnread = (count: number) =>
	eventually(() => expect(app.client().store.get(chats, chat)?.unread).toBe(count));

test("a locked app says only New message, a tap waits behind the lock, and reading clears the rest", async () => {
	await app.restart();
	await ben.say(chat, "one");
	await ben.say(chat, "two");
	await expectTray(app, ["New message", "New message"]);
	expect(JSON.stringify(app.device.notifier.history)).not.toMatch(/Ben|one|two/);

	app.device.notifier.tap(app.device.notifier.history[0]?.id ?? "");
	expect(app.shell.destination.get()).toEqual({ profileId: "1", href: `/chat/${chat}` });
	expect(app.isLocked).toBe(true);
	await markRead(app.client(), chat);
	await expectTray(app, []);
});

test("a message that arrives again, or a reaction, makes no second notification", async () => {
	await showPreviews();
	const { store, link } = app.client();
	const start = store.value(mailboxCursor);
	const first = await ben.say(chat, "one");
	await expectTray(app, ["Ben | one"]);
	await store.transact((tx) => tx.set(mailboxCursor, start));
	link.dial();
	await react(ben.client, await ben.message(first), "👍");
	await ben.say(chat, "two");
	await expectTray(app, ["Ben | one", "Ben | two"]);
	expect(app.device.notifier.history).toHaveLength(2);
});

test("edits and deletions reach the tray silently, even what an earlier run left there", async () => {
	await showPreviews();
	const [one, two] = [await ben.say(chat, "one"), await ben.say(chat, "two")];
	await ben.say(chat, "three");
	await expectTray(app, ["Ben | one", "Ben | two", "Ben | three"]);
	await app.restart();

	await editMessage(ben.client, await ben.message(one), "uno");
	await expectTray(app, ["Ben | uno", "Ben | two", "Ben | three"]);
	await deleteForEveryone(ben.client, await ben.message(two));
	await expectTray(app, ["Ben | uno", "Ben | three"]);
	await showPreviews(false);
	await expectTray(app, ["New message", "New message"]);
	expect(app.device.notifier.history.slice(3).filter(({ isSilent }) => !isSilent)).toEqual([]);
});

test("an edit doesn't bring back a notification that was swiped away", async () => {
	await showPreviews();
	const one = await ben.say(chat, "one");
	await expectTray(app, ["Ben | one"]);
	app.device.notifier.tray.clear();
	await eventually(async () => editMessage(ben.client, await ben.message(one), "uno"));
	await ben.say(chat, "two");
	await expectTray(app, ["Ben | two"]);
});

test("a disappearing message's text never enters the tray, and its notification goes with it", async () => {
	await showPreviews();
	await setTimer(ben.client, chat, 30);
	await ben.say(chat, "for a moment");
	await expectTray(app, ["Ben | Disappearing message"]);
	app.device.clock.advance(40_000);
	await expectTray(app, []);
});

test("neither the open chat nor a muted one is announced, then or later", async () => {
	await showPreviews();
	app.shell.whereabouts.set({ profileId: "1", href: `/chat/${chat}` });
	await ben.say(chat, "open");
	await expectUnread(1);
	await muteFor(app.client(), chat, 60_000);
	app.device.lifecycle.enter("background");
	await ben.say(chat, "muted");
	await expectUnread(2);

	app.device.clock.advance(60_000);
	await ben.say(chat, "open, but not on screen");
	await expectTray(app, ["Ben | open, but not on screen"]);
});

test("a backlog leaves its newest few in the tray, with one sound", async () => {
	await showPreviews();
	await app.restart(async () => {
		for (let count = 1; count <= 20; count++) await ben.say(chat, `${count}`);
		await eventually(async () => expect((await ben.ticks(chat)).at(-1)).toBe("sent"));
	});
	await expectTray(
		app,
		[12, 13, 14, 15, 16, 17, 18, 19, 20].map((count) => `Ben | ${count}`),
	);
	expect(app.device.notifier.history.filter(({ isSilent }) => !isSilent)).toHaveLength(1);
});

test("the background connection follows its switch and the permission", async () => {
	const { notifier, lifecycle, state } = app.device;
	const isConnected = (value: boolean) =>
		eventually(() => expect(state.isConnectedInBackground).toBe(value));
	for (const staysConnected of [true, false, true]) {
		await app.shell.preferences.update({ staysConnected });
		await isConnected(staysConnected);
	}
	notifier.status = "denied";
	lifecycle.enter("active");
	await isConnected(false);
	expect(app.shell.notifications.permission.get()).toBe("denied");
});
