import type { Prekey } from "@alcove/protocol/prekeys";
import { ml_kem768 } from "@noble/post-quantum/ml-kem.js";
import type { KeyPair, Sodium } from "../ports/sodium";
import { KEY_BYTES } from "./aead";
import type { CryptoContext } from "./box";
import { fromBase64, joinBytes, toBase64, toUtf8 } from "./bytes";
import { type Peer, signingKeyOf } from "./identity";

const KEM_SEED_BYTES = 64;

export type PrekeyKind = "signed" | "one-time";

interface PrekeyPair {
	publicKey: Uint8Array;
	curveSecret: Uint8Array;
	kemSecret: Uint8Array;
}

function subkey(sodium: Sodium, seed: Uint8Array, index: number, length: number): Uint8Array {
	return sodium.crypto_kdf_derive_from_key(length, index, "prekeys1", seed);
}

/** The X25519 half alone, which spares the slow ML-KEM one. */
export function curveKeysOf(sodium: Sodium, seed: Uint8Array): KeyPair {
	return sodium.crypto_box_seed_keypair(subkey(sodium, seed, 1, KEY_BYTES));
}

/** A device stores only the seed, which is a hundredth the size of the keys. */
export function expandPrekey(sodium: Sodium, seed: Uint8Array): PrekeyPair {
	const curve = curveKeysOf(sodium, seed);
	const kem = ml_kem768.keygen(subkey(sodium, seed, 2, KEM_SEED_BYTES));
	return {
		publicKey: joinBytes(curve.publicKey, kem.publicKey),
		curveSecret: curve.privateKey,
		kemSecret: kem.secretKey,
	};
}

// Names the kind, so that a server can't pass a long-lived key off as a one-time one.
const statement = (kind: PrekeyKind, ownerId: string, publicKey: Uint8Array): Uint8Array =>
	joinBytes(toUtf8(`alcove/prekey/1\n${kind}\n${ownerId}\n`), publicKey);

export function signPrekey(
	{ sodium, identity }: CryptoContext,
	kind: PrekeyKind,
	seed: Uint8Array,
): Prekey {
	const { publicKey } = expandPrekey(sodium, seed);
	const signature = sodium.crypto_sign_detached(
		statement(kind, identity.id, publicKey),
		identity.signing.privateKey,
	);
	return { publicKey: toBase64(sodium, publicKey), signature: toBase64(sodium, signature) };
}

/** `prekey` must have passed its schema: the phone's sodium doesn't check a signature's length. */
export function isSignedBy(sodium: Sodium, owner: Peer, kind: PrekeyKind, prekey: Prekey): boolean {
	return sodium.crypto_sign_verify_detached(
		fromBase64(sodium, prekey.signature),
		statement(kind, owner.id, fromBase64(sodium, prekey.publicKey)),
		signingKeyOf(sodium, owner),
	);
}
