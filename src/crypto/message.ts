import { stampToTime } from "@alcove/protocol/fields";
import type { IncomingMessage, SealedMessage } from "@alcove/protocol/messages";
import type { Sodium } from "../ports/sodium";
import { KEY_BYTES, NONCE_BYTES, seal, unseal } from "./aead";
import { type BoxLabel, boxFor, type CryptoContext, openBoxFrom } from "./box";
import { equalBytes, fromBase64, joinBytes, toBase64 } from "./bytes";
import type { FindPrekey } from "./handshake";
import type { Peer } from "./identity";
import { decodeSlip, encodeSlip, type KeySlip } from "./key-slip";
import { pad, unpad } from "./padding";
import {
	type Binding,
	identitiesOf,
	joinSession,
	type Session,
	unwrapKey,
	wrapKey,
} from "./session";

const CONTENT_LABEL = "alcove/content/1";
const DIGEST_BYTES = 32;

/** Content sealed once for all recipients, with the key that their envelopes carry. In base64. */
export interface SealedContent extends Pick<SealedMessage, "nonce" | "ciphertext"> {
	key: string;
}

/** Without a session the envelope carries no key, and its recipient will ask for a resend. */
type Address = (
	recipient: Peer,
	session: Session | undefined,
) => { envelope: string; session: Session | undefined };

/** What this device holds that could open a message from one person. */
interface OpeningKeys {
	sessions: Session[];
	findPrekey: FindPrekey;
}

interface Unlocked {
	/** The session as the message leaves it. */
	session: Session;
	/** The one-time prekey that it used up. */
	oneTimeId?: string;
}

/** "invalid" isn't what its sender sealed, or is nonsense. "no_key" is genuine, and worth a resend. */
export type Unopened = "invalid" | "no_key";

const labelOf = ({ conversationId, messageId }: Binding): BoxLabel => ({
	purpose: "message",
	conversationId,
	subjectId: messageId,
});

function bytesOf(sodium: Sodium, { nonce, ciphertext }: Omit<SealedContent, "key">): Uint8Array {
	return joinBytes(fromBase64(sodium, nonce), fromBase64(sodium, ciphertext));
}

// Every recipient learns the content key. The digest stops one from sealing other words with it.
const digestOf = (sodium: Sodium, sealed: Uint8Array): Uint8Array =>
	sodium.crypto_generichash(DIGEST_BYTES, sealed, null);

export function sealContent(sodium: Sodium, content: Uint8Array): SealedContent {
	const key = sodium.randombytes_buf(KEY_BYTES);
	const sealed = seal(sodium, key, CONTENT_LABEL, pad(content));
	return {
		key: toBase64(sodium, key),
		nonce: toBase64(sodium, sealed.subarray(0, NONCE_BYTES)),
		ciphertext: toBase64(sodium, sealed.subarray(NONCE_BYTES)),
	};
}

/** Returns a function that makes one recipient's envelope and advances their session. */
export function addressing(
	context: CryptoContext,
	{ id, conversationId }: Pick<SealedMessage, "id" | "conversationId">,
	content: SealedContent,
): Address {
	const { sodium } = context;
	const contentKey = fromBase64(sodium, content.key);
	const digest = digestOf(sodium, bytesOf(sodium, content));
	const binding = { conversationId, messageId: id, digest };
	return (recipient, session) => {
		const wrapped = session && wrapKey(sodium, session, binding, contentKey);
		const payload = wrapped ? joinBytes(digest, encodeSlip(sodium, wrapped.slip)) : digest;
		const envelope = toBase64(sodium, boxFor(context, recipient, labelOf(binding), payload));
		return { envelope, session: wrapped?.session };
	};
}

function unlock(
	context: CryptoContext,
	{
		sender,
		sentAt,
		binding,
		slip,
	}: { sender: Peer; sentAt: number; binding: Binding; slip: KeySlip },
	{ sessions, findPrekey }: OpeningKeys,
): (Unlocked & { contentKey: Uint8Array }) | null {
	const session = sessions.find(
		({ id, identities }) => id === slip.sessionId && identities === identitiesOf(context, sender),
	);
	try {
		const start = session ? { session } : joinSession(context, sender, slip, findPrekey, sentAt);
		const unwrapped = start && unwrapKey(context.sodium, start.session, binding, slip);
		return unwrapped && { ...start, ...unwrapped };
	} catch {
		return null;
	}
}

/** Changes nothing: the caller stores the session that comes back. */
export function openMessage(
	context: CryptoContext,
	message: IncomingMessage,
	keys: OpeningKeys,
): (Unlocked & { content: Uint8Array }) | Unopened {
	const { sodium } = context;
	const { conversationId, messageId } = message;
	const sender = { id: message.senderId, publicKey: message.senderKey };
	const sealed = bytesOf(sodium, message);
	const binding = { conversationId, messageId, digest: digestOf(sodium, sealed) };
	const box = fromBase64(sodium, message.envelope);
	const payload = openBoxFrom(context, sender, labelOf(binding), box);
	if (!payload || !equalBytes(payload.subarray(0, DIGEST_BYTES), binding.digest)) return "invalid";

	const slip = decodeSlip(sodium, payload.subarray(DIGEST_BYTES));
	const sentAt = stampToTime(message.stamp);
	const unlocked = slip && unlock(context, { sender, sentAt, binding, slip }, keys);
	if (!unlocked) return "no_key";
	const { contentKey, ...changes } = unlocked;
	const padded = unseal(sodium, contentKey, CONTENT_LABEL, sealed);
	const content = padded && unpad(padded);
	return content ? { ...changes, content } : "invalid";
}
