import { displayName, firstCharacters, messageText } from "./text";

const FAMILY = "👨‍👩‍👧‍👦";

test.each([
	["🦊 Lee", "🦊"],
	["🇳🇴", "🇳🇴"],
	["e\u0301", "é"],
	[FAMILY.repeat(40), FAMILY],
])("accepts the name %s and keeps its first character whole", (name, initial) => {
	expect(firstCharacters(displayName.parse(name), 1)).toBe(initial);
});

test.each([
	["41 emoji", "🦊".repeat(41), "up to 40"],
	["a tower of accents", `a${"\u0301".repeat(2000)}`, "up to 40"],
	["only spaces", "   ", "visible"],
	["only a zero-width space", "\u200B", "visible"],
	["only a Hangul filler", "\u3164", "visible"],
])("refuses a name of %s", (_, name, cause) => {
	expect(displayName.safeParse(name).error?.issues[0]?.message).toContain(cause);
});

test("tidies a name as people paste it", () => {
	expect(displayName.parse("  Ava\n\t\u0000Stone\u202E\uD83E ")).toBe("Ava Stone");
});

test("counts a message in code points", () => {
	expect(messageText.safeParse("🦊".repeat(4000)).success).toBe(true);
	expect(messageText.safeParse("a".repeat(4001)).success).toBe(false);
});
