import { setImmediate as nextTurn } from "node:timers/promises";
import { markRead } from "@/src/actions/chats";
import { openChat, showOlderMessages } from "@/src/actions/timeline";
import { timelines } from "@/src/stores/timeline";
import { eventually } from "../harness/eventually";
import { expectTicks, setUpWorld } from "../harness/world";

const world = setUpWorld();

test("3,000 messages of 4,000 characters fit storage that refuses 2 MB values, and load offline", async () => {
	const ben = await world.join("Ben");
	await ben.goOffline();
	const texts = Array.from({ length: 1000 }, (_, index) => `${index} `.padEnd(4000, "x"));
	const chatIds = await Promise.all(
		["Ava", "Cy", "Dee"].map(async (name) => {
			const sender = await world.join(name);
			const chat = await sender.add(ben);
			// The server shares this event loop, and the first claim of a prekey mustn't time out.
			for (const text of texts) await Promise.all([sender.say(chat, text), nextTurn()]);
			return chat;
		}),
	);
	await ben.goOnline();
	await eventually(
		() => expect(chatIds.map((id) => ben.chat(id).unread)).toEqual([1000, 1000, 1000]),
		150_000,
	);

	const [chat = ""] = chatIds;
	await ben.goOffline();
	await ben.say(chat, "queued");
	ben.phone.disk.traffic.read = 0;
	await ben.restart();
	expect(ben.phone.disk.traffic.read).toBeLessThan(20_000);
	expect(await ben.texts(chat)).toEqual([...texts, "queued"]);

	await markRead(ben.client, chat);
	await openChat(ben.client, chat);
	await showOlderMessages(ben.client, chat);
	expect(ben.client.store.get(timelines, chat)?.items).toHaveLength(60);

	await ben.goOnline();
	await expectTicks(ben, chat, ["delivered"]);
}, 180_000);
