import { useClient } from "@/contexts/client";
import { chatMarks, isMuted } from "@/src/stores/chat-marks";
import { useChats } from "./useChats";
import { useMuteClock } from "./useMuteClock";
import { useRows } from "./useRows";

/** The unread messages of a profile, but for those in muted or archived chats. */
export function useUnreadTotal(): number {
	const { store } = useClient();
	const marks = useRows(chatMarks);
	const now = useMuteClock(marks.map(({ mutedUntil }) => mutedUntil ?? 0));
	const quiet = marks.filter(
		({ id, putAway }) => putAway === "archived" || isMuted(store, id, now),
	);
	const quietIds = new Set(quiet.map(({ id }) => id));
	return useChats().reduce((sum, { id, unread }) => (quietIds.has(id) ? sum : sum + unread), 0);
}
