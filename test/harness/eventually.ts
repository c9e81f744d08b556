import { setTimeout as sleep } from "node:timers/promises";

/** Repeats `check` until it stops throwing, and fails with its last error. */
export async function eventually<Result>(
	check: () => Result | Promise<Result>,
	patience = 30_000,
): Promise<Result> {
	const deadline = performance.now() + patience;
	for (let pause = 2; ; pause = Math.min(pause * 2, 100)) {
		try {
			return await check();
		} catch (error) {
			if (performance.now() > deadline) throw error;
			await sleep(pause);
		}
	}
}
