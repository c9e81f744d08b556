import { createHash, randomUUID } from "node:crypto";
import type { IncomingMessage } from "@alcove/protocol/messages";
import { keyIdOf, type PrekeyBundle } from "@alcove/protocol/prekeys";
import libsodium from "libsodium-wrappers-sumo";
import { fromUtf8, toUtf8 } from "@/src/crypto/bytes";
import type { FindPrekey } from "@/src/crypto/handshake";
import { deriveIdentityKeys, type Identity } from "@/src/crypto/identity";
import { addressing, openMessage, sealContent } from "@/src/crypto/message";
import { type PrekeyKind, signPrekey } from "@/src/crypto/prekeys";
import { type Session, startSession } from "@/src/crypto/session";
import { withSessionFirst } from "@/src/crypto/session-list";
import type { Sodium } from "@/src/ports/sodium";

export const CONVERSATION_ID = "cccccccc-cccc-4ccc-8ccc-cccccccccccc";

/** Its nth draw of random bytes, counted from 0, is the start of SHAKE256 of `<seed> <n>`. */
export function seededSodium(seed: string): Sodium {
	let draws = 0;
	return {
		...libsodium,
		randombytes_buf: (outputLength) =>
			new Uint8Array(
				createHash("shake256", { outputLength }).update(`${seed} ${draws++}`).digest(),
			),
	};
}

/** One end of a pair's sessions, with no store and no server. */
export class Party {
	readonly identity: Identity;
	sessions: Session[] = [];
	private readonly seeds = new Map<string, Uint8Array>();

	constructor(
		readonly sodium: Sodium,
		id: string = randomUUID(),
	) {
		this.identity = { id, ...deriveIdentityKeys(sodium, sodium.randombytes_buf(32)) };
	}

	readonly findPrekey: FindPrekey = (kind, id) => this.seeds.get(kind + id);

	publish(kind: PrekeyKind) {
		const seed = this.sodium.randombytes_buf(32);
		const prekey = signPrekey(this, kind, seed);
		this.seeds.set(kind + keyIdOf(prekey.publicKey), seed);
		return prekey;
	}

	bundle(hasOneTime = true): PrekeyBundle {
		return {
			userId: this.identity.id,
			identityKey: this.identity.publicKey,
			signed: this.publish("signed"),
			oneTime: hasOneTime ? this.publish("one-time") : null,
		};
	}

	start(other: Party, bundle = other.bundle()): Session {
		const session = startSession(this, other.identity, bundle, 0);
		if (!session) throw new Error("The bundle was refused");
		this.sessions = withSessionFirst(this.sessions, session);
		return session;
	}

	seal(other: Party, text: string, messageId: string = randomUUID()): IncomingMessage {
		const content = sealContent(this.sodium, toUtf8(text));
		const address = addressing(this, { id: messageId, conversationId: CONVERSATION_ID }, content);
		const { envelope, session } = address(other.identity, this.sessions[0]);
		if (session) this.sessions = withSessionFirst(this.sessions, session);
		return {
			type: "message",
			kind: "text",
			stamp: 0,
			conversationId: CONVERSATION_ID,
			messageId,
			senderId: this.identity.id,
			senderKey: this.identity.publicKey,
			nonce: content.nonce,
			ciphertext: content.ciphertext,
			envelope,
		};
	}

	/** The text, or why there is none. */
	open(message: IncomingMessage): string {
		const opened = openMessage(this, message, this);
		if (typeof opened === "string") return opened;
		this.sessions = withSessionFirst(this.sessions, opened.session);
		return fromUtf8(opened.content);
	}
}

/** Ava has started a session with Ben, who doesn't know yet. */
export function startedPair(sodium: Sodium) {
	const [ava, ben] = [new Party(sodium), new Party(sodium)];
	ava.start(ben);
	return { ava, ben };
}

/** Both have written once, Ben last. */
export function settledPair(sodium: Sodium) {
	const { ava, ben } = startedPair(sodium);
	ben.open(ava.seal(ben, "hello"));
	ava.open(ben.seal(ava, "hi"));
	return { ava, ben };
}
