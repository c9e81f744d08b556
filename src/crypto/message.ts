import type { IncomingMessage, SealedMessage } from "@alcove/protocol/messages";
import type { Sodium } from "../ports/sodium";
import { KEY_BYTES, NONCE_BYTES, seal, unseal } from "./aead";
import { type BoxLabel, boxFor, type CryptoContext, openBoxFrom } from "./box";
import { equalBytes, fromBase64, joinBytes, toBase64 } from "./bytes";
import type { Peer } from "./identity";
import { pad, unpad } from "./padding";

const CONTENT_LABEL = "alcove/content/1";

const digest = (sodium: Sodium, bytes: Uint8Array): Uint8Array =>
	sodium.crypto_generichash(32, bytes, null);

const labelOf = (conversationId: string, messageId: string): BoxLabel => ({
	purpose: "message",
	conversationId,
	subjectId: messageId,
});

/** Seals the content once, and boxes its key for each recipient. */
export function encryptMessage(
	context: CryptoContext,
	{ id, conversationId }: Pick<SealedMessage, "id" | "conversationId">,
	content: Uint8Array,
	recipients: Peer[],
): Pick<SealedMessage, "nonce" | "ciphertext" | "envelopes"> {
	const { sodium } = context;
	const contentKey = sodium.randombytes_buf(KEY_BYTES);
	const sealed = seal(sodium, contentKey, CONTENT_LABEL, pad(content));
	// Every recipient learns the key. The hash stops one from sealing other words with it.
	const payload = joinBytes(contentKey, digest(sodium, sealed));
	return {
		nonce: toBase64(sodium, sealed.subarray(0, NONCE_BYTES)),
		ciphertext: toBase64(sodium, sealed.subarray(NONCE_BYTES)),
		envelopes: recipients.map((recipient) => ({
			recipientId: recipient.id,
			envelope: toBase64(sodium, boxFor(context, recipient, labelOf(conversationId, id), payload)),
		})),
	};
}

export function decryptMessage(
	context: CryptoContext,
	message: IncomingMessage,
): Uint8Array | null {
	const { sodium } = context;
	const sender = { id: message.senderId, publicKey: message.senderKey };
	const label = labelOf(message.conversationId, message.messageId);
	const payload = openBoxFrom(context, sender, label, fromBase64(sodium, message.envelope));
	const sealed = joinBytes(
		fromBase64(sodium, message.nonce),
		fromBase64(sodium, message.ciphertext),
	);
	if (!payload || !equalBytes(payload.subarray(KEY_BYTES), digest(sodium, sealed))) return null;
	const padded = unseal(sodium, payload.subarray(0, KEY_BYTES), CONTENT_LABEL, sealed);
	return padded && unpad(padded);
}
