import { showOlderCalls } from "@/src/actions/calls";
import type { Client } from "@/src/client";
import { wordingOf } from "@/src/content/wording";
import { account } from "@/src/stores/account";
import { hasFile } from "@/src/stores/attachments";
import { shownCalls } from "@/src/stores/call-log";
import { chatMarks } from "@/src/stores/chat-marks";
import { type Chat, chats, deliveryStatus } from "@/src/stores/chats";
import { drafts } from "@/src/stores/drafts";
import { groups } from "@/src/stores/groups";
import type { Message } from "@/src/stores/messages";
import { walkBack } from "@/src/stores/pages";
import { titleOf } from "@/src/stores/participants";
import { nameOf, people } from "@/src/stores/people";
import { privacy } from "@/src/stores/privacy";

async function messageContents({ store, files, identity }: Client, chat: Chat, message: Message) {
	const { body, authorId } = message;
	const file = hasFile(message) && (await files.open(message, message.body.file).chunk(0));
	return {
		authorId,
		time: message.time,
		says: body.type === "notice" ? body.event : wordingOf(message, store),
		tick: authorId === identity.id ? deliveryStatus(message, chat.ticks) : undefined,
		quotes: body.replyTo,
		reactions: message.reactions && Object.values(message.reactions).map(({ emoji }) => emoji),
		file: file ? Buffer.from(file).toString() : undefined,
	};
}

async function chatContents(client: Client, chat: Chat) {
	const { store } = client;
	const messages: Message[] = [];
	await store.transact((tx) => walkBack(tx, chat.id, (message) => messages.unshift(message) > 0));
	return {
		title: titleOf(store, chat.id),
		unread: chat.unread,
		draft: store.get(drafts, chat.id),
		pinnedAt: store.get(chatMarks, chat.id)?.pinnedAt,
		members: store.get(groups, chat.id)?.members.map(({ id, role }) => `${role} ${id}`),
		messages: await Promise.all(messages.map((each) => messageContents(client, chat, each))),
	};
}

/** What a person has in a profile, in terms that outlast any change of format. */
export async function contentsOf(client: Client) {
	const { store } = client;
	const { secureId, displayName } = store.value(account);
	const inOrder = store.all(chats).sort((a, b) => a.id.localeCompare(b.id));
	await showOlderCalls(client);
	return {
		secureId,
		displayName,
		privacy: store.value(privacy),
		contacts: store.all(people).flatMap((person) => (person.isContact ? nameOf(person) : [])),
		chats: await Promise.all(inOrder.map((chat) => chatContents(client, chat))),
		calls: store.value(shownCalls)?.map(({ kind, outcome }) => `${kind} ${outcome}`),
	};
}
