import { timer } from "../content/timer";
import { checkInput } from "../errors";
import type { Timer } from "../stores/timers";
import { enqueue } from "../sync/outbox/enqueue";
import type { ActionContext } from "./context";

/** Any member may. It holds for messages written from now on. */
export async function setTimer(
	context: ActionContext,
	conversationId: string,
	seconds: Timer,
): Promise<void> {
	const content = checkInput(timer.schema, { type: "timer", seconds });
	await context.store.transact((tx) => enqueue(context, tx, conversationId, content));
}
