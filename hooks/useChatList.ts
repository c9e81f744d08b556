import { type Chat, chats } from "@/src/stores/chats";
import { nameOf, type Person, people } from "@/src/stores/people";
import { fold } from "@/src/text/fold";
import { lookalikesAmong } from "@/src/text/names";
import { useRows } from "./useRows";

export interface ChatListing {
	chat: Chat;
	peer: Person | undefined;
	/** The name alone could mislead: it is a stranger's, or someone else has it too. */
	needsSecureId: boolean;
}

/** The chats whose name holds `search`, the most recently active first. */
export function useChatList(search: string): ChatListing[] {
	const everyChat = useRows(chats);
	const everyone = useRows(people);
	const peopleById = new Map(everyone.map((person) => [person.id, person]));
	const lookalikes = lookalikesAmong(everyone.map(nameOf));
	const listings = everyChat
		.map((chat) => {
			const peer = peopleById.get(chat.peerId ?? "");
			return { chat, peer, needsSecureId: !peer?.isContact || lookalikes.has(nameOf(peer)) };
		})
		.sort((a, b) => b.chat.activeAt - a.chat.activeAt);
	const wanted = fold(search);
	return wanted ? listings.filter(({ peer }) => fold(nameOf(peer)).includes(wanted)) : listings;
}
