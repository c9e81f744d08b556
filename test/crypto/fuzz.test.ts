import fc from "fast-check";
import libsodium from "libsodium-wrappers-sumo";
import { decodeContent, encodeContent } from "@/src/content";
import { boxFor, openBoxFrom } from "@/src/crypto/box";
import { fromBase64, toBase64, toUtf8 } from "@/src/crypto/bytes";
import { openChunk, openFile, sealFile } from "@/src/crypto/file";
import { decodeSlip, encodeSlip } from "@/src/crypto/key-slip";
import { pad, unpad } from "@/src/crypto/padding";
import { openRequest, originalOf, wrapResend } from "@/src/crypto/resend";
import { invitationIn, invitationLink } from "@/src/text/invitation";
import { CONTENT_SAMPLES, mutatedContent, mutationsOf } from "./support/mutations";
import { CONVERSATION_ID, seededSodium, settledPair, startedPair } from "./support/party";

beforeAll(() => libsodium.ready);

function fuzz<Input>(inputs: fc.Arbitrary<Input>, numRuns: number, check: (input: Input) => void) {
	fc.assert(fc.property(inputs, check), { seed: 7, numRuns });
}

describe.each([
	["a first message", startedPair],
	["a settled message", settledPair],
])("%s", (name, makePair) => {
	test.each(["envelope", "nonce", "ciphertext"] as const)(
		"with its %s altered is invalid",
		(field) => {
			const { ava, ben } = makePair(seededSodium(name));
			const message = ava.seal(ben, "hello");
			fuzz(mutationsOf(fromBase64(ava.sodium, message[field])), 100, (bytes) => {
				expect(ben.open({ ...message, [field]: toBase64(ava.sodium, bytes) })).toBe("invalid");
			});
		},
	);

	test("that its own sender altered inside the box doesn't open, and spoils nothing", () => {
		const { ava, ben } = makePair(seededSodium(name));
		const { sodium } = ava;
		const message = ava.seal(ben, "hello");
		const label = {
			purpose: "message",
			conversationId: CONVERSATION_ID,
			subjectId: message.messageId,
		} as const;
		const payload = openBoxFrom(ben, ava.identity, label, fromBase64(sodium, message.envelope));
		if (!payload) throw new Error("The box didn't open");
		const openWith = (bytes: Uint8Array) =>
			ben.open({ ...message, envelope: toBase64(sodium, boxFor(ava, ben.identity, label, bytes)) });

		const before = JSON.stringify(ben.sessions);
		fuzz(mutationsOf(payload), 400, (bytes) => expect(openWith(bytes)).toMatch(/invalid|no_key/));
		expect(JSON.stringify(ben.sessions)).toBe(before);
		expect(openWith(payload)).toBe("hello");
	});
});

test("any bytes are no key slip, or one that is written the same way again", () => {
	fuzz(fc.uint8Array({ maxLength: 200, size: "max" }), 500, (bytes) => {
		const slip = decodeSlip(libsodium, bytes);
		expect(slip && encodeSlip(libsodium, slip)).toEqual(bytes.length < 93 ? null : bytes);
	});
});

test("padding comes off exactly, and bytes without it are refused", () => {
	const likePadding = fc.array(fc.constantFrom(0, 0x80, 7), { maxLength: 600, size: "max" });
	fuzz(likePadding, 200, (values) => {
		const bytes = Uint8Array.from(values);
		expect(unpad(pad(bytes))).toEqual(bytes);
		expect(unpad(bytes) !== null).toBe(values.findLast((value) => value > 0) === 0x80);
	});
});

test("content is refused, or comes out as something that is valid as it stands", () => {
	for (const sample of CONTENT_SAMPLES) {
		expect(decodeContent(JSON.stringify(sample))).toMatchObject({ type: sample.type });
	}
	fuzz(fc.oneof(mutatedContent, mutatedContent, fc.json()), 3000, (json) => {
		const content = decodeContent(json);
		if (typeof content === "string") expect(content).toMatch(/unreadable|unsupported/);
		else expect(decodeContent(encodeContent(content))).toEqual(content);
	});
});

test("a resend's heading is taken off whole or not at all", () => {
	fuzz(mutationsOf(toUtf8(wrapResend(CONVERSATION_ID, "{}"))), 500, (bytes) => {
		const text = `${Buffer.from(bytes)}`;
		const { id, plain } = originalOf("own", text);
		expect(id === "own" ? plain : wrapResend(id, plain)).toBe(text);
	});
});

test("a request for resends gives a bounded list of ids, or none", () => {
	const { ava, ben } = startedPair(seededSodium("requests"));
	const label = {
		purpose: "resendRequest",
		conversationId: CONVERSATION_ID,
		subjectId: CONVERSATION_ID,
	} as const;
	const listOf = (length: number) => toUtf8(Array(length).fill(CONVERSATION_ID).join());
	const idsIn = (bytes: Uint8Array) =>
		openRequest(
			ava,
			ben.identity,
			CONVERSATION_ID,
			toBase64(ben.sodium, boxFor(ben, ava.identity, label, bytes)),
		);

	expect([idsIn(listOf(50)).length, idsIn(listOf(51)).length]).toEqual([50, 0]);
	fuzz(mutationsOf(listOf(3)), 200, (bytes) => {
		expect(idsIn(bytes).join("")).toMatch(/^([0-9a-f-]{36})*$/);
	});
});

test("an altered file doesn't open, whole or by the chunk", () => {
	const sodium = seededSodium("files");
	const { secret, sealed } = sealFile(sodium, toUtf8("hello"));
	fuzz(mutationsOf(sealed), 200, (bytes) => {
		expect([openFile(sodium, secret, bytes), openChunk(sodium, secret, 0, bytes)]).toEqual([
			null,
			null,
		]);
	});
});

test("an altered invitation is none, is refused with a reason, or is well formed", () => {
	const link = invitationLink({
		secureId: "ABCDE23456",
		fingerprint: "f".repeat(32),
		serverUrl: "https://alcove.example",
	});
	const read = (text: string) => {
		try {
			const invitation = invitationIn(text);
			return invitation ? `${invitation.secureId} ${invitation.serverUrl}` : "none";
		} catch (error) {
			return `${error}`;
		}
	};
	fuzz(mutationsOf(toUtf8(link)), 500, (bytes) => {
		expect(read(`${Buffer.from(bytes)}`)).toMatch(
			/^(none$|AppError: This invitation|[A-Z2-9]{10} https?:)/i,
		);
	});
});
