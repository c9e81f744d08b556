import { timer } from "../content/timer";
import { checkInput } from "../errors";
import { type Timer, timerOf } from "../stores/timers";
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

/** Repeats a group's timer for newcomers, who can read nothing from before they joined. */
export async function shareTimer(context: ActionContext, conversationId: string): Promise<void> {
	const seconds = timerOf(context.store, conversationId);
	if (seconds !== null) await setTimer(context, conversationId, seconds);
}
