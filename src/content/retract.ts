import { id } from "@alcove/protocol/fields";
import { isWithinAmendWindow } from "@alcove/protocol/messages";
import { z } from "zod";
import { removeMessage, updateMessage } from "../stores/history";
import { findMessage, setPlace } from "../stores/places";
import type { ContentType } from "./content-type";

const schema = z.object({ type: z.literal("retract"), messageId: id });

/** Delete for everyone. */
export const retract: ContentType<z.infer<typeof schema>> = {
	schema,
	label: ({ messageId }) => ({ kind: "system", retracts: messageId }),
	role: "instruction",
	async apply(tx, { conversationId, authorId, time }, { messageId }) {
		const target = await findMessage(tx, { conversationId, id: messageId });
		// A server that is restored from a backup may still bring it.
		if (!target) return setPlace(tx, { conversationId, id: messageId }, null);
		if (target.authorId !== authorId || target.body.type === "notice") return;
		if (target.unsent) return removeMessage(tx, target);
		// The server holds the hour too, but only against a sender who names the target to it.
		if (!isWithinAmendWindow(target.stamp, time)) return;
		await updateMessage(tx, target, {
			body: { type: "retracted", expiresAfter: target.body.expiresAfter },
			reactions: undefined,
			editStamp: undefined,
			ownEditIds: undefined,
		});
	},
	refusalNotice: (reason) => ({ type: "notice", event: "retract_refused", reason }),
};
