import { setImmediate } from "node:timers/promises";
import type { Clock } from "@/src/ports/system";

export const clock: Clock = {
	now: () => Date.now(),
	monotonic: () => performance.now(),
	giveWay: () => setImmediate(),
};
