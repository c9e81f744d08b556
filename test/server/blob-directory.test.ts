import { randomUUID } from "node:crypto";
import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { PassThrough, Readable } from "node:stream";
import { openBlobDirectory } from "@alcove/server/blobs/directory";
import { eventually } from "@/test/harness/eventually";

test("a start removes what was half written, which then never becomes a blob", async () => {
	const directory = await mkdtemp(join(tmpdir(), "alcove-blobs-"));
	const blobs = await openBlobDirectory(directory);
	const whole = randomUUID();
	await blobs.put(whole, Readable.from("whole"), 5);
	const stalled = new PassThrough();
	const putting = blobs.put(randomUUID(), stalled, 4);
	await eventually(async () => expect(await readdir(directory)).toHaveLength(2));

	await openBlobDirectory(directory);
	stalled.end("late");
	await expect(putting).rejects.toMatchObject({ code: "ENOENT" });
	expect(await readdir(directory)).toEqual([whole]);
	await rm(directory, { recursive: true });
});
