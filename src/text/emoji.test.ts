import everyEmoji from "unicode-emoji-json/data-ordered-emoji.json";
import { isEmoji, isFewEmoji } from "./emoji";

test("every emoji in Unicode's list is one, also with skin tones", () => {
	expect([...everyEmoji, "☝🏽", "👩🏻‍❤️‍💋‍👨🏿"].filter((emoji) => !isEmoji(emoji))).toEqual([]);
});

test.each([
	["👍", true],
	["👨‍👩‍👧 🇵🇹🎉", true],
	["🎉🎉🎉🎉", false],
	["🎉!", false],
	["123", false],
	["©", false],
	["", false],
])("%p is up to three emoji: %p", (text, expected) => {
	expect(isFewEmoji(text, 3)).toBe(expected);
});
