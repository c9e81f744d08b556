import { MAX_ENVELOPE_BYTES } from "@alcove/protocol/messages";
import fc from "fast-check";
import libsodium from "libsodium-wrappers-sumo";
import { MAX_CHAIN_LENGTH, MAX_SKIPPED_KEYS } from "@/src/crypto/ratchet";
import {
	MAX_SESSIONS,
	SESSION_LIFETIME_MS,
	sessionToSendOn,
	withoutLapsed,
} from "@/src/crypto/session-list";
import { type Party, seededSodium, settledPair, startedPair } from "./support/party";

beforeAll(() => libsodium.ready);

const sealMany = (from: Party, to: Party, length: number) =>
	Array.from({ length }, (_, index) => from.seal(to, `${index}`));

test("in any order of turns and arrivals, each message opens once and only once", () => {
	const step = fc.record({ byAva: fc.boolean(), arrivals: fc.array(fc.nat(), { maxLength: 2 }) });
	const property = fc.property(fc.array(step, { minLength: 20, maxLength: 40 }), (steps) => {
		const { ava, ben } = startedPair(seededSodium("orders"));
		const underWay: (() => void)[] = [];
		for (const [index, { byAva, arrivals }] of steps.entries()) {
			const [from, to] = byAva || ben.sessions.length === 0 ? [ava, ben] : [ben, ava];
			const message = from.seal(to, `${index}`);
			underWay.push(() =>
				expect([to.open(message), to.open(message)]).toEqual([`${index}`, "no_key"]),
			);
			for (const pick of arrivals.slice(index % 2))
				underWay.splice(pick % underWay.length, 1)[0]?.();
		}
		for (const arrive of underWay.reverse()) arrive();
		for (const party of [ava, ben])
			expect(party.sessions).toMatchObject([{ ratchet: { skipped: [] } }]);
	});
	fc.assert(property, { seed: 7, numRuns: 25 });
});

test("the handshake repeats until it is answered, and then an envelope is under 256 bytes", () => {
	const { ava, ben } = startedPair(seededSodium("sizes"));
	const sizes = [ava, ava, ben, ava].map((from) => {
		const to = from === ava ? ben : ava;
		const message = from.seal(to, "hello");
		expect(to.open(message)).toBe("hello");
		return Buffer.byteLength(message.envelope, "base64");
	});
	expect(sizes).toEqual([1369, 1369, 231, 231]);
	expect(sizes[0]).toBeLessThan(MAX_ENVELOPE_BYTES);
});

test("only the latest skipped keys are kept, and nothing past a chain's end is followed", () => {
	const { ava, ben } = settledPair(seededSodium("skips"));
	const messages = sealMany(ava, ben, MAX_CHAIN_LENGTH + 1);
	const open = (index: number) => messages.slice(index, index + 1).map((each) => ben.open(each))[0];
	const last = MAX_CHAIN_LENGTH - 1;

	expect(open(last + 1)).toBe("no_key");
	expect(open(last)).toBe(`${last}`);
	expect(ben.sessions[0]?.ratchet.skipped).toHaveLength(MAX_SKIPPED_KEYS);
	expect(open(last - MAX_SKIPPED_KEYS)).toBe(`${last - MAX_SKIPPED_KEYS}`);
	expect(open(last - MAX_SKIPPED_KEYS - 1)).toBe("no_key");
});

test("a peer who keeps starting sessions fills no more than a few", () => {
	const { ava, ben } = startedPair(seededSodium("sessions"));
	for (let count = 0; count < 3 * MAX_SESSIONS; count++) {
		ava.start(ben);
		expect(ben.open(ava.seal(ben, "again"))).toBe("again");
	}
	expect(ben.sessions).toHaveLength(MAX_SESSIONS);
});

test("a session sends for a week, under the keys it was made with, and receives for three", () => {
	const { ava, ben } = settledPair(seededSodium("ages"));
	const sendsAt = (now: number, peer = ben.identity) =>
		!!sessionToSendOn(ava, peer, ava.sessions, now);
	expect([sendsAt(SESSION_LIFETIME_MS - 1), sendsAt(SESSION_LIFETIME_MS)]).toEqual([true, false]);
	expect(sendsAt(0, { ...ben.identity, publicKey: ava.identity.publicKey })).toBe(false);
	expect(withoutLapsed(ava.sessions, 3 * SESSION_LIFETIME_MS - 1)).toHaveLength(1);
	expect(withoutLapsed(ava.sessions, 3 * SESSION_LIFETIME_MS)).toEqual([]);
});
