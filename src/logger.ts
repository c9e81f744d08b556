import { AppError } from "./errors";
import type { LogSink } from "./ports/system";

/** `event` is a fixed phrase. Text, names, ids and keys never go into a log. */
export interface Logger {
	warn(event: string, error?: unknown): void;
	error(event: string, error?: unknown): void;
}

const STACK_FRAME = /^\s+at .*:\d+:\d+\)?$/gm;

// An error's own message can quote the data that caused it, so only its kind and frames are kept.
function describe(error: unknown): string {
	if (error instanceof AppError) return `: ${error.code}${describe(error.cause)}`;
	if (!(error instanceof Error)) return "";
	const frames = error.stack?.replace(error.message, "").match(STACK_FRAME) ?? [];
	return `: ${[error.name, ...frames].join("\n")}`;
}

export function scopedLogger(sink: LogSink, scope: string): Logger {
	return {
		warn: (event, error) => sink("warn", `[${scope}] ${event}${describe(error)}`),
		error: (event, error) => sink("error", `[${scope}] ${event}${describe(error)}`),
	};
}
