import { AppError } from "../errors";
import type { Reader } from "../stores/engine/definitions";
import type { Message, NoticeBody } from "../stores/messages";
import { distinctNameOf } from "../stores/namesakes";
import { timerName } from "../text/timers";
import { minutesAndSeconds } from "../text/times";
import { groupChangeWording } from "./group-wording";

const UNSHARED = {
	retract_refused: "A message was deleted",
	edit_refused: "A message was edited",
	reaction_refused: "A reaction shows",
};

function noticeWording(notice: NoticeBody, reader: Reader): string {
	switch (notice.event) {
		case "key_changed":
			return "Safety number changed";
		case "bad_prekeys":
			return `Not sent to ${distinctNameOf(reader, notice.userId)}, whose encryption keys couldn’t be verified.`;
		case "group_changed":
			return groupChangeWording(reader, notice.actorId, notice.change);
		case "gap":
			return "Some messages are missing here: this phone was away too long for the server to keep them.";
		case "missed_call":
			return `Missed ${notice.kind} call`;
		case "timer_set":
			return notice.seconds
				? `Disappearing messages set to ${timerName(notice.seconds)}`
				: "Disappearing messages turned off";
		case "retract_refused":
		case "edit_refused":
		case "reaction_refused":
			return `${UNSHARED[notice.event]} only on this phone, because ${
				notice.reason === "too_late" ? "its hour had passed" : "the request couldn’t be delivered"
			}.`;
	}
}

/** A message in words, for its bubble, the chat list and a notification. `reader` supplies names. */
export function wordingOf({ body }: Message, reader: Reader): string {
	switch (body.type) {
		case "text":
			return body.text;
		case "image":
			return body.text || "Photo";
		case "file":
			return body.text || body.name;
		case "voice":
			return `Voice note (${minutesAndSeconds(body.durationMs)})`;
		case "retracted":
			return "This message was deleted";
		case "unreadable":
			return "This message couldn’t be opened";
		case "unsupported":
			return "Update Alcove to see this message";
		case "notice":
			return noticeWording(body, reader);
	}
}

/** What stands under an own message that didn't go out. */
export function failureWordingOf({ unsent }: Message): string | null {
	if (!unsent || unsent.state === "queued") return null;
	return unsent.state === "failed"
		? "Not sent — tap to retry"
		: new AppError(unsent.reason).message;
}
