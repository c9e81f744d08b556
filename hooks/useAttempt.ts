import { useRef, useState } from "react";
import { useDevice } from "@/contexts/device";
import type { Failure } from "@/contexts/feedback";
import { AppError } from "@/src/errors";

export interface Attempt<Args extends unknown[]> {
	/** Ignored while the last run is still going. */
	run: (...args: Args) => void;
	isBusy: boolean;
}

function describeFailure(error: unknown): Failure {
	return error instanceof AppError
		? { message: error.message, isRetryable: error.isRetryable }
		: { message: "Something went wrong. Please try again.", isRetryable: false };
}

/** Runs a task for a control that shows failures in place. Most controls want `useAction`. */
export function useAttempt<Args extends unknown[]>(
	task: (...args: Args) => unknown,
	onFailure: (failure: Failure, retry: () => void) => void,
): Attempt<Args> {
	const { haptics } = useDevice();
	const [isBusy, setBusy] = useState(false);
	// A second tap can land before the control is redrawn as busy.
	const isRunning = useRef(false);

	// No `finally` clause: React Compiler would skip this hook, and `run` would change on each render.
	const run = (...args: Args): void => {
		if (isRunning.current) return;
		isRunning.current = true;
		setBusy(true);
		void new Promise((resolve) => resolve(task(...args)))
			.catch((error: unknown) => {
				haptics.play("error");
				onFailure(describeFailure(error), () => run(...args));
			})
			.finally(() => {
				isRunning.current = false;
				setBusy(false);
			});
	};

	return { run, isBusy };
}
