import { Platform } from "react-native";
import { unstable_LowPriority, unstable_scheduleCallback } from "scheduler";

const MOST_TIMER_DELAY_MS = 50;

let timersRanAt = 0;

/** Not by a timer, which adds a wait of its own, and which Android stops in the background. */
export async function giveWay(): Promise<void> {
	// But iOS fires no timer for as long as the scheduler has work, and lists need theirs to draw.
	if (Platform.OS === "ios" && performance.now() - timersRanAt > MOST_TIMER_DELAY_MS) {
		await new Promise((resume) => setTimeout(resume, 0));
		timersRanAt = performance.now();
	} else {
		await new Promise((resume) => unstable_scheduleCallback(unstable_LowPriority, resume));
	}
}
