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

	async function perform(args: Args): Promise<void> {
		isRunning.current = true;
		setBusy(true);
		try {
			await task(...args);
		} catch (error) {
			haptics.play("error");
			onFailure(describeFailure(error), () => run(...args));
		} finally {
			isRunning.current = false;
			setBusy(false);
		}
	}

	function run(...args: Args): void {
		if (!isRunning.current) void perform(args);
	}

	return { run, isBusy };
}
