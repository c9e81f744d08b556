import { messageText } from "@alcove/protocol/text";
import { z } from "zod";
import { type ContentType, post } from "./content-type";

const schema = z.object({ type: z.literal("text"), text: messageText });

export const text: ContentType<z.infer<typeof schema>> = {
	schema,
	label: () => ({ kind: "text" }),
	role: "post",
	apply: post,
};
