import { generateKeyPairSync, randomBytes, randomUUID } from "node:crypto";
import { registerAccount } from "@alcove/protocol/accounts";
import type { ClientEvent, Endpoint, EndpointInput } from "@alcove/protocol/contract";
import { directConversationId, openDirectConversation } from "@alcove/protocol/conversations";
import {
	formatCursor,
	heartbeat,
	MAILBOX_START,
	type MailboxEntry,
	mailSince,
	news,
	receiptDelivered,
} from "@alcove/protocol/mailbox";
import { messageSend, type SealedMessage } from "@alcove/protocol/messages";
import { patchProfile } from "@alcove/protocol/profiles";
import type { z } from "zod";
import { startTestServer, type TestServer } from "@/test/harness/server";
import { call, emit, openSocket } from "./wire";

export const noise = (bytes: number): string => randomBytes(bytes).toString("base64");

export type Person = Awaited<ReturnType<typeof signUp>>;

/** Someone who speaks the wire protocol directly, with noise in place of ciphertext. */
export async function signUp(url: string, displayName: string) {
	const keys = generateKeyPairSync("ed25519");
	const signingKey = keys.publicKey.export({ type: "spki", format: "der" }).subarray(-32);
	const publicKey = Buffer.concat([randomBytes(32), signingKey]).toString("base64");
	const { userId, secureId, token } = await call(url, undefined, registerAccount, {
		body: { publicKey },
	});
	await call(url, token, patchProfile, { body: { displayName } });
	const socket = await openSocket(url, { token });
	const events: [name: string, payload: unknown][] = [];
	socket.onAny((name, payload) => events.push([name, payload]));

	return {
		id: userId,
		secureId,
		token,
		displayName,
		publicKey,
		privateKey: keys.privateKey,
		socket,
		call: <E extends Endpoint>(endpoint: E, input: EndpointInput<E>) =>
			call(url, token, endpoint, input),
		emit: <E extends ClientEvent>(event: E, payload: z.input<E["payload"]>) =>
			emit(socket, event, payload),
		send: (message: SealedMessage) => emit(socket, messageSend, message),

		/** The payloads of all such events so far. A socket keeps order, so a round trip flushes it. */
		async heard(name: string) {
			await emit(socket, heartbeat, {});
			return events.filter(([heardName]) => heardName === name).map(([, payload]) => payload);
		},

		async mailbox() {
			const entries: MailboxEntry[] = [];
			for (let hasMore = true; hasMore;) {
				const since = formatCursor(entries.at(-1) ?? MAILBOX_START);
				const page = await call(url, token, mailSince, { query: { since } });
				for (const { position, tag, ...rest } of page.entries)
					entries.push({ position, tag, ...news.parse(rest) });
				hasMore = page.hasMore;
			}
			return entries;
		},

		async confirmAll() {
			const { position, tag } = (await this.mailbox()).at(-1) ?? MAILBOX_START;
			await emit(socket, receiptDelivered, { position, tag });
			return { position, tag };
		},
	};
}

export function sealed(
	from: Person,
	to: Person,
	changes: Partial<SealedMessage> = {},
): SealedMessage {
	return {
		id: randomUUID(),
		conversationId: directConversationId(from.id, to.id),
		kind: "text",
		ciphertext: noise(96),
		nonce: noise(24),
		envelopes: [{ recipientId: to.id, envelope: noise(120) }],
		...changes,
	};
}

export async function openChat(from: Person, to: Person): Promise<string> {
	return (await from.call(openDirectConversation, { body: { userId: to.id } })).id;
}

/** One server for a test file. Each test signs up people of its own. */
export function serverForThisFile(...options: Parameters<typeof startTestServer>) {
	let server: TestServer;
	beforeAll(async () => {
		server = await startTestServer(...options);
	});
	afterAll(() => server?.stop());

	const person = (name = "Cy Marsh") => signUp(server.url, name);
	return {
		get server() {
			return server;
		},
		person,
		async chat() {
			const [ava, ben] = await Promise.all([person("Ava Stone"), person("Ben Okri")]);
			return { ava, ben, conversationId: await openChat(ava, ben) };
		},
	};
}
