import { firstCharacters, hasVisibleText } from "@alcove/protocol/text";

/** The first whole character of a name's first and last words. */
export function initialsOf(name: string): string {
	const [first = "", ...others] = name.split(" ").filter(hasVisibleText);
	return [first, others.at(-1) ?? ""]
		.map((word) => firstCharacters(word.toUpperCase(), 1))
		.join("");
}
