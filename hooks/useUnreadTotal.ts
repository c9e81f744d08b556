import { useClient } from "@/contexts/client";
import { chatMarks, isMuted } from "@/src/stores/chat-marks";
import { useChats } from "./useChats";
import { useRows } from "./useRows";

/** The unread messages of a profile, but for those in muted or archived chats. */
export function useUnreadTotal(): number {
	const { store, clock } = useClient();
	const quiet = useRows(chatMarks).filter(
		({ id, putAway }) => putAway === "archived" || isMuted(store, id, clock.serverNow()),
	);
	const quietIds = new Set(quiet.map(({ id }) => id));
	return useChats().reduce((sum, { id, unread }) => (quietIds.has(id) ? sum : sum + unread), 0);
}
