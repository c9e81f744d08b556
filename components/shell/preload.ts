import type { Clock } from "@/src/ports/system";
import { splitLinks } from "@/src/text/links";

const STEPS = [
	() => require("@/components/chats/chats"),
	() => require("@/components/conversation/conversation"),
	// The tokenizer builds its tables when it is first used.
	() => splitLinks("example.org"),
];

/** The router loads a screen when it is first opened. This uses the moment before the PIN is typed. */
export async function preloadScreens(clock: Clock): Promise<void> {
	for (const step of STEPS) {
		await clock.giveWay();
		step();
	}
}
