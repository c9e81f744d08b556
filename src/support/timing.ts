import { MAX_ONE_TIME_PREKEYS } from "@alcove/protocol/prekeys";
import { AppError } from "../errors";

/** The client's waits, in milliseconds, and how far ahead it prepares. */
export const DEFAULT_TIMING = {
	timeout: 10_000,
	heartbeat: 30_000,
	firstRetry: 500,
	longestRetry: 15_000,
	/** Between restarts of a call's connection that is down, and until it counts as failed. */
	callRetry: 6000,
	callPatience: 25_000,
	oneTimePrekeys: MAX_ONE_TIME_PREKEYS,
};

export type Timing = typeof DEFAULT_TIMING;

export function retryDelay(timing: Timing, failures: number): number {
	return Math.min(timing.firstRetry * 2 ** (failures - 1), timing.longestRetry);
}

/** Stops waiting, but leaves `pending` running: its late result is still there for others. */
export function withTimeout<Result>(
	pending: Promise<Result>,
	milliseconds: number,
): Promise<Result> {
	return new Promise((resolve, reject) => {
		const timer = setTimeout(() => reject(new AppError("timeout")), milliseconds);
		pending.then(resolve, reject).finally(() => clearTimeout(timer));
	});
}
