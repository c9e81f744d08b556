import { randomBytes, randomUUID } from "node:crypto";
import { readdir } from "node:fs/promises";
import {
	MAX_SEALED_BYTES,
	openUpload,
	releaseAttachment,
	SEALED_CHUNK_BYTES,
} from "@alcove/protocol/attachments";
import { type Person, sealed, serverForThisFile } from "./support/people";
import { readReply } from "./support/wire";

const world = serverForThisFile();

const blob = randomBytes(SEALED_CHUNK_BYTES + 500);
const CHUNKS = [blob.subarray(0, SEALED_CHUNK_BYTES), blob.subarray(SEALED_CHUNK_BYTES)];

const open = (person: Person, id: string, sizeBytes = blob.length) =>
	person.call(openUpload, { body: { id, sizeBytes } });

function request({ token }: Person, path: string, init: RequestInit = {}, url = world.server.url) {
	const headers = { authorization: `Bearer ${token}`, ...init.headers };
	return fetch(`${url}/attachments/${path}`, { ...init, headers });
}

async function put(person: Person, id: string, index: number, body = CHUNKS[index], url?: string) {
	return readReply(await request(person, `${id}/chunks/${index}`, { method: "PUT", body }, url));
}

async function statusFor(person: Person, id: string) {
	const response = await request(person, id);
	await response.arrayBuffer();
	return response.status;
}

async function uploaded() {
	const { ava, ben } = await world.chat();
	const { id, missingChunks } = await open(ava, randomUUID());
	for (const index of missingChunks) await put(ava, id, index);
	return { ava, ben, id, message: sealed(ava, ben, { kind: "file", attachmentId: id }) };
}

/** Lets time pass for one attachment, sweeps, and counts the blobs that it has left. */
async function blobsAfter(hours: number, id: string) {
	const { query, sweep, blobDirectory } = world.server;
	const [row] = await query(
		"update attachments set erase_at = erase_at - make_interval(hours => $2) where id = $1 returning *",
		[id, hours],
	);
	await sweep();
	return (await readdir(blobDirectory)).filter((name) => name.startsWith(row?.object_key)).length;
}

const refusal = (code: string) => expect.objectContaining({ code });

test("only the sender and the recipients of its message can read an attachment", async () => {
	const { ava, ben, id, message } = await uploaded();
	expect(await statusFor(ben, id)).toBe(404);
	await ava.send(message);

	const cy = await world.person();
	expect(await Promise.all([ava, ben, cy].map((each) => statusFor(each, id)))).toEqual([
		200, 200, 404,
	]);
	expect(await statusFor({ ...cy, token: "none" }, id)).toBe(401);
	const stored = await world.server.query("select attachment_id from messages where id = $1", [
		message.id,
	]);
	expect(stored).toEqual([{ attachment_id: id }]);
});

test("a range gives those bytes, across chunks too", async () => {
	const { ava, id } = await uploaded();
	const last = blob.length - 1;
	const edge = SEALED_CHUNK_BYTES;
	const cases: [range: string, status: number, start: number, end: number][] = [
		["bytes=0-0", 206, 0, 0],
		[`bytes=${edge - 5}-${edge + 5}`, 206, edge - 5, edge + 5],
		[`bytes=${edge}-99999999`, 206, edge, last],
		["bytes=-10", 206, last - 9, last],
		["bytes=0-1,9-10", 200, 0, last],
		["pages=1-2", 200, 0, last],
	];
	for (const [range, status, start, end] of cases) {
		const response = await request(ava, id, { headers: { range } });
		expect(response.status).toBe(status);
		expect(response.headers.get("content-range")).toBe(
			status === 206 ? `bytes ${start}-${end}/${blob.length}` : null,
		);
		expect(blob.subarray(start, end + 1).equals(Buffer.from(await response.arrayBuffer()))).toBe(
			true,
		);
	}
	const beyond = await request(ava, id, { headers: { range: `bytes=${blob.length}-` } });
	await expect(readReply(beyond)).rejects.toEqual(refusal("bad_range"));
});

test("an upload resumes on another node, and a stored chunk never changes", async () => {
	const { ava, ben } = await world.chat();
	const { id } = await open(ava, randomUUID());
	const message = sealed(ava, ben, { attachmentId: id });
	await put(ava, id, 1);
	expect((await open(ava, id)).missingChunks).toEqual([0]);
	await expect(ava.send(message)).rejects.toEqual(refusal("upload_incomplete"));

	await put(ava, id, 0, CHUNKS[0], await world.server.addNode());
	await ava.send(message);
	await put(ava, id, 1, randomBytes(500));
	expect(blob.equals(Buffer.from(await (await request(ben, id)).arrayBuffer()))).toBe(true);
});

test("the server holds the size limit, and each chunk to its length", async () => {
	const ava = await world.person();
	await expect(open(ava, randomUUID(), MAX_SEALED_BYTES + 1)).rejects.toThrow(
		"File too large (max 100 MB)",
	);
	expect((await open(ava, randomUUID(), MAX_SEALED_BYTES)).missingChunks).toHaveLength(100);

	const { id } = await open(ava, randomUUID(), 500);
	await expect(put(ava, id, 0, randomBytes(501))).rejects.toEqual(refusal("too_large"));
	await expect(put(ava, id, 0, randomBytes(499))).rejects.toEqual(refusal("invalid_request"));
	await expect(put(ava, id, 1, randomBytes(500))).rejects.toEqual(refusal("invalid_request"));
	expect(await blobsAfter(0, id)).toBe(0);
});

test("an attachment belongs to one person and one message", async () => {
	const { ava, ben, id, message } = await uploaded();
	await expect(open(ben, id)).rejects.toEqual(refusal("conflict"));
	await expect(ben.send(sealed(ben, ava, { attachmentId: id }))).rejects.toEqual(
		refusal("upload_incomplete"),
	);
	await ben.call(releaseAttachment, { params: { id } });

	expect(await ava.send(message)).toEqual(await ava.send(message));
	await expect(ava.send({ ...message, id: randomUUID() })).rejects.toEqual(
		refusal("upload_incomplete"),
	);
	await expect(put(ben, id, 1)).rejects.toEqual(refusal("not_found"));
});

test("only its sender's deletion erases an attachment, also once the message's row is gone", async () => {
	const { ava, ben, id, message } = await uploaded();
	await ava.send(message);
	await world.server.query("delete from messages where id = $1", [message.id]);
	await ben.send(sealed(ben, ava, { kind: "system", retracts: message.id }));
	expect(await statusFor(ava, id)).toBe(200);
});

test("an upload that is never sent is swept after a day, and can then start again", async () => {
	const { ava, id } = await uploaded();
	expect(await blobsAfter(23, id)).toBe(2);
	expect(await blobsAfter(2, id)).toBe(0);
	expect((await open(ava, id)).missingChunks).toEqual([0, 1]);
});

test("a sent attachment waits for its recipient, and goes a day after they release it", async () => {
	const { ava, ben, id, message } = await uploaded();
	await ava.send(message);
	await ava.call(releaseAttachment, { params: { id } });
	expect(await blobsAfter(24 * 365, id)).toBe(2);

	await ben.call(releaseAttachment, { params: { id } });
	expect(await blobsAfter(23, id)).toBe(2);
	expect(await blobsAfter(2, id)).toBe(0);
	expect(await statusFor(ben, id)).toBe(404);
});
