import type { Clock } from "../ports/system";

// Half a frame at 60 Hz.
const SLICE_MS = 8;

/** Returns a function to await between steps of slow work, which gives way when it is time to. */
export function startPacing(clock: Clock): () => Promise<void> {
	let sliceStart = clock.monotonic();
	return async () => {
		if (clock.monotonic() - sliceStart <= SLICE_MS) return;
		await clock.giveWay();
		sliceStart = clock.monotonic();
	};
}

/** Maps slow work over a list, and lets touches and drawing through in between. */
export async function mapYielding<Item, Result>(
	clock: Clock,
	items: Iterable<Item>,
	work: (item: Item) => Result,
): Promise<Result[]> {
	const results: Result[] = [];
	const pace = startPacing(clock);
	for (const item of items) {
		await pace();
		results.push(work(item));
	}
	return results;
}
