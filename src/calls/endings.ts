import type { CallOutcome } from "@alcove/protocol/calls";
import type { EndedCall } from "../stores/calls";

const CHECK_NETWORK = "Check your connection, or try another network.";

/** What the user is told when a call ends. Null is for an ending that needs no explaining. */
export const ENDINGS = {
	answered: null,
	missed: null,
	cancelled: null,
	declined: { title: "Call declined" },
	unanswered: { title: "No answer" },
	busy: { title: "Busy", advice: "They are in another call, and will see that you rang." },
	failed: { title: "Couldn’t connect", advice: CHECK_NETWORK },
	lost: { title: "Connection lost", advice: CHECK_NETWORK },
	removed: { title: "You are no longer in this call" },
} satisfies Record<CallOutcome | "lost" | "removed", EndedCall["reason"]>;
