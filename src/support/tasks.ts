import { AppError, hasCode } from "../errors";
import type { Logger } from "../logger";
import type { Unsubscribe } from "../ports/system";
import { retryDelay, type Timing } from "./timing";
import { type InTurn, takeTurns } from "./turns";

/** Owns a client's background work, so that closing the client ends all of it. */
export class Tasks {
	readonly #log: Logger;
	readonly #timing: Timing;
	readonly #cleanups = new Set<() => void>();
	readonly #turns = new Map<string, InTurn>();
	#isStopped = false;

	constructor(log: Logger, timing: Timing) {
		this.#log = log;
		this.#timing = timing;
	}

	get isStopped(): boolean {
		return this.#isStopped;
	}

	/** For work with a shorter life, which can be stopped alone but also stops with this. */
	branch(): Tasks {
		const branch = new Tasks(this.#log, this.#timing);
		const stopBranch = (): void => branch.stop();
		this.onStop(stopBranch);
		branch.onStop(() => this.#cleanups.delete(stopBranch));
		return branch;
	}

	onStop(cleanup: () => void): void {
		if (this.#isStopped) cleanup();
		else this.#cleanups.add(cleanup);
	}

	after(milliseconds: number, callback: () => void): Unsubscribe {
		const timer = setTimeout(() => {
			cancel();
			callback();
		}, milliseconds);
		const cancel = (): void => {
			clearTimeout(timer);
			this.#cleanups.delete(cancel);
		};
		this.onStop(cancel);
		return cancel;
	}

	/** Lets work finish with nobody waiting for it. A failure is only logged. */
	detach(name: string, work: Promise<unknown>): void {
		work.catch((error: unknown) => this.#report(name, error));
	}

	/**
	 * Returns a function that wakes `work`. It runs one at a time, once more if it was woken
	 * meanwhile, and again after a growing delay for as long as it throws.
	 */
	chore(name: string, work: () => Promise<void>): () => void {
		let isRunning = false;
		let isWanted = false;
		let failures = 0;
		let cancelRetry: Unsubscribe | undefined;

		const run = async (): Promise<void> => {
			isRunning = true;
			while (isWanted && !this.#isStopped) {
				isWanted = false;
				cancelRetry?.();
				try {
					await work();
					failures = 0;
				} catch (error) {
					this.#report(name, error);
					const askedFor = error instanceof AppError ? error.retryAfterMs : 0;
					cancelRetry = this.after(askedFor + retryDelay(this.#timing, ++failures), wake);
				}
			}
			isRunning = false;
		};
		const wake = (): void => {
			isWanted = true;
			if (!isRunning) void run();
		};
		return wake;
	}

	/** Runs `work` once all that was given under the same name before it has ended. */
	inTurn<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
		const inTurn = this.#turns.get(name) ?? takeTurns();
		this.#turns.set(name, inTurn);
		return inTurn(work);
	}

	stop(): void {
		this.#isStopped = true;
		for (const cleanup of [...this.#cleanups]) cleanup();
		this.#cleanups.clear();
	}

	#report(name: string, error: unknown): void {
		if (this.#isStopped || hasCode(error, "offline")) return;
		if (error instanceof AppError) this.#log.warn(`${name} failed`, error);
		else this.#log.error(`${name} failed`, error);
	}
}
