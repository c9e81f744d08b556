import { createHash } from "node:crypto";
import { ml_kem768 } from "@noble/post-quantum/ml-kem.js";
import sodium from "libsodium-wrappers-sumo";
import { readerOf, toUtf8 } from "@/src/crypto/bytes";
import { deriveTwo, sharedSecret } from "@/src/crypto/primitives";

const bytes = (hex: string) => new Uint8Array(Buffer.from(hex, "hex"));
const hex = (...parts: Uint8Array[]) => Buffer.concat(parts).toString("hex");
const counting = (from: number, length: number) => Uint8Array.from({ length }, (_, n) => from + n);

// RFC 7748, section 6.1. NaCl's box example uses the same keys.
const ALICE_SECRET = bytes("77076d0a7318a57d3c16c17251b26645df4c2f87ebc0992ab177fba51db92c2a");
const BOB_PUBLIC = bytes("de9edb7d7b7dc1b4d35b61c2ece435373f8343c85b78674dadfc7e146f882b4f");

beforeAll(() => sodium.ready);

test("crypto_box gives NaCl's example", () => {
	const message = bytes(
		"be075fc53c81f2d5cf141316ebeb0c7b5228c52a4c62cbd44b66849b64244ffce5ecbaaf33bd751a1ac728d4" +
			"5e6c61296cdc3c01233561f41db66cce314adb310e3be8250c46f06dceea3a7fa1348057e2f6556ad6b1318a" +
			"024a838f21af1fde048977eb48f59ffd4924ca1c60902e52f0a089bc76897040e082f937763848645e0705",
	);
	const nonce = bytes("69696ee955b62b73cd62bda875fc73d68219e0036b7a0b37");
	expect(hex(sodium.crypto_box_easy(message, nonce, BOB_PUBLIC, ALICE_SECRET))).toMatch(
		/^f3ffc7703f9400e52a7dfb4b3d3305d98e993b9f48681273c29650ba32fc76ce.*4cb45a74e355a5$/,
	);
});

test("the shared secret is the key stream under the key that NaCl's example derives", () => {
	const key = bytes("1b27556473e985d462cd51197a9a46c76009549eac6474f206c4ee0844f68389");
	const box = sodium.crypto_secretbox_easy(
		new Uint8Array(32),
		toUtf8("alcove/diffie-hellman/v1"),
		key,
	);
	expect(hex(sharedSecret(sodium, ALICE_SECRET, BOB_PUBLIC))).toBe(hex(box.subarray(16)));
});

test.each([
	"0000000000000000000000000000000000000000000000000000000000000000",
	"0100000000000000000000000000000000000000000000000000000000000000",
	"e0eb7a7c3b41b8ae1656e3faf19fc46ada098deb9c32b1fd866205165f49b800",
	"ecffffffffffffffffffffffffffffffffffffffffffffffffffffffffffff7f",
])("no secret is shared with the low-order key %s", (key) => {
	expect(() => sharedSecret(sodium, ALICE_SECRET, bytes(key))).toThrow();
});

test("Ed25519 gives RFC 8032's first signature", () => {
	const seed = bytes("9d61b19deffd5a60ba844af492ec2cc44449c5697b326919703bac031cae7f60");
	const { privateKey } = sodium.crypto_sign_seed_keypair(seed);
	expect(hex(sodium.crypto_sign_detached(new Uint8Array(), privateKey))).toBe(
		"e5564300c360ac729086e2cc806e828a84877f1eb8e5d974d873e06522490155" +
			"5fb8821590a33bacc61e39701cf9b46bd25bf5f0595bbe24655141438e7a100b",
	);
});

test("BLAKE2b gives RFC 7693's digest, and the key derivation the reference's first keyed one", () => {
	expect(hex(sodium.crypto_generichash(64, toUtf8("abc"), null))).toBe(
		"ba80a53f981c4d0d6a2797b69f12f6e94c212f14685ac4b74b12bb6fdbffa2d1" +
			"7d87c5392aab792dc252d5de4533cc9518d38aa8dbf1925ab92386edd4009923",
	);
	expect(hex(...deriveTwo(sodium, counting(0, 64)))).toBe(
		"10ebb67700b1868efb4417987acf4690ae9d972fb7a590c2f02871799aaa4786" +
			"b5e996e8f0f4eb981fc214b005f42d2ff4233499391653df7aefcbc13fc51568",
	);
});

test("XChaCha20-Poly1305 gives the example of draft-irtf-cfrg-xchacha", () => {
	const sealed = sodium.crypto_aead_xchacha20poly1305_ietf_encrypt(
		"Ladies and Gentlemen of the class of '99: If I could offer you only one tip for the future, sunscreen would be it.",
		bytes("50515253c0c1c2c3c4c5c6c7"),
		null,
		counting(0x40, 24),
		counting(0x80, 32),
	);
	expect(hex(sealed)).toMatch(
		/^bd6d179d3e83d43b9576579493c0e939.*c0875924c1c7987947deafd8780acf49$/,
	);
});

// The digest is that of the 100 accumulated FIPS 203 vectors that Go's ML-KEM is tested against.
test("ML-KEM-768 gives the published digest of a hundred keys, secrets and rejections", () => {
	const outputLength = 100 * (64 + 32 + 1088);
	const take = readerOf(new Uint8Array(createHash("shake128", { outputLength }).digest()));
	const results = createHash("shake128", { outputLength: 32 });
	for (let vector = 0; vector < 100; vector++) {
		const { publicKey, secretKey } = ml_kem768.keygen(take(64));
		const { cipherText } = ml_kem768.encapsulate(publicKey, take(32));
		results.update(publicKey).update(cipherText);
		for (const each of [cipherText, take(1088)])
			results.update(ml_kem768.decapsulate(each, secretKey));
	}
	expect(results.digest("hex")).toBe(
		"1114b1b6699ed191734fa339376afa7e285c9e6acf6ff0177d346696ce564415",
	);
});
