import { id, stampToTime } from "@alcove/protocol/fields";
import { isWithinAmendWindow } from "@alcove/protocol/messages";
import { messageText } from "@alcove/protocol/text";
import { z } from "zod";
import type { ErrorCode } from "../errors";
import { updateMessage } from "../stores/history";
import type { Message, NoticeBody } from "../stores/messages";
import { people } from "../stores/people";
import { findMessage } from "../stores/places";
import type { ContentType } from "./content-type";

const schema = z.object({ type: z.literal("edit"), messageId: id, text: messageText });

function isTooLate({ unsent, stamp }: Message, time: number): boolean {
	return !unsent && !isWithinAmendWindow(stamp, time);
}

function refusalNotice(reason: ErrorCode): NoticeBody {
	return { type: "notice", event: "edit_refused", reason };
}

/** The server can't tell an edit from other instructions, so each device holds the hour itself. */
export const edit: ContentType<z.infer<typeof schema>> = {
	schema,
	label: () => ({ kind: "system" }),
	role: "instruction",
	async apply(tx, origin, { messageId, text }) {
		const { conversationId, authorId, stamp, time, unsent } = origin;
		const target = await findMessage(tx, { conversationId, id: messageId });
		if (target?.authorId !== authorId || target.body.type !== "text") return;
		if (isTooLate(target, time) || stamp <= (target.editStamp ?? 0)) return;
		if (tx.get(people, authorId)?.isBlocked) return;
		await updateMessage(tx, target, {
			body: { ...target.body, text },
			editStamp: stamp,
			ownEditIds: unsent && [...(target.ownEditIds ?? []), origin.id],
		});
	},
	async onSent(tx, { conversationId, stamp }, { messageId }) {
		const target = await findMessage(tx, { conversationId, id: messageId });
		return target && isTooLate(target, stampToTime(stamp)) ? refusalNotice("too_late") : undefined;
	},
	refusalNotice,
};
