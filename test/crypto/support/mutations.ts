import fc from "fast-check";

const ID = "dddddddd-dddd-4ddd-8ddd-dddddddddddd";
const zeros = (length: number) => Buffer.alloc(length).toString("base64");
const file = { version: 1, id: ID, key: zeros(32), digest: zeros(32), size: 3 };
const traits = { replyTo: ID, isForwarded: true, expiresAfter: 3600 };

/** One valid example of each kind of content. */
export const CONTENT_SAMPLES = [
	{ type: "text", text: "hello", ...traits },
	{ type: "image", file, mime: "image/jpeg", width: 4, height: 3, thumbnail: zeros(9), text: "" },
	{ type: "file", file, mime: "text/plain", name: "plan.txt", text: "" },
	{ type: "voice", file, mime: "audio/mp4", durationMs: 900, waveform: Array(36).fill(1) },
	{ type: "edit", messageId: ID, text: "hello" },
	{ type: "reaction", messageId: ID, emoji: "👍" },
	{ type: "timer", seconds: 3600 },
	{ type: "retract", messageId: ID },
	{
		type: "roster",
		epoch: 1,
		name: "Crew",
		avatar: file,
		members: [{ id: ID, role: "admin", publicKey: zeros(64) }],
		timer: 3600,
	},
].map((content) => ({ version: 1, ...content }));

/** The bytes with a few stretches overwritten, cut out or put in. Never the same bytes. */
export function mutationsOf(original: Uint8Array): fc.Arbitrary<Uint8Array> {
	const edit = fc.record({
		at: fc.oneof(fc.nat(original.length), fc.nat(128)),
		bytes: fc.oneof(fc.uint8Array({ maxLength: 4 }), fc.constant(new Uint8Array(48))),
		cut: fc.option(fc.nat(original.length), { freq: 2 }),
	});
	return fc
		.array(edit, { minLength: 1, maxLength: 2 })
		.map((edits) => {
			const mutated = [...original];
			for (const { at, bytes, cut } of edits) mutated.splice(at, cut ?? bytes.length, ...bytes);
			return Uint8Array.from(mutated);
		})
		.filter((mutated) => Buffer.compare(mutated, original) !== 0);
}

/** The JSON of an object with one field replaced by any value, or with its bytes mutated. */
export function mutatedJsonOf(sample: object): fc.Arbitrary<string> {
	const key = fc.constantFrom(...Object.keys(sample), "__proto__", "constructor");
	const value = fc.oneof(fc.jsonValue(), fc.string({ unit: "binary" }), fc.maxSafeInteger());
	return fc.oneof(
		fc.tuple(key, value).map(([name, each]) => JSON.stringify({ ...sample, [name]: each })),
		mutationsOf(Buffer.from(JSON.stringify(sample))).map((bytes) => `${Buffer.from(bytes)}`),
	);
}

export const mutatedContent = fc.oneof(...CONTENT_SAMPLES.map(mutatedJsonOf));
