import { KEY_ID_BYTES, type PrekeyBundle } from "@alcove/protocol/prekeys";
import { ml_kem768 } from "@noble/post-quantum/ml-kem.js";
import type { Sodium } from "../ports/sodium";
import { KEY_BYTES } from "./aead";
import type { CryptoContext } from "./box";
import { fromBase64, joinBytes, readerOf, toBase64, toUtf8 } from "./bytes";
import { boxKeyOf, type Peer } from "./identity";
import { curveKeysOf, expandPrekey, isSignedBy, type PrekeyKind } from "./prekeys";
import { newKeyPair, sharedSecret } from "./primitives";

// PQXDH: how two people agree on a session key while one of them is away.

const KEM_CIPHERTEXT_BYTES = 1088;
const NONE = new Uint8Array();

/** Gives the seed of one of this device's prekeys, if it still has it. */
export type FindPrekey = (kind: PrekeyKind, id: string) => Uint8Array | undefined;

interface Offer {
	sessionKey: Uint8Array;
	/** What the other side needs to reach the same key. */
	handshake: Uint8Array;
	theirRatchetKey: Uint8Array;
}

interface Acceptance {
	sessionKey: Uint8Array;
	ownRatchetSecret: Uint8Array;
	oneTimeId: string | undefined;
}

/** Covers all that was exchanged as well as the secrets, so no part can be moved to another session. */
function deriveSessionKey(
	sodium: Sodium,
	parties: [initiator: Peer, responder: Peer],
	exchanged: Uint8Array[],
	secrets: Uint8Array[],
): Uint8Array {
	const names = parties.map(({ id, publicKey }) => `${id}\n${publicKey}\n`).join("");
	const input = joinBytes(toUtf8(`alcove/pqxdh/1\n${names}`), ...exchanged, ...secrets);
	return sodium.crypto_generichash(KEY_BYTES, input, null);
}

function agree({ sodium, identity }: CryptoContext, peer: Peer, bundle: PrekeyBundle): Offer {
	const signed = fromBase64(sodium, bundle.signed.publicKey);
	const oneTime = bundle.oneTime && fromBase64(sodium, bundle.oneTime.publicKey);
	const signedCurveKey = signed.subarray(0, KEY_BYTES);
	const ephemeral = newKeyPair(sodium);
	const kem = ml_kem768.encapsulate(
		(oneTime ?? signed).subarray(KEY_BYTES),
		sodium.randombytes_buf(KEY_BYTES),
	);
	const handshake = joinBytes(
		ephemeral.publicKey,
		kem.cipherText,
		signed.subarray(0, KEY_ID_BYTES),
		oneTime?.subarray(0, KEY_ID_BYTES) ?? NONE,
	);
	const secrets = [
		sharedSecret(sodium, identity.box.privateKey, signedCurveKey),
		sharedSecret(sodium, ephemeral.privateKey, boxKeyOf(sodium, peer)),
		sharedSecret(sodium, ephemeral.privateKey, signedCurveKey),
		oneTime ? sharedSecret(sodium, ephemeral.privateKey, oneTime.subarray(0, KEY_BYTES)) : NONE,
		kem.sharedSecret,
	];
	const exchanged = [signedCurveKey, oneTime ?? signed, handshake];
	const sessionKey = deriveSessionKey(sodium, [identity, peer], exchanged, secrets);
	return { sessionKey, handshake, theirRatchetKey: signedCurveKey };
}

/** Null if the bundle isn't signed by `peer`, or holds something that is no valid key. */
export function offerHandshake(
	context: CryptoContext,
	peer: Peer,
	bundle: PrekeyBundle,
): Offer | null {
	const { sodium } = context;
	if (!isSignedBy(sodium, peer, "signed", bundle.signed)) return null;
	if (bundle.oneTime && !isSignedBy(sodium, peer, "one-time", bundle.oneTime)) return null;
	try {
		return agree(context, peer, bundle);
	} catch {
		return null;
	}
}

/** Null if it names a prekey that this device doesn't have. Throws for a key of low order. */
export function acceptHandshake(
	{ sodium, identity }: CryptoContext,
	peer: Peer,
	handshake: Uint8Array,
	findPrekey: FindPrekey,
): Acceptance | null {
	// The ids come last, so a handshake of the wrong length names no prekey.
	const take = readerOf(handshake);
	const ephemeralKey = take(KEY_BYTES);
	const kemCiphertext = take(KEM_CIPHERTEXT_BYTES);
	const signedSeed = findPrekey("signed", toBase64(sodium, take(KEY_ID_BYTES)));
	const oneTimeId = toBase64(sodium, take()) || undefined;
	const kemSeed = oneTimeId ? findPrekey("one-time", oneTimeId) : signedSeed;
	if (!signedSeed || !kemSeed) return null;

	const signed = curveKeysOf(sodium, signedSeed);
	const kemPrekey = expandPrekey(sodium, kemSeed);
	const secrets = [
		sharedSecret(sodium, signed.privateKey, boxKeyOf(sodium, peer)),
		sharedSecret(sodium, identity.box.privateKey, ephemeralKey),
		sharedSecret(sodium, signed.privateKey, ephemeralKey),
		oneTimeId ? sharedSecret(sodium, kemPrekey.curveSecret, ephemeralKey) : NONE,
		ml_kem768.decapsulate(kemCiphertext, kemPrekey.kemSecret),
	];
	const exchanged = [signed.publicKey, kemPrekey.publicKey, handshake];
	const sessionKey = deriveSessionKey(sodium, [peer, identity], exchanged, secrets);
	return { sessionKey, ownRatchetSecret: signed.privateKey, oneTimeId };
}
