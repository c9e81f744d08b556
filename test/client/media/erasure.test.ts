import { randomBytes } from "node:crypto";
import { handOverFile } from "@/src/actions/attachments";
import { eraseChat } from "@/src/actions/chat-list";
import { setBlocked } from "@/src/actions/contacts";
import { setTimer } from "@/src/actions/disappearing";
import { deleteAccount, wipeProfile } from "@/src/actions/enrolment";
import { deleteForEveryone, deleteForMe } from "@/src/actions/messages";
import { addPhotos, clearDesk, sendTray } from "@/src/actions/tray";
import type { FileMessage } from "@/src/stores/attachments";
import { eventually } from "@/test/harness/eventually";
import { expectTexts, expectTicks } from "@/test/harness/world";
import { gate, MEGABYTE, setUpMediaWorld } from "./support";

const { join, regular, contacts, rowOf, blobsOf } = setUpMediaWorld();

const expectNoFiles = ({ sealedFiles }: { sealedFiles: Map<string, unknown> }) =>
	eventually(() => expect(sealedFiles.size).toBe(0));

async function delivered(meet = regular) {
	const people = await contacts(meet);
	const message = await people.ava.sendDocument(people.chat, randomBytes(3000));
	await people.ben.opened(message);
	await expectTicks(people.ava, people.chat, ["delivered"]);
	return { ...people, message };
}

test("delete for me, delete chat and wiping a profile each take the file off that phone only", async () => {
	const { ava, ben, chat, message } = await delivered(join);
	await deleteForMe(ben.client, message);
	await expectNoFiles(ben);
	expect(ava.sealedFiles.size).toBe(1);
	const second = await ben.fileIs(await ava.sendDocument(chat, randomBytes(3000)), "here");
	await eraseChat(ava.client, chat);
	await expectNoFiles(ava);
	expect(ben.sealedFiles.size).toBe(1);

	const { plainFiles, otherApps } = ben.device;
	await handOverFile(ben.client, plainFiles, second, otherApps.open);
	expect(plainFiles.contents.size).toBe(1);
	await ben.client.close();
	await wipeProfile(ben.phone.ports);
	expect(ben.sealedFiles.size + plainFiles.contents.size).toBe(0);
});

test("delete for everyone takes it off both phones and the server", async () => {
	const { ava, ben, message } = await delivered();
	const row = await rowOf(message);
	expect(await blobsOf(row)).toHaveLength(1);
	await deleteForEveryone(ava.client, await ava.message(message));
	await Promise.all([ava, ben].map(expectNoFiles));
	await eventually(async () => expect(await rowOf(message)).toBeUndefined());
	expect(await blobsOf(row)).toEqual([]);
	for (const { phone } of [ava, ben])
		expect(phone.disk.unsealedText()).not.toContain(message.body.file.key);
});

test("a disappearing message takes its file along, also if its time ran out on the server", async () => {
	const { ava, ben, chat } = await contacts(join);
	const expectReleased = (message: FileMessage) =>
		eventually(async () =>
			expect(await rowOf(message)).toMatchObject({ recipient_ids: [ben.id], awaited_ids: [] }),
		);
	await setTimer(ava.client, chat, 1);
	await expectReleased(await ava.sendDocument(chat, randomBytes(3000)));
	await ben.goOffline();
	const unseen = await ava.sendDocument(chat, randomBytes(3000));
	await Promise.all([ava, ben].map(expectNoFiles));

	await ben.goOnline();
	await expectReleased(unseen);
});

test("a cancelled upload leaves nothing on the phone or the server", async () => {
	const { ava, ben, chat } = await contacts();
	const { trap, open } = gate(1);
	ava.traps.upload = trap;
	const message = await ava.sendDocument(chat, randomBytes(2 * MEGABYTE));
	await eventually(async () => expect((await rowOf(message))?.missing_chunks).toEqual([1]));
	const row = await rowOf(message);
	await deleteForMe(ava.client, message);
	open();

	await expectNoFiles(ava);
	await eventually(async () => expect(await blobsOf(row)).toEqual([]));
	await ava.say(chat, "Never mind");
	await expectTexts(ben, chat, ["Never mind"]);
});

test("a file taken off the tray while it is being sealed isn't sent, nor is its caption", async () => {
	const { ava, chat } = await contacts();
	const { trap, open, reaches } = gate();
	ava.traps.write = trap;
	await addPhotos(ava.desk(chat), [ava.device.plainFiles.add(randomBytes(3000))]);
	const sending = sendTray(ava.desk(chat), "Stays in the composer");
	await reaches(0);
	clearDesk(ava.desk(chat));
	open();
	expect(await sending).toBe(false);
	expect(await ava.texts(chat)).toEqual([]);
	await expectNoFiles(ava);
});

test("a chunk that lands after its message was deleted goes too", async () => {
	const { ava, ben, chat } = await contacts();
	const { trap, open, reaches } = gate(1);
	ben.traps.write = trap;
	const message = await ava.sendDocument(chat, randomBytes(2 * MEGABYTE));
	await Promise.all([0, 1].map(reaches));
	await deleteForMe(ben.client, message);
	open();
	await expectNoFiles(ben);
});

test("chunks that were being sealed when the app stopped are gone after the next start", async () => {
	const { ava, chat } = await contacts();
	const { trap, reaches } = gate(1);
	ava.traps.write = trap;
	void ava.sendDocument(chat, randomBytes(2 * MEGABYTE));
	await reaches(1);
	expect(ava.sealedFiles.size).toBe(1);
	await ava.restart();
	await expectNoFiles(ava);
});

test("deleting a stranger's file unfetched lets the server drop it", async () => {
	const [ava, cy] = await Promise.all([regular("Ava"), join("Cy")]);
	const message = await ava.sendDocument(await ava.add(cy), randomBytes(3000));
	await deleteForMe(cy.client, await cy.fileIs(message, "unfetched"));
	await eventually(async () => expect((await rowOf(message))?.awaited_ids).toEqual([]));
});

test("a file for someone who blocks its sender doesn't stay on the server", async () => {
	const { ava, ben, chat } = await contacts(join);
	await setBlocked(ben.client, ava.id, true);
	const message = await ava.sendDocument(chat, randomBytes(3000));
	await expectTicks(ava, chat, ["refused"]);
	await eventually(async () => expect(await rowOf(message)).toBeUndefined());
});

test("the unfetched file of a deleted account is no longer available", async () => {
	const { ava, ben, chat } = await contacts(join);
	await ben.goOffline();
	const message = await ava.sendDocument(chat, randomBytes(3000));
	await expectTicks(ava, chat, ["sent"]);
	await deleteAccount(ava.phone.ports);
	await ben.goOnline();
	await ben.fileIs(message, "file_expired");
	await eventually(async () => expect(await rowOf(message)).toBeUndefined());
});
