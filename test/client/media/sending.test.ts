import { randomBytes } from "node:crypto";
import { readFile } from "node:fs/promises";
import { MAX_FILE_BYTES } from "@alcove/protocol/attachments";
import { fetchFile } from "@/src/actions/attachments";
import { forwardMessage } from "@/src/actions/forward";
import { createGroup } from "@/src/actions/groups";
import { addDocuments, addPhotos, sendTray, turnIntoPhotos } from "@/src/actions/tray";
import { trays } from "@/src/stores/tray";
import { eventually } from "@/test/harness/eventually";
import { expectTexts, expectTicks } from "@/test/harness/world";
import { gifWith } from "@/test/pictures";
import { hashOf, setUpMediaWorld } from "./support";

const { world, regular, contacts, rowOf, blobsOf } = setUpMediaWorld();

test("a file of exactly the limit arrives, and one byte more uploads nothing", async () => {
	const { ava, ben, chat } = await contacts();
	const tooLarge = randomBytes(MAX_FILE_BYTES + 1);
	const uploads = () => world.server.query("select id from attachments order by id");
	const before = await uploads();
	await expect(ava.sendDocument(chat, tooLarge)).rejects.toThrow("File too large (max 100 MB)");
	expect(await uploads()).toEqual(before);
	expect(ava.device.plainFiles.contents.size).toBe(0);

	const largest = tooLarge.subarray(1);
	expect(await ben.opened(await ava.sendDocument(chat, largest))).toBe(hashOf(largest));
});

test("each document opens with its own bytes, under a name that is one path segment", async () => {
	const { ava, ben, chat } = await contacts();
	const names = ["Q3 #2 50%.pdf", "报告.pdf", "../x.txt", "scan.pdf", "scan.pdf"];
	const sent = [];
	for (const [index, name] of names.entries()) {
		const content = randomBytes(index * 700);
		sent.push({ content, message: await ava.sendDocument(chat, content, name) });
	}
	await expectTexts(ben, chat, names.with(2, "x.txt"));
	for (const { content, message } of sent) expect(await ben.opened(message)).toBe(hashOf(content));
});

test("neither the server nor a phone's disk holds the content, name, type or true size", async () => {
	const { ava, ben, chat } = await contacts();
	const message = await ava.sendDocument(chat, Buffer.from("the merger plan"), "merger.pdf");
	await ben.opened(message);

	const row = await rowOf(message);
	expect(row).toMatchObject({ mime: "application/octet-stream", size_bytes: 1040 });
	const blobs = await Promise.all((await blobsOf(row)).map((blob) => readFile(blob)));
	const stored = [...blobs, ...ava.sealedFiles.values(), ...ben.sealedFiles.values()].flat();
	expect(stored).toHaveLength(3);
	expect(`${Buffer.concat(stored)}${await world.server.dumpText()}`).not.toContain("merger");
	expect(ava.device.plainFiles.contents.size + ben.device.plainFiles.contents.size).toBe(0);
});

test("a stranger's file waits until it is asked for", async () => {
	const [ava, cy] = await Promise.all([regular("Ava"), regular("Cy")]);
	const chat = await ava.add(cy);
	const content = randomBytes(5000);
	const message = await ava.sendDocument(chat, content);
	await expectTicks(ava, chat, ["delivered"]);
	await cy.fileIs(message, "unfetched");
	expect(cy.sealedFiles.size).toBe(0);

	await fetchFile(cy.client, message);
	expect(await cy.opened(message)).toBe(hashOf(content));
});

test("photos go once, shrunk and in order, an animation as it is, and the caption with the last", async () => {
	const { ava, ben, chat } = await contacts();
	const originals = [gifWith(1), gifWith(2), randomBytes(9000)];
	await addPhotos(
		ava.desk(chat),
		originals.map((bytes) => ava.device.plainFiles.add(bytes)),
	);
	const send = () => sendTray(ava.desk(chat), " From the roof ");
	expect(await Promise.all([send(), send()])).toEqual([true, false]);

	await expectTexts(ben, chat, ["Photo", "Photo", "From the roof"]);
	const arrived = await Promise.all((await ben.history(chat)).map(ben.opened));
	expect(originals.map((bytes, index) => hashOf(bytes) === arrived[index])).toEqual([
		false,
		true,
		false,
	]);
	expect(ava.device.plainFiles.contents.size).toBe(0);
});

test("a photo picked as a document can go as a photo, without its name", async () => {
	const { ava, ben, chat } = await contacts();
	const uri = ava.device.plainFiles.add(randomBytes(9000));
	await addDocuments(ava.desk(chat), [{ uri, name: "home-address.jpg", mime: "image/jpeg" }]);
	await turnIntoPhotos(ava.desk(chat));
	await sendTray(ava.desk(chat), "");
	await expectTexts(ben, chat, ["Photo"]);
	expect(JSON.stringify(await ben.history(chat))).not.toContain("home-address");
	expect(ava.device.plainFiles.contents.size).toBe(0);
});

test("the tray takes ten, and keeps them if the caption is too long", async () => {
	const { ava, chat } = await contacts();
	const uris = Array.from({ length: 11 }, () => ava.device.plainFiles.add(randomBytes(10)));
	await expect(addPhotos(ava.desk(chat), uris)).rejects.toThrow("up to 10 files");
	await expect(sendTray(ava.desk(chat), "x".repeat(4001))).rejects.toThrow("4,000 characters");
	expect(ava.client.store.get(trays, chat)).toHaveLength(10);
	expect(ava.device.plainFiles.contents.size).toBe(10);
});

test("a forwarded file arrives under a key and an id of its own", async () => {
	const { ava, ben, chat } = await contacts();
	const cy = await regular("Cy");
	const [, onward] = await Promise.all([cy.add(ben), ben.add(cy)]);
	const content = randomBytes(1_500_000);
	const original = await ava.sendDocument(chat, content);
	await forwardMessage(ben.client, await ben.fileIs(original, "here"), onward);

	const copy = await cy.fileIs(
		{ conversationId: onward, id: ben.chat(onward).last?.id ?? "" },
		"here",
	);
	expect(await cy.opened(copy)).toBe(hashOf(content));
	expect(copy.body.isForwarded).toBe(true);
	expect(copy.body.file.key).not.toBe(original.body.file.key);
	expect(copy.body.file.id).not.toBe(original.body.file.id);
});

test("a group's file is uploaded once, and kept until its last member has it", async () => {
	const { ava, ben } = await contacts();
	const cy = await regular("Cy");
	await ava.add(cy);
	const group = ava.client.newId();
	await createGroup(ava.client, { id: group, name: "Team", memberIds: [ben.id, cy.id] });
	const content = randomBytes(5000);
	const message = await ava.sendDocument(group, content);
	expect(await ben.opened(message)).toBe(hashOf(content));
	await eventually(async () => expect((await rowOf(message))?.awaited_ids).toEqual([cy.id]));

	await fetchFile(cy.client, await cy.fileIs(message, "unfetched"));
	expect(await cy.opened(message)).toBe(hashOf(content));
	await eventually(async () => expect((await rowOf(message))?.awaited_ids).toEqual([]));
});
