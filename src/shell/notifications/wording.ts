import { firstCharacters } from "@alcove/protocol/text";
import { wordingOf } from "../../content/wording";
import type { LocalNotification } from "../../ports/notifications";
import type { Reader } from "../../stores/engine/definitions";
import { groups } from "../../stores/groups";
import type { Message } from "../../stores/messages";
import { distinctNameOf } from "../../stores/namesakes";

const PREVIEW_CHARACTERS = 200;

export type Wording = Pick<LocalNotification, "title" | "body">;

export const WITHOUT_PREVIEW: Wording = { title: "New message" };

/** `profileLabel` is given when the phone has several profiles. */
export function previewOf(reader: Reader, message: Message, profileLabel?: string): Wording {
	const author = distinctNameOf(reader, message.authorId);
	const group = reader.get(groups, message.conversationId);
	// A suspended app couldn't take the text out of the tray when its time came.
	const text = message.body.expiresAfter
		? "Disappearing message"
		: firstCharacters(wordingOf(message, reader), PREVIEW_CHARACTERS);
	const source = group?.name ?? author;
	return {
		title: profileLabel ? `${source} · ${profileLabel}` : source,
		body: group ? `${author}: ${text}` : text,
	};
}
