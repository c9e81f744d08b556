import { setTimeout as delay } from "node:timers/promises";
import { markRead } from "@/src/actions/chats";
import { sendText } from "@/src/actions/messages";
import type { Client } from "@/src/client";
import { chats } from "@/src/stores/chats";

const READING_MS = 600;
const TYPING_MS = 1200;

const ANSWERS = [
	"Hello! I’m the demo contact. Your message was encrypted on your device, and only mine could open it.",
	"Hold a message to copy it or delete it. Yours can be deleted for everyone for an hour.",
	"Tap my name above to see our safety number. Two people compare theirs to be sure that nobody sits between them.",
	"To be both sides of a chat, open this address in a new window with ?device=second at the end.",
];

/** At a person's pace, with a moment of typing. */
export async function readAndAnswer(client: Client, chatId: string, text: string): Promise<void> {
	await delay(READING_MS);
	await markRead(client, chatId);
	client.typing.report(chatId, true);
	await delay(TYPING_MS);
	await sendText(client, chatId, text);
}

/** Gives each direct chat the next answer in turn. */
export function answerChats(client: Client): void {
	const turns = new Map<string, number>();

	async function answer(chatId: string): Promise<void> {
		const turn = turns.get(chatId) ?? 0;
		turns.set(chatId, (turn + 1) % ANSWERS.length);
		await readAndAnswer(client, chatId, ANSWERS[turn] ?? "");
	}

	const wake = client.tasks.chore("answering", async () => {
		const unanswered = client.store.all(chats).filter(({ peerId, unread }) => peerId && unread > 0);
		await Promise.all(unanswered.map(({ id }) => answer(id)));
	});
	client.store.watch(chats, wake);
	wake();
}
