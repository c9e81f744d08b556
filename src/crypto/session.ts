import { keyIdOf, type PrekeyBundle } from "@alcove/protocol/prekeys";
import type { Sodium } from "../ports/sodium";
import { NONCE_BYTES } from "./aead";
import type { CryptoContext } from "./box";
import { fromBase64, toBase64 } from "./bytes";
import { acceptHandshake, type FindPrekey, offerHandshake } from "./handshake";
import type { Peer } from "./identity";
import type { KeySlip } from "./key-slip";
import { newRatchet, nextSendingKey, type Ratchet, receivingKey } from "./ratchet";

/** One ratchet between two people, shared by all of their conversations. */
export interface Session {
	id: string;
	/** The two identity keys that it was made under, and is good for. */
	identities: string;
	/** In milliseconds on the server's clock. */
	startedAt: number;
	/** Repeated in every message until the peer answers. */
	handshake: string | null;
	/** The peer couldn't open something, so this only receives now. */
	isRetired: boolean;
	ratchet: Ratchet;
}

/** The message that a content key is for. A slip opens for no other. */
export interface Binding {
	conversationId: string;
	messageId: string;
	digest: Uint8Array;
}

export const identitiesOf = ({ identity }: CryptoContext, peer: Peer): string =>
	identity.publicKey + peer.publicKey;

/** Null if the bundle can't be trusted. */
export function startSession(
	context: CryptoContext,
	peer: Peer,
	bundle: PrekeyBundle,
	now: number,
): Session | null {
	const { sodium } = context;
	const offer = offerHandshake(context, peer, bundle);
	if (!offer) return null;
	const handshake = toBase64(sodium, offer.handshake);
	return {
		id: keyIdOf(handshake),
		identities: identitiesOf(context, peer),
		startedAt: now,
		handshake,
		isRetired: false,
		ratchet: newRatchet({
			rootKey: toBase64(sodium, offer.sessionKey),
			ownSecret: null,
			theirKey: toBase64(sodium, offer.theirRatchetKey),
		}),
	};
}

/** The other end of `startSession`. It holds a prekey's secret until `unwrapKey` has turned it. */
export function joinSession(
	context: CryptoContext,
	peer: Peer,
	slip: KeySlip,
	findPrekey: FindPrekey,
	sentAt: number,
): { session: Session; oneTimeId?: string } | null {
	const { sodium } = context;
	if (slip.sessionId !== keyIdOf(toBase64(sodium, slip.handshake))) return null;
	const accepted = acceptHandshake(context, peer, slip.handshake, findPrekey);
	if (!accepted) return null;
	const session = {
		id: slip.sessionId,
		identities: identitiesOf(context, peer),
		startedAt: sentAt,
		handshake: null,
		isRetired: false,
		ratchet: newRatchet({
			rootKey: toBase64(sodium, accepted.sessionKey),
			ownSecret: toBase64(sodium, accepted.ownRatchetSecret),
			theirKey: slip.header.ratchetKey,
		}),
	};
	return { session, oneTimeId: accepted.oneTimeId };
}

function labelOf(
	sodium: Sodium,
	binding: Binding,
	{ sessionId, header, handshake }: Omit<KeySlip, "sealedKey">,
): string {
	return [
		"alcove/key/1",
		binding.conversationId,
		binding.messageId,
		toBase64(sodium, binding.digest),
		sessionId,
		header.ratchetKey,
		header.previousLength,
		header.index,
		toBase64(sodium, handshake),
	].join("\n");
}

// A message key seals once. Should a disk ever be rolled back, the nonce still differs.
const nonceOf = ({ digest }: Binding): Uint8Array => digest.subarray(0, NONCE_BYTES);

export function wrapKey(
	sodium: Sodium,
	session: Session,
	binding: Binding,
	contentKey: Uint8Array,
): { session: Session; slip: KeySlip } {
	const { ratchet, header, messageKey } = nextSendingKey(sodium, session.ratchet);
	const handshake = session.handshake ? fromBase64(sodium, session.handshake) : new Uint8Array();
	const slip = { sessionId: session.id, header, handshake };
	const sealedKey = sodium.crypto_aead_xchacha20poly1305_ietf_encrypt(
		contentKey,
		labelOf(sodium, binding, slip),
		null,
		nonceOf(binding),
		messageKey,
	);
	return {
		session: { ...session, ratchet },
		slip: { ...slip, sealedKey },
	};
}

/** Null if the session has no key for that slip. Throws if its key doesn't fit. */
export function unwrapKey(
	sodium: Sodium,
	session: Session,
	binding: Binding,
	slip: KeySlip,
): { session: Session; contentKey: Uint8Array } | null {
	const step = receivingKey(sodium, session.ratchet, slip.header);
	if (!step) return null;
	const contentKey = sodium.crypto_aead_xchacha20poly1305_ietf_decrypt(
		null,
		slip.sealedKey,
		labelOf(sodium, binding, slip),
		nonceOf(binding),
		step.messageKey,
	);
	return { session: { ...session, handshake: null, ratchet: step.ratchet }, contentKey };
}
