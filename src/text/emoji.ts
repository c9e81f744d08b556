import { firstCharacters } from "@alcove/protocol/text";

// The longest emoji, a kiss with two skin tones, has 15 UTF-16 units.
const MAX_EMOJI_LENGTH = 16;
const PICTURE = /^(?:\p{Emoji_Presentation}|\p{Emoji}[\uFE0F\p{Emoji_Modifier}])/u;

/** Whether a text is exactly one emoji. */
export function isEmoji(text: string): boolean {
	return text.length <= MAX_EMOJI_LENGTH && PICTURE.test(text) && firstCharacters(text, 1) === text;
}

/** Whether a text is nothing but emoji, and no more than `most` of them. */
export function isFewEmoji(text: string, most: number): boolean {
	const first = firstCharacters(text, 1);
	if (most === 0 || !isEmoji(first)) return false;
	return first === text || isFewEmoji(text.slice(first.length).trimStart(), most - 1);
}
