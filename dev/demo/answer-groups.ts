import { seatOf } from "@alcove/protocol/roster";
import { markRead } from "@/src/actions/chats";
import type { Client } from "@/src/client";
import { type Chat, chats } from "@/src/stores/chats";
import { groups } from "@/src/stores/groups";
import { readAndAnswer } from "./answer-chats";

const ANSWERS = [
	"Hello, everyone! The server can read neither this message nor the group’s name.",
	"Hold a message of yours and open Message info to see which of us has read it.",
	"Tap the group’s name to rename it, give it a photo, or make one of us an admin.",
	"Remove one of us, write something, then add them again. They won’t see what they missed.",
];

/** In a group, all the demo contacts read, and they take turns to answer anyone but each other. */
export function answerGroups(team: Client[]): void {
	const teamIds = team.map(({ identity }) => identity.id);
	const answered = new Map<string, { turn: number; upTo: number }>();

	function attend(client: Client, { id, unreadAuthorIds, receivedUpTo }: Chat): Promise<void> {
		const { turn, upTo } = answered.get(id) ?? { turn: 0, upTo: 0 };
		const members = client.store.get(groups, id)?.members ?? [];
		const present = teamIds.filter((teamId) => seatOf(members, teamId));
		const isOwnTurn = present[turn % present.length] === client.identity.id && receivedUpTo > upTo;
		if (!isOwnTurn || unreadAuthorIds.every((authorId) => teamIds.includes(authorId))) {
			return markRead(client, id);
		}
		answered.set(id, { turn: turn + 1, upTo: receivedUpTo });
		return readAndAnswer(client, id, ANSWERS[turn % ANSWERS.length] ?? "");
	}

	for (const client of team) {
		const wake = client.tasks.chore("answering in groups", async () => {
			const unread = client.store.all(chats).filter((chat) => !chat.peerId && chat.unread > 0);
			await Promise.all(unread.map((chat) => attend(client, chat)));
		});
		client.store.watch(chats, wake);
		wake();
	}
}
