import { z } from "zod";
import { document, photo, voice } from "./attachments";
import type { ContentType } from "./content-type";
import { edit } from "./edit";
import { reaction } from "./reaction";
import { retract } from "./retract";
import { roster } from "./roster";
import { text } from "./text";
import { timer } from "./timer";

/** Every kind of sealed content, under its `type`. A new one is a file beside these and a name here. */
const CONTENT_TYPES = {
	text,
	image: photo,
	file: document,
	voice,
	edit,
	reaction,
	timer,
	roster,
	retract,
};

const CONTENT_VERSION = 1;

type ContentName = keyof typeof CONTENT_TYPES;

export type Content = z.infer<(typeof CONTENT_TYPES)[ContentName]["schema"]>;

const heading = z.object({ version: z.int(), type: z.string() });

const isKnown = (type: string): type is ContentName => Object.hasOwn(CONTENT_TYPES, type);

export function typeOf(content: Content): ContentType<Content> {
	return CONTENT_TYPES[content.type];
}

/** The id of the post that content makes or changes, and means nothing without. */
export function subjectOf(messageId: string, content: Content): string | undefined {
	if (typeOf(content).role === "post") return messageId;
	return "messageId" in content && content.type !== "retract" ? content.messageId : undefined;
}

export function encodeContent(content: { type: string }): string {
	return JSON.stringify({ version: CONTENT_VERSION, ...content });
}

/** "unsupported" is content from a newer Alcove; "unreadable" is content that none would send. */
export function decodeContent(encoded: string): Content | "unsupported" | "unreadable" {
	try {
		const json: unknown = JSON.parse(encoded);
		const { version, type } = heading.parse(json);
		if (version !== CONTENT_VERSION || !isKnown(type)) return "unsupported";
		return CONTENT_TYPES[type].schema.parse(json);
	} catch {
		return "unreadable";
	}
}
