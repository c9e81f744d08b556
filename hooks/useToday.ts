import { addDays } from "date-fns/addDays";
import { startOfDay } from "date-fns/startOfDay";
import { useEffect, useState } from "react";
import { useClient } from "@/contexts/client";
import { useAppPhase } from "./useAppPhase";

/** A moment in the present day, renewed at midnight so that "Today" stays true. */
export function useToday(): number {
	const { clock } = useClient();
	const isActive = useAppPhase() === "active";
	const [today, setToday] = useState(clock.serverNow);
	useEffect(() => {
		if (!isActive) return;
		const untilMidnight = startOfDay(addDays(today, 1)).getTime() - clock.serverNow();
		const timer = setTimeout(() => setToday(clock.serverNow()), untilMidnight);
		return () => clearTimeout(timer);
	}, [clock, today, isActive]);
	return today;
}
