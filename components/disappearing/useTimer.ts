import { useDerived } from "@/hooks/useDerived";
import { queue } from "@/src/stores/outbox";
import { agreedTimers, proposedTimers, type Timer, timerOf } from "@/src/stores/timers";

const TABLES = [agreedTimers, proposedTimers, queue];

export function useTimer(conversationId: string): Timer {
	return useDerived(TABLES, (reader) => timerOf(reader, conversationId));
}
