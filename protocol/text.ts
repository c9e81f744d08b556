import { countGraphemes, splitGraphemes } from "unicode-segmenter/grapheme";
import { z } from "zod";

export const MAX_TEXT_LENGTH = 4000;
export const MAX_DISPLAY_NAME_LENGTH = 40;

// The longest emoji, a kiss with two skin tones, takes 35 bytes.
const NAME_BYTES_PER_CHARACTER = 36;

// U+2800 is the blank Braille cell: it counts as a symbol but draws nothing.
const VISIBLE = /[^\s\p{Cc}\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;
const GAPS = /[\s\p{Cc}]+/gu;
// Direction overrides could make one name read as another; half a surrogate pair can't be stored.
const UNSAFE_IN_NAMES = /[\u202A-\u202E\u2066-\u2069\p{Cs}]/gu;

export function hasVisibleText(text: string): boolean {
	return VISIBLE.test(text);
}

/** The first whole characters of a text, never half an emoji or a letter without its accent. */
export function firstCharacters(text: string, count: number): string {
	const taken: string[] = [];
	for (const character of splitGraphemes(text)) {
		if (taken.length === count) break;
		taken.push(character);
	}
	return taken.join("");
}

function tidyName(name: string): string {
	return name.replace(UNSAFE_IN_NAMES, "").replace(GAPS, " ").trim().normalize("NFC");
}

/** A name of at most `maxLength` characters as a reader counts them. */
export function nameUpTo(maxLength: number): z.ZodType<string, string> {
	const maxBytes = maxLength * NAME_BYTES_PER_CHARACTER;
	const tooLong = { error: `A name can have up to ${maxLength} characters.`, abort: true };
	return z
		.string()
		.overwrite(tidyName)
		.refine((name) => new TextEncoder().encode(name).length <= maxBytes, tooLong)
		.refine((name) => countGraphemes(name) <= maxLength, tooLong)
		.refine(hasVisibleText, "Enter a name with at least one visible character.");
}

export const displayName = nameUpTo(MAX_DISPLAY_NAME_LENGTH);

/** The length that MAX_TEXT_LENGTH limits: code points. */
export function textLength(text: string): number {
	return [...text].length;
}

export const messageText = z
	.string()
	.trim()
	.min(1, "Write a message first.")
	.refine(
		(text) => textLength(text) <= MAX_TEXT_LENGTH,
		"A message can have up to 4,000 characters.",
	);
