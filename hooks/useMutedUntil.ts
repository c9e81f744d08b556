import { useEffect, useState } from "react";
import { useClient } from "@/contexts/client";
import { chatMarks, FOREVER } from "@/src/stores/chat-marks";
import { useAppPhase } from "./useAppPhase";
import { useRow } from "./useRow";

/** When a chat's mute ends, or null while it has none. */
export function useMutedUntil(conversationId: string): number | null {
	const { clock } = useClient();
	const isActive = useAppPhase() === "active";
	const until = useRow(chatMarks, conversationId)?.mutedUntil ?? 0;
	const [now, setNow] = useState(clock.serverNow);
	useEffect(() => {
		if (!isActive || until <= now || until === FOREVER) return;
		const timer = setTimeout(() => setNow(until), until - clock.serverNow());
		return () => clearTimeout(timer);
	}, [clock, until, now, isActive]);
	return until > now ? until : null;
}
