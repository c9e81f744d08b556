import { z } from "zod";
import { id } from "./fields";

/** Every refusal the server can give, with its HTTP status and the words a person sees. */
export const REFUSALS = {
	invalid_request: { status: 400, message: "That request wasn’t understood." },
	unauthorized: { status: 401, message: "Your session has ended." },
	cannot_deliver: { status: 403, message: "Cannot deliver" },
	not_a_member: { status: 403, message: "You aren’t in this chat." },
	not_an_admin: { status: 403, message: "Only an admin can change this group." },
	wrong_join_code: { status: 403, message: "That join code isn’t right. Ask your team for it." },
	not_found: { status: 404, message: "That no longer exists." },
	unknown_user: { status: 404, message: "No user with this ID" },
	conflict: { status: 409, message: "That ID is already in use." },
	stale_epoch: { status: 409, message: "The group’s members have changed." },
	unknown_epoch: { status: 409, message: "The server hasn’t caught up with this group yet." },
	roster_outdated: { status: 409, message: "Someone else changed the group first. Try again." },
	too_late: { status: 409, message: "A message can be deleted for everyone only within an hour." },
	mailbox_full: {
		status: 409,
		message: "Not sent: too many of your messages are waiting for this person.",
	},
	restored: { status: 409, message: "The server was restored from a backup." },
	call_full: { status: 409, message: "Call is full" },
	cameras_full: { status: 409, message: "No more cameras can be on in this call." },
	already_in_call: { status: 409, message: "You are already in a call." },
	call_over: { status: 410, message: "This call has ended." },
	account_gone: { status: 410, message: "This account no longer exists." },
	too_large: { status: 413, message: "That is too large to send." },
	file_too_large: { status: 413, message: "File too large (max 100 MB)" },
	upload_incomplete: { status: 409, message: "The file didn’t reach the server." },
	bad_range: { status: 416, message: "That part of the file doesn’t exist." },
	version_mismatch: { status: 426, message: "This app and its server are different versions." },
	rate_limited: { status: 429, message: "Too many tries. Wait a moment, then try again." },
	internal: { status: 500, message: "The server had a problem. Try again." },
	unavailable: { status: 503, message: "The server is briefly unavailable. Try again." },
} as const satisfies Record<string, { status: number; message: string }>;

export type RefusalCode = keyof typeof REFUSALS;

export const refusalSchema = z.object({
	error: z.object({
		code: z.enum(Object.keys(REFUSALS) as RefusalCode[]),
		message: z.string(),
		/** With `rate_limited`: how long until the same request can succeed. */
		retryAfterMs: z.int().nonnegative().optional(),
		/** With `cannot_deliver` for a roster: those who can't be added. */
		userIds: z.array(id).optional(),
	}),
});

export type RefusalBody = z.infer<typeof refusalSchema>;
