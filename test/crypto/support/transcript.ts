import { boxRequest, wrapResend } from "@/src/crypto/resend";
import { computeSafetyNumber } from "@/src/crypto/safety-number";
import { CONVERSATION_ID, Party, seededSodium } from "./party";

const messageId = (n: number) => `00000000-0000-4000-8000-00000000000${n}`;
const text = (words: string) => JSON.stringify({ version: 1, type: "text", text: words });

/** Plays the exchange in vectors.json. Its random bytes are drawn in the order of its fields. */
export function playTranscript() {
	const sodium = seededSodium("vectors");
	const ava = new Party(sodium, "aaaaaaaa-aaaa-4aaa-8aaa-aaaaaaaaaaaa");
	const ben = new Party(sodium, "bbbbbbbb-bbbb-4bbb-8bbb-bbbbbbbbbbbb");
	const shown = ({ identity: { id, publicKey } }: Party, secureId: string) => ({
		id,
		secureId,
		publicKey,
	});
	const people = { ava: shown(ava, "AAAAA22222"), ben: shown(ben, "BBBBB33333") };
	const bundle = ben.bundle();
	let count = 0;

	function start(step: string, { oneTime } = bundle) {
		return { step, sessionKey: ava.start(ben, { ...bundle, oneTime }).ratchet.rootKey };
	}

	function send(step: string, from: Party, content: string) {
		const to = from === ava ? ben : ava;
		const message = from.seal(to, content, messageId(++count));
		const { senderId, nonce, ciphertext, envelope } = message;
		const opens = to.open(message) === content;
		return {
			step,
			senderId,
			messageId: message.messageId,
			content,
			nonce,
			ciphertext,
			envelope,
			opens,
		};
	}

	return {
		conversationId: CONVERSATION_ID,
		...people,
		safetyNumber: computeSafetyNumber(sodium, people.ava, people.ben).join(" "),
		bundle,
		steps: [
			send("Ava writes without a session", ava, text("zero")),
			{
				step: "Ben asks for that again",
				box: boxRequest(ben, ava.identity, CONVERSATION_ID, [messageId(1)]),
			},
			start("Ava starts a session"),
			send("Ava resends, with the handshake", ava, wrapResend(messageId(1), text("zero"))),
			send("Ava writes, with the handshake", ava, text("one")),
			send("Ben answers", ben, text("two")),
			send("Ava answers", ava, text("three")),
			start("Ava starts a session without the one-time prekey", { ...bundle, oneTime: null }),
			send("Ava writes in it", ava, text("four")),
		],
	};
}
