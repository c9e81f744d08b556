import { bytesUpTo, id } from "@alcove/protocol/fields";
import { messageText } from "@alcove/protocol/text";
import { z } from "zod";
import { fileSecret } from "../crypto/file";
import { type Attachment, type FileDetails, hasFile, type Presence } from "../stores/attachments";
import type { Reader } from "../stores/engine/definitions";
import type { MessageOrigin } from "../stores/messages";
import { people } from "../stores/people";
import { findMessage } from "../stores/places";
import { addTransfer, oweRelease, uploadFirst } from "../stores/transfers";
import { tidyFileName, tidyMime } from "../text/files";
import { type ContentType, post } from "./content-type";
import { postTraits } from "./traits";

export const MAX_VOICE_MS = 5 * 60 * 1000;
export const WAVEFORM_BARS = 36;
/** A photo is shown from memory, whole. */
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

const MAX_THUMBNAIL_BYTES = 4096;

const file = fileSecret.extend({ id });
const caption = z.union([z.literal(""), messageText]);

/** A stranger's file waits until it is asked for. */
function firstPresence(reader: Reader, { authorId, unsent }: MessageOrigin): Presence {
	if (unsent) return "here";
	return reader.get(people, authorId)?.isContact ? "fetching" : "unfetched";
}

function withFile<Content extends FileDetails & { file: Attachment }>(
	schema: z.ZodType<Content>,
): ContentType<Content> {
	return {
		schema,
		label: (content) => ({ kind: content.type, attachmentId: content.file.id }),
		role: "post",
		async apply(tx, origin, content) {
			await post(tx, origin, { ...content, presence: firstPresence(tx, origin) });
			const message = await findMessage(tx, origin);
			if (!hasFile(message)) oweRelease(tx, content.file);
			else if (message.unsent) await uploadFirst(tx, message);
			else if (message.body.presence === "fetching") addTransfer(tx, "down", message);
		},
	};
}

export const photo = withFile(
	postTraits.extend({
		type: z.literal("image"),
		file: file.refine(({ size }) => size <= MAX_PHOTO_BYTES),
		mime: z.enum(["image/jpeg", "image/webp", "image/gif"]),
		width: z.int().positive(),
		height: z.int().positive(),
		thumbnail: bytesUpTo(MAX_THUMBNAIL_BYTES),
		text: caption,
	}),
);

export const document = withFile(
	postTraits.extend({
		type: z.literal("file"),
		file,
		mime: z.string().overwrite(tidyMime),
		name: z.string().overwrite(tidyFileName),
		text: caption,
	}),
);

export const voice = withFile(
	postTraits.extend({
		type: z.literal("voice"),
		file,
		mime: z.enum(["audio/mp4", "audio/webm"]),
		durationMs: z.int().positive().max(MAX_VOICE_MS),
		waveform: z.array(z.int().min(0).max(100)).length(WAVEFORM_BARS),
	}),
);
