import { useFeedback } from "@/contexts/feedback";
import { type Attempt, useAttempt } from "./useAttempt";

/** Runs a task for a control. A failure opens a prompt, with Retry if that could help. */
export function useAction<Args extends unknown[]>(task: (...args: Args) => unknown): Attempt<Args> {
	return useAttempt(task, useFeedback().reportFailure);
}
