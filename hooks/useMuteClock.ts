import { useEffect, useState } from "react";
import { useClient } from "@/contexts/client";
import { FOREVER } from "@/src/stores/chat-marks";
import { useAppPhase } from "./useAppPhase";

/** A time to compare the ends of these mutes with. It moves on as each of them passes. */
export function useMuteClock(ends: number[]): number {
	const { clock } = useClient();
	const isActive = useAppPhase() === "active";
	const [now, setNow] = useState(clock.serverNow);
	const next = Math.min(FOREVER, ...ends.filter((end) => end > now));
	useEffect(() => {
		if (!isActive || next === FOREVER) return;
		const timer = setTimeout(() => setNow(next), next - clock.serverNow());
		return () => clearTimeout(timer);
	}, [clock, next, isActive]);
	return now;
}
