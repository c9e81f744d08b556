import { fillHistory } from "@/bench/support/history";
import { sendFile } from "@/src/actions/attachments";
import { deleteForEveryone, deleteForMe, editMessage } from "@/src/actions/messages";
import { type SearchResults, searchedTextOf, startSearch } from "@/src/actions/search";
import { fakePlainFiles } from "@/test/fakes/plain-files";
import { eventually } from "@/test/harness/eventually";
import type { Member } from "@/test/harness/member";
import { expectTexts, expectTicks, setUpWorld } from "@/test/harness/world";

const world = setUpWorld();

function searching({ client }: Member, text: string, conversationId?: string) {
	const published: SearchResults[] = [];
	const search = startSearch(client, { text, conversationId }, (each) => published.push(each));
	return {
		...search,
		published,
		state: () => published.at(-1)?.state,
		texts: () => published.at(-1)?.messages.map(searchedTextOf) ?? [],
	};
}

async function found(member: Member, text: string, conversationId?: string) {
	const search = searching(member, text, conversationId);
	await search.find(Number.POSITIVE_INFINITY);
	search.stop();
	return search.texts();
}

function fill({ client }: Member, conversationId: string, count: number, word: string) {
	const bodyOf = (index: number) => ({ type: "text" as const, text: `${word} ${index}` });
	return fillHistory(client, { conversationId, authorIds: [client.identity.id], count, bodyOf });
}

test("finds sent, received and queued messages offline, and writes nothing", async () => {
	const { ava, ben, chat } = await world.pair();
	const other = await ava.add(await world.join("Cy"));
	await ava.say(chat, "Café at nine?");
	await expectTexts(ben, chat, ["Café at nine?"]);
	await ben.say(chat, "Which CAFE?");
	await expectTexts(ava, chat, ["Café at nine?", "Which CAFE?"]);
	await ava.goOffline();
	await ava.say(other, "cafeteria");
	await ava.restart();
	const { written } = ava.phone.disk.traffic;

	expect(await found(ava, " cafe ")).toEqual(["cafeteria", "Which CAFE?", "Café at nine?"]);
	expect(await found(ava, "cafe", other)).toEqual(["cafeteria"]);
	expect(await found(ava, "nine café")).toEqual(["Café at nine?"]);
	expect(await found(ava, " \u200B")).toEqual([]);
	expect(ava.phone.disk.traffic.written).toBe(written);
});

test("long chats give each match once, newest first, while mail keeps arriving", async () => {
	const { ava, ben, chat } = await world.pair();
	await fill(ava, chat, 900, "note");
	await fill(ava, await ava.add(await world.join("Cy")), 400, "notes");
	await ben.add(ava);

	const search = searching(ava, "note");
	await search.find(10);
	expect(search.state()).toBe("paused");
	expect(search.texts()).toHaveLength(10);
	for (let sent = 0; sent < 40; sent++) await ben.say(chat, "enough to split a page");
	await eventually(() => expect(ava.chat(chat).unread).toBe(40));
	await search.find(5000);

	const stamps = search.published.at(-1)?.messages.map(({ stamp }) => stamp) ?? [];
	expect(search.state()).toBe("complete");
	expect(new Set(search.texts()).size).toBe(1300);
	expect(stamps).toEqual([...stamps].sort((a, b) => b - a));
});

test("a stopped search reads and says no more", async () => {
	const { ava, chat } = await world.pair();
	await fill(ava, chat, 300, "note");
	await ava.goOffline();
	await ava.restart();
	const steps = jest.spyOn(ava.client.store, "transact");

	const search = searching(ava, "note");
	const finding = search.find(100);
	search.stop();
	await finding;
	expect(search.published).toEqual([]);
	expect(steps).not.toHaveBeenCalled();
});

test("what is deleted or edited away leaves the results on screen, and isn't found again", async () => {
	const { ava, ben, chat } = await world.pair();
	const texts = ["plan a", "plan b", "plan c", "plan d"];
	for (const text of texts) await ava.say(chat, text);
	await expectTicks(ava, chat, ["delivered", "delivered", "delivered", "delivered"]);
	const search = searching(ben, "plan");
	await search.find(10);
	expect(search.texts()).toHaveLength(4);

	const [a, b, c] = await ava.history(chat);
	if (!a || !b || !c) throw new Error("History is short");
	await deleteForEveryone(ava.client, a);
	await editMessage(ava.client, b, "never mind");
	await deleteForMe(ben.client, c);

	await eventually(() => expect(search.texts()).toEqual(["plan d"]));
	expect(await found(ben, "plan")).toEqual(["plan d"]);
	expect(await found(ben, "never")).toEqual(["never mind"]);
	expect(await found(ben, "deleted")).toEqual([]);
});

test("a message past its time isn't found, even before it is swept", async () => {
	const options = { clockError: 0 };
	const { ava, chat } = await world.pair({ ava: options });
	const bodyOf = () => ({ type: "text" as const, text: "secret", expiresAfter: 3600 });
	await fillHistory(ava.client, { conversationId: chat, authorIds: [ava.id], count: 1, bodyOf });
	expect(await found(ava, "secret")).toEqual(["secret"]);

	await ava.goOffline();
	options.clockError = 3_600_000;
	expect(await found(ava, "secret")).toEqual([]);
});

test("a document is found by its name and by its caption", async () => {
	const { ava, chat } = await world.pair();
	const plainFiles = fakePlainFiles();
	await sendFile(ava.client, plainFiles, chat, {
		uri: plainFiles.add(new Uint8Array(8)),
		details: { type: "file", name: "Résumé.pdf", mime: "application/pdf", text: "for Monday" },
	});
	expect(await found(ava, "resume.PDF")).toEqual(["Résumé.pdf for Monday"]);
	expect(await found(ava, "monday")).toHaveLength(1);
});
