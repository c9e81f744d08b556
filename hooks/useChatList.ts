import { formatSecureId } from "@alcove/protocol/secure-id";
import { type ChatMarks, chatMarks } from "@/src/stores/chat-marks";
import { type Chat, chats } from "@/src/stores/chats";
import { type Group, groups } from "@/src/stores/groups";
import { nameOf, type Person, people } from "@/src/stores/people";
import { lookalikesAmong } from "@/src/text/names";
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

/** Every chat: the pinned ones first, and the rest by when they were last active. */
export function useChatList(): ChatListing[] {
	const everyone = useRows(people);
	const everyGroup = useRows(groups);
	const peopleById = byId(everyone);
	const groupsById = byId(everyGroup);
	const marksById = byId(useRows(chatMarks));
	const lookalikes = lookalikesAmong([
		...everyone.map(nameOf),
		...everyGroup.map(({ name }) => name),
	]);

	return useRows(chats)
		.map((chat): ChatListing => {
			const peer = peopleById.get(chat.peerId);
			const group = groupsById.get(chat.id);
			const title = group?.name ?? nameOf(peer);
			const { pinnedAt, putAway } = marksById.get(chat.id) ?? {};
			return {
				chat,
				peer,
				title,
				distinction: distinctionOf(peer, group, lookalikes.has(title)),
				pinnedAt,
				// A notice, such as of a missed call, is also a reason to show a deleted chat again.
				putAway: putAway === "deleted" && chat.last ? undefined : putAway,
			};
		})
		.sort((a, b) => (b.pinnedAt ?? 0) - (a.pinnedAt ?? 0) || b.chat.activeAt - a.chat.activeAt);
}
