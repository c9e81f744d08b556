import { chatMarks } from "@/src/stores/chat-marks";
import { useMuteClock } from "./useMuteClock";
import { useRow } from "./useRow";

/** When a chat's mute ends, or null while it has none. */
export function useMutedUntil(conversationId: string): number | null {
	const until = useRow(chatMarks, conversationId)?.mutedUntil ?? 0;
	const now = useMuteClock([until]);
	return until > now ? until : null;
}
