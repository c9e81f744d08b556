import type { Clock } from "../ports/system";

// Half a frame at 60 Hz.
const SLICE_MS = 8;

/** Maps slow work over a list, and lets touches and drawing through in between. */
export async function mapYielding<Item, Result>(
	clock: Clock,
	items: readonly Item[],
	work: (item: Item) => Result,
): Promise<Result[]> {
	const results: Result[] = [];
	let sliceStart = clock.monotonic();
	for (const item of items) {
		if (clock.monotonic() - sliceStart > SLICE_MS) {
			await new Promise((resume) => setTimeout(resume, 0));
			sliceStart = clock.monotonic();
		}
		results.push(work(item));
	}
	return results;
}
