import libsodium from "libsodium-wrappers-sumo";
import { fromBase64, joinBytes, toBase64, toUtf8 } from "@/src/crypto/bytes";
import { acceptHandshake, offerHandshake } from "@/src/crypto/handshake";
import type { Sodium } from "@/src/ports/sodium";
import { Party, seededSodium } from "./support/party";

let mockKnowsKemSecret = true;

jest.mock("@noble/post-quantum/ml-kem.js", () => {
	const { ml_kem768 } = jest.requireActual("@noble/post-quantum/ml-kem.js");
	const decapsulate = (...input: Uint8Array[]) =>
		mockKnowsKemSecret ? ml_kem768.decapsulate(...input) : new Uint8Array(32);
	return { ml_kem768: { ...ml_kem768, decapsulate } };
});

let sodium: Sodium;
let ava: Party;
let ben: Party;

beforeEach(async () => {
	await libsodium.ready;
	sodium = seededSodium("handshake");
	[ava, ben] = [new Party(sodium), new Party(sodium)];
});

test.each([
	["with a one-time prekey", true, [1, 2, 3, 4]],
	["with the last-resort key", false, [1, 2, 3]],
])(
	"%s, the session key needs each X25519 secret and the ML-KEM one",
	(_, hasOneTime, curveSecrets) => {
		const offer = offerHandshake(ava, ben.identity, ben.bundle(hasOneTime));
		if (!offer) throw new Error("The bundle was refused");

		/** Ben's side, by someone who knows every secret but one. */
		const keyWithout = (unknown?: number | "ML-KEM") => {
			let agreements = 0;
			mockKnowsKemSecret = unknown !== "ML-KEM";
			const guessing: Sodium = {
				...sodium,
				crypto_box_easy: (...input) =>
					++agreements === unknown ? new Uint8Array(48) : sodium.crypto_box_easy(...input),
			};
			const context = { sodium: guessing, identity: ben.identity };
			const key = acceptHandshake(
				context,
				ava.identity,
				offer.handshake,
				ben.findPrekey,
			)?.sessionKey;
			expect(agreements).toBe(curveSecrets.length);
			expect(key).toHaveLength(32);
			return key;
		};

		for (const secret of [...curveSecrets, "ML-KEM" as const]) {
			expect(keyWithout(secret)).not.toEqual(offer.sessionKey);
		}
		expect(keyWithout()).toEqual(offer.sessionKey);
	},
);

test("a prekey counts only for its owner, and only as the kind it was signed as", () => {
	const [his, hers] = [ben.bundle(), ava.bundle()];
	const swaps = [
		{ signed: hers.signed },
		{ oneTime: hers.oneTime },
		{ oneTime: his.signed },
		{ signed: ben.publish("one-time") },
	];
	for (const swap of swaps)
		expect(offerHandshake(ava, ben.identity, { ...his, ...swap })).toBeNull();
	expect(offerHandshake(ava, { ...ben.identity, id: ava.identity.id }, his)).toBeNull();
	expect(offerHandshake(ava, ben.identity, his)).not.toBeNull();
});

test("a properly signed prekey is refused if either half is no valid key", () => {
	const bundle = ben.bundle(false);
	const offerWith = (spoil: (key: Uint8Array) => Uint8Array) => {
		const key = spoil(fromBase64(sodium, bundle.signed.publicKey));
		const statement = joinBytes(toUtf8(`alcove/prekey/1\nsigned\n${ben.identity.id}\n`), key);
		const signature = sodium.crypto_sign_detached(statement, ben.identity.signing.privateKey);
		const signed = { publicKey: toBase64(sodium, key), signature: toBase64(sodium, signature) };
		return offerHandshake(ava, ben.identity, { ...bundle, signed });
	};
	expect(offerWith((key) => key)).not.toBeNull();
	expect(offerWith((key) => key.fill(0, 0, 32))).toBeNull();
	expect(offerWith((key) => key.fill(0xff, 32))).toBeNull();
});
