import { formatSecureId } from "@alcove/protocol/secure-id";
import { type ChatMarks, chatMarks } from "@/src/stores/chat-marks";
import type { Chat } from "@/src/stores/chats";
import { type Group, groups } from "@/src/stores/groups";
import { nameOf, type Person, people } from "@/src/stores/people";
import { lookalikesAmong } from "@/src/text/names";
import { useChats } from "./useChats";
import { useRows } from "./useRows";

export interface ChatListing extends Pick<ChatMarks, "pinnedAt" | "putAway"> {
	chat: Chat;
	peer: Person | undefined;
	title: string;
	/** Set where the title alone could mislead: it is a stranger's, or another has it too. */
	distinction: string | null;
}

function byId<Row extends { id: string }>(rows: readonly Row[]): Map<string | null, Row> {
	return new Map(rows.map((row) => [row.id, row]));
}

function distinctionOf(
	peer: Person | undefined,
	group: Group | undefined,
	hasLookalike: boolean,
): string | null {
	if (group) return hasLookalike ? "Group" : null;
	if (!peer?.profile) return null;
	const secureId = formatSecureId(peer.profile.secureId);
	if (peer.isBlocked) return `${secureId} · Blocked`;
	if (!peer.isContact) return `${secureId} · Not a contact`;
	return hasLookalike ? secureId : null;
}

/** All that names and marks a chat. It changes far less often than the chats do. */
interface Directory {
	peopleById: Map<string | null, Person>;
	groupsById: Map<string | null, Group>;
	marksById: Map<string | null, ChatMarks>;
	lookalikes: Set<string>;
}

function useDirectory(): Directory {
	const everyone = useRows(people);
	const everyGroup = useRows(groups);
	const marks = useRows(chatMarks);
	return {
		peopleById: byId(everyone),
		groupsById: byId(everyGroup),
		marksById: byId(marks),
		lookalikes: lookalikesAmong([...everyone.map(nameOf), ...everyGroup.map(({ name }) => name)]),
	};
}

function listingOf(chat: Chat, directory: Directory): ChatListing {
	const peer = directory.peopleById.get(chat.peerId);
	const group = directory.groupsById.get(chat.id);
	const title = group?.name ?? nameOf(peer);
	const { pinnedAt, putAway } = directory.marksById.get(chat.id) ?? {};
	return {
		chat,
		peer,
		title,
		distinction: distinctionOf(peer, group, directory.lookalikes.has(title)),
		pinnedAt,
		// A notice, such as of a missed call, is also a reason to show a deleted chat again.
		putAway: putAway === "deleted" && chat.last ? undefined : putAway,
	};
}

function inListOrder(one: ChatListing, other: ChatListing): number {
	return (other.pinnedAt ?? 0) - (one.pinnedAt ?? 0) || other.chat.activeAt - one.chat.activeAt;
}

/** Every chat: the pinned ones first, and the rest by when they were last active. */
export function useChatList(): ChatListing[] {
	const directory = useDirectory();
	return useChats()
		.map((chat) => listingOf(chat, directory))
		.sort(inListOrder);
}
