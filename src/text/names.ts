const UNSEEN = /[\p{M}\p{Default_Ignorable_Code_Point}]/gu;

/** Text as it is compared: without case, accents or invisible marks. */
export function fold(text: string): string {
	return text.normalize("NFKD").toUpperCase().replace(UNSEEN, "").trim();
}

/** The names that read the same as another in the list. */
export function lookalikesAmong(names: string[]): Set<string> {
	const counts = new Map<string, number>();
	for (const folded of names.map(fold)) counts.set(folded, (counts.get(folded) ?? 0) + 1);
	return new Set(names.filter((name) => counts.get(fold(name)) !== 1));
}
