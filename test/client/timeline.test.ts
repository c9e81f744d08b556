import { markRead } from "@/src/actions/chats";
import { deleteForMe, sendText } from "@/src/actions/messages";
import {
	closeChat,
	openChat,
	prepareChat,
	showLatestMessages,
	showMessage,
	showNewerMessages,
	showOlderMessages,
	stopFollowing,
} from "@/src/actions/timeline";
import { wordingOf } from "@/src/content/wording";
import { messageKey } from "@/src/stores/messages";
import { jumps, shownMessages, timelines, unreadMarks } from "@/src/stores/timeline";
import { fillHistory } from "../../bench/support/history";
import { eventually } from "../harness/eventually";
import { setUpWorld } from "../harness/world";

const world = setUpWorld();

const range = (from: number, to: number) =>
	Array.from({ length: to - from }, (_, index) => `${from + index}`);

async function chatOf(count: number) {
	const { ava, ben, chat } = await world.pair();
	const { client } = ava;
	let written = 0;
	const receive = (count: number) =>
		fillHistory(client, {
			conversationId: chat,
			authorIds: [ben.id],
			count,
			bodyOf: () => ({ type: "text", text: `${written++}` }),
		});
	const oldest = await receive(count);
	await markRead(client, chat);
	const textOf = (key = "") => {
		const message = client.store.get(shownMessages, key);
		return message && wordingOf(message, client.store);
	};
	const timeline = () => client.store.get(timelines, chat);
	const shown = () =>
		timeline()
			?.items.map(({ key }) => textOf(key))
			.reverse();
	return { ava, client, chat, oldest, receive, timeline, shown, textOf };
}

test("a chat opens at its oldest message and pages to the newest and back, in bounded memory", async () => {
	const { client, chat, oldest, timeline, shown } = await chatOf(315);
	await openChat(client, chat, oldest.id);
	expect(timeline()).toMatchObject({ hasOlder: false, hasNewer: true });
	for (let end = 15; end < 315; end += 30) {
		expect(shown()).toEqual(range(Math.max(0, end - 120), end));
		await showNewerMessages(client, chat);
	}
	expect(timeline()).toMatchObject({ hasOlder: true, hasNewer: false });
	for (let start = 195; start > 15; start -= 30) {
		expect(shown()).toEqual(range(start, start + 120));
		await showOlderMessages(client, chat);
	}
	expect(client.store.ids(shownMessages)).toHaveLength(120);

	await showLatestMessages(client, chat);
	expect(shown()).toEqual(range(285, 315));
	closeChat(client, chat);
	await eventually(() => expect(client.store.ids(shownMessages)).toEqual([]));
});

test("new messages push out old ones only for a reader who is at the end", async () => {
	const { client, chat, oldest, receive, shown } = await chatOf(100);
	await openChat(client, chat);
	await receive(10);
	expect(shown()).toEqual(range(80, 110));
	await stopFollowing(client, chat);
	await receive(10);
	expect(shown()).toEqual(range(80, 120));
	await showMessage(client, oldest);
	await receive(10);
	expect(shown()).toEqual(range(0, 15));
});

test("a chat opens at its first unread message, and keeps the mark while it is open", async () => {
	const { client, chat, receive, shown, textOf } = await chatOf(100);
	await receive(200);
	await openChat(client, chat);
	await markRead(client, chat);
	const mark = client.store.get(unreadMarks, chat);
	expect([textOf(mark?.key), mark?.count]).toEqual(["100", 200]);
	expect(client.store.get(jumps, chat)?.key).toBe(mark?.key);
	expect(shown()).toEqual(range(85, 115));
});

test("a quoted message far outside the window is at hand until it is deleted", async () => {
	const { client, chat, oldest, textOf } = await chatOf(300);
	await openChat(client, chat);
	await sendText(client, chat, "about that", { replyTo: oldest.id });
	expect(textOf(messageKey(oldest))).toBe("0");
	await deleteForMe(client, oldest);
	expect(textOf(messageKey(oldest))).toBeUndefined();
	await showMessage(client, oldest);
	expect(client.store.get(jumps, chat)).toBeUndefined();
});

test("a chat that was prepared opens without the disk, and preparing it shows and hides nothing", async () => {
	const { ava, ben, chat } = await world.pair();
	await fillHistory(ava.client, { conversationId: chat, authorIds: [ben.id], count: 200 });
	await markRead(ava.client, chat);
	await ava.goOffline();
	await ava.restart();
	const { client, phone } = ava;
	const shownCount = () => client.store.transact((tx) => tx.all(shownMessages).length);

	prepareChat(client, chat);
	expect(await shownCount()).toBe(0);
	phone.disk.traffic.read = 0;
	await openChat(client, chat);
	expect(phone.disk.traffic.read).toBe(0);
	prepareChat(client, chat);
	expect(await shownCount()).toBe(30);
});
