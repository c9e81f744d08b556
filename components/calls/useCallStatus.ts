import { useEffect, useState } from "react";
import { useClient } from "@/contexts/client";
import { callLength } from "@/src/calls/wording";
import type { CurrentCall } from "@/src/stores/calls";

const PHASES = { calling: "Calling…", connecting: "Connecting…", reconnecting: "Reconnecting…" };

/** What the call is doing, or how long it has lasted. */
export function useCallStatus({ phase, connectedAt }: CurrentCall): string {
	const { clock } = useClient();
	const [now, setNow] = useState(clock.monotonic);
	const elapsed = connectedAt === null ? 0 : Math.max(now - connectedAt, 0);

	useEffect(() => {
		if (connectedAt === null) return;
		const untilNextSecond = 1000 - (Math.max(now - connectedAt, 0) % 1000);
		const timer = setTimeout(() => setNow(clock.monotonic()), Math.ceil(untilNextSecond));
		return () => clearTimeout(timer);
	}, [clock, connectedAt, now]);

	return phase === "connected" ? callLength(elapsed) : PHASES[phase];
}
