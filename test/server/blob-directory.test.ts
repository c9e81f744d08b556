import { randomUUID } from "node:crypto";
import { mkdtemp, readdir, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { PassThrough } from "node:stream";
import { openBlobDirectory } from "@alcove/server/blobs/directory";
import { eventually } from "@/test/harness/eventually";

test("what a crash left half written goes after a start, and another node's upload doesn't", async () => {
	const directory = await mkdtemp(join(tmpdir(), "alcove-blobs-"));
	const otherNode = await openBlobDirectory(directory);
	await writeFile(join(directory, `${randomUUID()}.${randomUUID()}.draft`), "half");
	const [key, upload] = [randomUUID(), new PassThrough()];
	const putting = otherNode.put(key, upload, 4);
	await eventually(async () => expect(await readdir(directory)).toHaveLength(2));

	jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });
	await openBlobDirectory(directory);
	upload.end("late");
	await putting;
	jest.runAllTimers();
	jest.useRealTimers();
	await eventually(async () => expect(await readdir(directory)).toEqual([key]));
	await rm(directory, { recursive: true });
});
