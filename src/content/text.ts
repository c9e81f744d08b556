import { messageText } from "@alcove/protocol/text";
import { z } from "zod";
import { type ContentType, post } from "./content-type";
import { postTraits } from "./traits";

const schema = postTraits.extend({ type: z.literal("text"), text: messageText });

export const text: ContentType<z.infer<typeof schema>> = {
	schema,
	label: () => ({ kind: "text" }),
	role: "post",
	apply: post,
};
