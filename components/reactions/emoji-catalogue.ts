import groups from "unicode-emoji-json/data-by-group.json";
import { isEmoji } from "@/src/text/emoji";

// The phone's own font draws them, and older phones have no picture for newer ones.
const NEWEST_VERSION = 13;
const MOST_FOUND = 96;

export interface EmojiGroup {
	name: string;
	emojis: string[];
}

type Entry = (typeof groups)[number]["emojis"][number];

const drawable = (entries: Entry[]): string[] =>
	entries
		.filter((entry) => Number(entry.emoji_version) <= NEWEST_VERSION)
		.map(({ emoji }) => emoji);

export function emojiGroups(): EmojiGroup[] {
	return groups.map(({ name, emojis }) => ({ name, emojis: drawable(emojis) }));
}

/** By English name. One typed on the keyboard finds itself, whatever its age or skin tone. */
export function findEmoji(search: string): string[] {
	if (isEmoji(search)) return [search];
	const words = search.toLowerCase().split(/\s+/);
	const matches = groups
		.flatMap((group): Entry[] => group.emojis)
		.filter(({ name }) => words.every((word) => name.toLowerCase().includes(word)));
	return drawable(matches).slice(0, MOST_FOUND);
}
