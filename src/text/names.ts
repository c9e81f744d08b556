import { fold } from "./fold";

const reading = (name: string): string => fold(name).trim();

/** The names that read the same as another in the list. */
export function lookalikesAmong(names: string[]): Set<string> {
	const counts = new Map<string, number>();
	for (const folded of names.map(reading)) counts.set(folded, (counts.get(folded) ?? 0) + 1);
	return new Set(names.filter((name) => counts.get(reading(name)) !== 1));
}
