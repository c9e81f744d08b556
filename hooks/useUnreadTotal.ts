import { useClient } from "@/contexts/client";
import { chatMarks, isMuted } from "@/src/stores/chat-marks";
import { chats } from "@/src/stores/chats";
import { useRows } from "./useRows";

/** The unread messages of a profile, but for those in muted chats. */
export function useUnreadTotal(): number {
	const { store, clock } = useClient();
	const muted = useRows(chatMarks).filter(({ id }) => isMuted(store, id, clock.serverNow()));
	const mutedIds = new Set(muted.map(({ id }) => id));
	return useRows(chats).reduce((sum, { id, unread }) => (mutedIds.has(id) ? sum : sum + unread), 0);
}
