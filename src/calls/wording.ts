import type { CallKind, CallOutcome } from "@alcove/protocol/calls";
import { minutesAndSeconds } from "../text/times";

const HOUR_MS = 3_600_000;

export const CALL_NAMES: Record<CallKind, string> = { voice: "Voice call", video: "Video call" };

const OUTCOMES: Record<Exclude<CallOutcome, "answered" | "missed">, string> = {
	declined: "Declined",
	unanswered: "No answer",
	cancelled: "Cancelled",
	busy: "Busy",
	failed: "Couldn’t connect",
};

/** As 0:07, 12:34 or 1:02:03. */
export function callLength(milliseconds: number): string {
	const hours = Math.floor(milliseconds / HOUR_MS);
	const rest = minutesAndSeconds((milliseconds % HOUR_MS) - (milliseconds % 1000));
	return hours > 0 ? `${hours}:${rest.padStart(5, "0")}` : rest;
}

/** A call's direction and how it went, for its line in the history. */
export function outcomeWording(
	{ outcome, durationMs }: { outcome: CallOutcome; durationMs: number },
	isOutgoing: boolean,
): string {
	if (outcome === "missed") return "Missed call";
	const result = outcome === "answered" ? callLength(durationMs) : OUTCOMES[outcome];
	return `${isOutgoing ? "Outgoing" : "Incoming"} · ${result}`;
}
