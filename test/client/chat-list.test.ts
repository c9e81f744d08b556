import { fillHistory } from "@/bench/support/history";
import { eraseChat, muteFor, setArchived, setPinned } from "@/src/actions/chat-list";
import { startChat } from "@/src/actions/chats";
import { saveDraft } from "@/src/actions/drafts";
import { leaveGroup } from "@/src/actions/groups";
import { deleteForEveryone } from "@/src/actions/messages";
import { chatMarks, FOREVER, isMuted } from "@/src/stores/chat-marks";
import { hasLeft } from "@/src/stores/participants";
import { eventually } from "@/test/harness/eventually";
import type { Member } from "@/test/harness/member";
import { expectTexts, expectTicks, setUpWorld } from "@/test/harness/world";
import { expectPosts, found } from "./groups/support";

const HOUR = 3_600_000;
const world = setUpWorld();

const marksOf = ({ client }: Member, chat: string) => client.store.get(chatMarks, chat);

test("a pin and a mute survive a restart, and the mute runs out", async () => {
	const { ava, chat } = await world.pair();
	await ava.goOffline();
	await setPinned(ava.client, chat, true);
	await muteFor(ava.client, chat, HOUR);
	await ava.restart();

	expect(marksOf(ava, chat)?.pinnedAt).toBeDefined();
	expect(isMuted(ava.client.store, chat, Date.now())).toBe(true);
	expect(isMuted(ava.client.store, chat, Date.now() + HOUR)).toBe(false);
});

test("a new message brings an archived chat back, unless it is muted", async () => {
	const { ava, ben, chat } = await world.pair();
	await ben.add(ava);
	await setArchived(ben.client, chat, true);
	await muteFor(ben.client, chat, FOREVER);
	await ava.say(chat, "one");
	await expectTexts(ben, chat, ["one"]);
	expect(marksOf(ben, chat)?.putAway).toBe("archived");

	await muteFor(ben.client, chat, null);
	await ava.say(chat, "two");
	await expectTexts(ben, chat, ["one", "two"]);
	expect(marksOf(ben, chat)?.putAway).toBeUndefined();
});

test("deleting a chat erases its history, draft and queue, and the next message reopens it", async () => {
	const { ava, ben, chat } = await world.pair();
	const bodyOf = () => ({ type: "text" as const, text: "secret past" });
	await fillHistory(ava.client, { conversationId: chat, authorIds: [ben.id], count: 600, bodyOf });
	await ben.add(ava);
	await ava.goOffline();
	await ava.say(chat, "secret queued");
	await saveDraft(ava.client, chat, "secret draft");
	expect(ava.phone.disk.unsealedText()).toContain("secret past");

	await eraseChat(ava.client, chat);
	expect(ava.phone.disk.unsealedText()).not.toMatch(/secret (past|queued|draft)/);
	expect(marksOf(ava, chat)?.putAway).toBe("deleted");

	await ava.goOnline();
	await ben.say(chat, "still there?");
	await expectTexts(ava, chat, ["still there?"]);
	await expectTexts(ben, chat, ["still there?"]);
	expect(marksOf(ava, chat)?.putAway).toBeUndefined();
	expect(ava.chat(chat).unread).toBe(1);
});

test("a queued Delete for everyone still goes out after its chat is deleted", async () => {
	const { ava, ben, chat } = await world.pair();
	const sent = await ava.say(chat, "regret");
	await expectTicks(ava, chat, ["delivered"]);
	await ava.goOffline();
	await deleteForEveryone(ava.client, await ava.message(sent));
	await eraseChat(ava.client, chat);
	await ava.goOnline();

	await eventually(async () => expect(await ben.texts(chat)).not.toContain("regret"));
	expect(marksOf(ava, chat)?.putAway).toBe("deleted");
	await startChat(ava.client, ben.id);
	expect(marksOf(ava, chat)?.putAway).toBeUndefined();
});

test("deleting a group's chat keeps one in it, and forgets a group that one has left", async () => {
	const { ava, ben } = await world.pair();
	const group = await found(ava, [ben], "Night owls");
	await ava.say(group, "before");
	await expectPosts(ben, group, ["before"]);
	await eraseChat(ben.client, group);
	await ava.say(group, "after");
	await expectTexts(ben, group, ["after"]);

	await leaveGroup(ben.client, group);
	await eventually(() => expect(hasLeft(ben.client.store, group)).toBe(true));
	await eraseChat(ben.client, group);
	expect(ben.phone.disk.unsealedText()).not.toContain("Night owls");
});
