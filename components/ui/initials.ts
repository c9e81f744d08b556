import { firstCharacters, hasVisibleText } from "@alcove/protocol/text";
import { directionOf } from "@/src/text/direction";

/** The first whole character of a name's first and last words. */
export function initialsOf(name: string): string {
	const [first = "", ...others] = name.split(" ").filter(hasVisibleText);
	// Two Arabic or Hebrew letters would read as a word.
	const last = directionOf(name) === "ltr" ? others.at(-1) : undefined;
	return [first, last ?? ""].map((word) => firstCharacters(word.toUpperCase(), 1)).join("");
}
