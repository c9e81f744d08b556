import { randomBytes } from "node:crypto";
import {
	CHUNK_BYTES,
	MAX_FILE_BYTES,
	MAX_SEALED_BYTES,
	SEALED_CHUNK_BYTES,
} from "@alcove/protocol/attachments";
import fc from "fast-check";
import sodium from "libsodium-wrappers-sumo";
import { openChunk, openFile, sealChunk, sealedSize, sealFile } from "./file";

beforeAll(() => sodium.ready);

test.each([0, 1, CHUNK_BYTES - 1, CHUNK_BYTES, CHUNK_BYTES + 1])("%i bytes come back", (size) => {
	const content = randomBytes(size);
	const { secret, sealed } = sealFile(sodium, content);
	const opened = openFile(sodium, secret, sealed);
	expect(opened && content.equals(opened)).toBe(true);
});

test("padding hides the exact size, at little cost and within the server's limit", () => {
	expect(sealedSize(5_000_000)).toBe(sealedSize(5_050_000));
	expect(sealedSize(MAX_FILE_BYTES)).toBe(MAX_SEALED_BYTES);
	fc.assert(
		fc.property(fc.integer({ min: 1024, max: MAX_FILE_BYTES }), (size) => {
			expect(sealedSize(size)).toBeGreaterThan(size);
			expect(sealedSize(size)).toBeLessThanOrEqual(Math.min(size * 1.12, MAX_SEALED_BYTES));
		}),
		{ seed: 5 },
	);
});

test("a chunk opens only at its own index, and only the last as the last", () => {
	const { secret, sealed } = sealFile(sodium, randomBytes(3 * CHUNK_BYTES));
	const second = sealed.subarray(SEALED_CHUNK_BYTES, 2 * SEALED_CHUNK_BYTES);
	expect(openChunk(sodium, secret, 1, second)?.length).toBe(CHUNK_BYTES);
	expect(openChunk(sodium, secret, 0, second)).toBeNull();
	expect(openChunk(sodium, { ...secret, size: 2 * CHUNK_BYTES }, 1, second)).toBeNull();
});

test("someone who knows the key can't pass off other content", () => {
	const { secret } = sealFile(sodium, randomBytes(100));
	expect(openFile(sodium, secret, sealChunk(sodium, secret, 0, randomBytes(100)))).toBeNull();
});
