import type { KeyPair, Sodium } from "../ports/sodium";
import { KEY_BYTES } from "./aead";
import { fromBase64, joinBytes, toBase64 } from "./bytes";

export interface IdentityKeys {
	box: KeyPair;
	signing: KeyPair;
	/** Both public keys, as the server and other people hold them. */
	publicKey: string;
}

/** This device's owner. */
export interface Identity extends IdentityKeys {
	id: string;
}

/** Someone else, under one of their keys. */
export interface Peer {
	id: string;
	publicKey: string;
}

export const isSamePeer = (one: Peer, other: Peer): boolean =>
	one.id === other.id && one.publicKey === other.publicKey;

export function deriveIdentityKeys(sodium: Sodium, seed: Uint8Array): IdentityKeys {
	const subkey = (index: number): Uint8Array =>
		sodium.crypto_kdf_derive_from_key(KEY_BYTES, index, "identity", seed);
	const box = sodium.crypto_box_seed_keypair(subkey(1));
	const signing = sodium.crypto_sign_seed_keypair(subkey(2));
	return { box, signing, publicKey: toBase64(sodium, joinBytes(box.publicKey, signing.publicKey)) };
}

export function boxKeyOf(sodium: Sodium, peer: Peer): Uint8Array {
	return fromBase64(sodium, peer.publicKey).subarray(0, KEY_BYTES);
}

export function signingKeyOf(sodium: Sodium, peer: Peer): Uint8Array {
	return fromBase64(sodium, peer.publicKey).subarray(KEY_BYTES);
}
