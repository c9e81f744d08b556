import { memoryFiles } from "@/dev/headless/memory-files";
import { photoUriOf, sendFile } from "@/src/actions/attachments";
import { setBlocked } from "@/src/actions/contacts";
import { setTimer } from "@/src/actions/disappearing";
import { forwardMessage } from "@/src/actions/forward";
import { editMessage, react, sendText } from "@/src/actions/messages";
import { hasFile } from "@/src/stores/attachments";
import { timerOf } from "@/src/stores/timers";
import { fakePlainFiles } from "@/test/fakes/plain-files";
import { eventually } from "@/test/harness/eventually";
import type { Member } from "@/test/harness/member";
import { setUpWorld } from "@/test/harness/world";
import { crew, expectPosts, found } from "./support";

const world = setUpWorld();

const fetchedFile = (member: Member, chat: string) =>
	eventually(async () => {
		const message = (await member.history(chat)).find(hasFile);
		if (message?.body.presence !== "here") throw new Error("No file yet");
		return message;
	});

test("replies, edits and reactions reach every member, but for one who blocked their author", async () => {
	const { ava, ben, cy, group } = await crew(world);
	const question = await ben.say(group, "Monday?");
	for (const member of [ava, cy]) await expectPosts(member, group, ["Monday?"]);
	await setBlocked(cy.client, ben.id, true);
	await react(ben.client, question, "🙏");
	await editMessage(ben.client, question, "Tuesday?");
	await expectPosts(ava, group, ["Tuesday?"]);
	await react(ava.client, question, "👍");
	const answer = await sendText(ava.client, group, "Yes", { replyTo: question.id });

	await expectPosts(ben, group, ["Tuesday?", "Yes"]);
	await expectPosts(cy, group, ["Monday?", "Yes"]);
	const reactorsFor = async (member: Member) =>
		Object.keys((await member.message(question)).reactions ?? {});
	expect(await Promise.all([ava, ben, cy].map(reactorsFor))).toEqual([
		[ben.id, ava.id],
		[ben.id, ava.id],
		[ava.id],
	]);
	expect((await cy.message(answer)).body.replyTo).toBe(question.id);
});

test("a file can reply, expires from the disk, and is forwarded without its quote or timer", async () => {
	const files = new Map<string, Uint8Array[]>();
	const phone = { clockError: 0, ports: { openSealedFiles: () => memoryFiles(files) } };
	const [ava, ben, cy] = await Promise.all([
		world.join("Ava", phone),
		world.join("Ben"),
		world.join("Cy"),
	]);
	const group = await found(ava, [ben, cy]);
	const direct = await cy.add(ava);
	const question = await ava.say(group, "Who has the notes?");
	await setTimer(cy.client, group, 3600);
	await eventually(() => expect(timerOf(ben.client.store, group)).toBe(3600));

	const plainFiles = fakePlainFiles();
	const notes = Buffer.from("the notes");
	await sendFile(ben.client, plainFiles, group, {
		uri: plainFiles.add(notes),
		details: {
			type: "file",
			name: "notes.txt",
			mime: "text/plain",
			text: "",
			replyTo: question.id,
		},
	});
	const received = await fetchedFile(ava, group);
	expect(received.body).toMatchObject({ replyTo: question.id, expiresAfter: 3600 });

	await forwardMessage(ava.client, received, direct);
	const copy = await fetchedFile(cy, direct);
	expect([copy.body.isForwarded, copy.body.replyTo, copy.body.expiresAfter]).toEqual([
		true,
		undefined,
		undefined,
	]);
	expect(await photoUriOf(cy.client, copy)).toContain(notes.toString("base64"));

	expect(files.size).toBe(2);
	await ava.goOffline();
	await ava.client.close();
	phone.clockError = 2 * 3600_000;
	await ava.restart();
	await expectPosts(ava, group, ["Who has the notes?"]);
	await eventually(() => expect(files.size).toBe(1));
	expect(await photoUriOf(ava.client, copy)).toContain(notes.toString("base64"));
});
