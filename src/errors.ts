import { REFUSALS, type RefusalCode } from "@alcove/protocol/errors";
import type { z } from "zod";

/** What can go wrong on the device, in the words a person sees. */
const FAILURES = {
	invalid_input: "That can’t be used.",
	group_full: "A group can have up to 50 members.",
	offline: "Can’t reach the server. Check your connection and try again.",
	timeout: "The server is taking too long. Try again.",
	bad_response: "The server’s answer wasn’t understood. Try again.",
	bad_prekeys: "Not sent, because this person’s encryption keys couldn’t be verified.",
	storage_failed: "This phone’s storage didn’t respond. Check its free space and try again.",
	store_damaged: "The chats saved on this phone can’t be read.",
	store_too_new: "These chats were saved by a newer version of Alcove. Update to open them.",
	migration_failed: "Your chats couldn’t be updated for this version. Nothing was changed.",
	call_blocked: "Unblock this person to call them.",
	call_held: "A safety number changed. Accept it in the chat before you talk.",
	no_relay:
		"This server can’t relay calls. To connect directly, turn off Always relay calls in Settings.",
	microphone_unavailable: "The microphone couldn’t be started. Another app may be using it.",
	in_call: "Voice notes have to wait until the call ends.",
	take_too_short: "Hold to record, release to send.",
	take_empty: "Nothing was recorded. Another app may be using the microphone.",
	unplayable: "This voice note can’t be played on this phone.",
	tray_full: "You can send up to 10 files at a time.",
	file_unreadable: "That file couldn’t be read. Pick it again.",
	photo_unreadable: "That isn’t a photo that this phone can read.",
	file_unfetched: "Download this file first.",
	file_damaged: "This file is damaged. Ask for it to be sent again.",
	file_expired: "This file is no longer available.",
	disk_full: "There isn’t enough space on this phone for this file.",
	closed: "This account is no longer open.",
} as const;

export type ErrorCode = RefusalCode | keyof typeof FAILURES;

const RETRYABLE: ReadonlySet<ErrorCode> = new Set([
	"offline",
	"timeout",
	"bad_response",
	"storage_failed",
	"rate_limited",
	"upload_incomplete",
	"unknown_epoch",
	"internal",
	"unavailable",
]);

const isRefusal = (code: ErrorCode): code is RefusalCode => code in REFUSALS;

/** An error whose message is fit to show. */
export class AppError extends Error {
	override readonly name = "AppError";
	readonly code: ErrorCode;
	readonly isRetryable: boolean;
	/** How long the server asked to be left alone, in milliseconds. */
	readonly retryAfterMs: number;
	/** Whom a refusal is about, when the request named several people. */
	readonly userIds: string[];

	constructor(
		code: ErrorCode,
		details: { message?: string; cause?: unknown; retryAfterMs?: number; userIds?: string[] } = {},
	) {
		const usualMessage = isRefusal(code) ? REFUSALS[code].message : FAILURES[code];
		super(details.message ?? usualMessage, { cause: details.cause });
		this.code = code;
		this.isRetryable = RETRYABLE.has(code);
		this.retryAfterMs = details.retryAfterMs ?? 0;
		this.userIds = details.userIds ?? [];
	}
}

export function hasCode(error: unknown, ...codes: ErrorCode[]): boolean {
	return error instanceof AppError && codes.includes(error.code);
}

export function refuseInput(message: string): never {
	throw new AppError("invalid_input", { message });
}

/** What a person typed, cleaned by its schema, or an error that names the first thing wrong. */
export function checkInput<Schema extends z.ZodType>(
	schema: Schema,
	input: unknown,
): z.output<Schema> {
	const result = schema.safeParse(input);
	if (result.success) return result.data;
	throw new AppError("invalid_input", { message: result.error.issues[0]?.message });
}

/** Whether the same request can never succeed. A new session or an update may rescue the others. */
export function isFinal(error: unknown): boolean {
	if (!(error instanceof AppError) || error.isRetryable) return false;
	return !hasCode(error, "unauthorized", "version_mismatch", "closed");
}
