import type { IncomingMessage } from "@alcove/protocol/messages";
import { unseal } from "@/src/crypto/aead";
import { openBoxFrom } from "@/src/crypto/box";
import { fromBase64 } from "@/src/crypto/bytes";
import type { FindPrekey } from "@/src/crypto/handshake";
import { decodeSlip, type KeySlip } from "@/src/crypto/key-slip";
import { openMessage } from "@/src/crypto/message";
import { newRatchet, type Ratchet } from "@/src/crypto/ratchet";
import { type Session, unwrapKey } from "@/src/crypto/session";
import { withSessionFirst } from "@/src/crypto/session-list";
import { prekeyFinder } from "@/src/stores/prekeys";
import { distinct } from "@/src/support/lists";
import type { Member } from "@/test/harness/member";
import { keyringOf, sessionsOf } from "./keys";

const keysIn = (text: string) => distinct(text.match(/(?<=")[\w+/]{43}=(?=")/g) ?? []);

/** Every role that a key could play for a slip: its message key, a chain key, or a root key. */
function guessesAt({ header: { ratchetKey, index } }: KeySlip, keys: string[]): Ratchet[] {
	const from = (rootKey = "", ownSecret: string | null = null) =>
		newRatchet({ rootKey, ownSecret, theirKey: ratchetKey });
	return keys.flatMap((key) => [
		{ ...from(), skipped: [{ ratchetKey, index, key }] },
		...Array.from({ length: index + 1 }, (_, length) => ({
			...from(),
			receiving: { ratchetKey, key, length },
		})),
		...keys.map((secret) => from(key, secret)),
	]);
}

/** Someone who has copied a device, and only listens. */
export class Thief {
	private constructor(
		private readonly victim: Member,
		private sessions: Session[],
		private readonly findPrekey: FindPrekey,
		private keys: string[],
	) {}

	/** Takes what `victim` has for `peer`, and every other key on the disks of the `robbed`. */
	static async rob(victim: Member, peer: Member, robbed = [victim]) {
		const { client } = victim;
		const seeds = (await Promise.all(robbed.map(keyringOf))).flat().map(({ seed }) => seed);
		const keys = keysIn(robbed.map(({ phone }) => phone.disk.unsealedText()).join());
		return new Thief(
			victim,
			await sessionsOf(victim, peer),
			await client.store.transact((tx) => prekeyFinder(client, tx)),
			keys.filter((key) => !seeds.includes(key)),
		);
	}

	/** Tries as the victim's device would, and then with every key in every role. */
	opens(message: IncomingMessage, recipient = this.victim): boolean {
		const { sessions, findPrekey } = this;
		for (const known of recipient === this.victim ? [sessions, []] : []) {
			const opened = openMessage(recipient.client, message, { sessions: known, findPrekey });
			if (typeof opened === "string") continue;
			this.sessions = withSessionFirst(sessions, opened.session);
			this.keys = distinct([...this.keys, ...keysIn(JSON.stringify(opened.session))]);
			return true;
		}
		return this.guesses(message, recipient);
	}

	// Either person's identity key opens their boxes in both directions, so the box is no obstacle.
	private guesses(message: IncomingMessage, { client }: Member): boolean {
		const { sodium } = client;
		const { conversationId, messageId, senderId: id, senderKey: publicKey } = message;
		const content = fromBase64(sodium, message.nonce + message.ciphertext);
		if (
			this.keys.some((key) => unseal(sodium, fromBase64(sodium, key), "alcove/content/1", content))
		)
			return true;

		const label = { purpose: "message", conversationId, subjectId: messageId } as const;
		const payload = openBoxFrom(
			client,
			{ id, publicKey },
			label,
			fromBase64(sodium, message.envelope),
		);
		const slip = payload && decodeSlip(sodium, payload.subarray(32));
		if (!slip) throw new Error("The envelope holds no key");
		const binding = { conversationId, messageId, digest: payload.subarray(0, 32) };
		const blank = { id: "", identities: "", startedAt: 0, handshake: null, isRetired: false };
		return guessesAt(slip, this.keys).some((ratchet) => {
			try {
				return unwrapKey(sodium, { ...blank, ratchet }, binding, slip) !== null;
			} catch {
				return false;
			}
		});
	}
}
