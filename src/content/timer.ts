import { z } from "zod";
import { addMessage } from "../stores/history";
import { agreeOnTimer, proposeTimer } from "../stores/timers";
import type { ContentType } from "./content-type";
import { timerSeconds } from "./traits";

const schema = z.object({ type: z.literal("timer"), seconds: timerSeconds.nullable() });

/** Sets how long a chat's new messages last. Null keeps them. */
export const timer: ContentType<z.infer<typeof schema>> = {
	schema,
	label: () => ({ kind: "system" }),
	role: "instruction",
	async apply(tx, origin, { seconds }) {
		const isChange = origin.unsent
			? proposeTimer(tx, origin, seconds)
			: agreeOnTimer(tx, origin, seconds);
		if (isChange)
			await addMessage(tx, { ...origin, body: { type: "notice", event: "timer_set", seconds } });
	},
	onSent: async (tx, sent, { seconds }) => void agreeOnTimer(tx, sent, seconds),
};
