import { id } from "@alcove/protocol/fields";
import { z } from "zod";
import { updateMessage } from "../stores/history";
import { isStandingPost } from "../stores/messages";
import { people } from "../stores/people";
import { findMessage } from "../stores/places";
import { isEmoji } from "../text/emoji";
import type { ContentType } from "./content-type";

const schema = z.object({
	type: z.literal("reaction"),
	messageId: id,
	emoji: z.string().refine(isEmoji, "A reaction is one emoji.").nullable(),
});

/** Replaces its author's reaction to a message. Null takes it back. */
export const reaction: ContentType<z.infer<typeof schema>> = {
	schema,
	label: () => ({ kind: "system" }),
	role: "instruction",
	async apply(tx, { conversationId, authorId, stamp }, { messageId, emoji }) {
		const target = await findMessage(tx, { conversationId, id: messageId });
		if (!target || !isStandingPost(target) || tx.get(people, authorId)?.isBlocked) return;
		const { reactions } = target;
		if (stamp <= (reactions?.[authorId]?.stamp ?? 0)) return;
		await updateMessage(tx, target, { reactions: { ...reactions, [authorId]: { emoji, stamp } } });
	},
	refusalNotice: (reason) => ({ type: "notice", event: "reaction_refused", reason }),
};
