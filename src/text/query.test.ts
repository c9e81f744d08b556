import fc from "fast-check";
import { excerptOf, matches, queryOf } from "./query";

const shown = (typed: string, text: string) =>
	excerptOf(queryOf(typed), text)
		.map((part) => (part.isMatch ? `[${part.text}]` : part.text))
		.join("");

test.each([
	["cafe", "Le CAFÉ"],
	["café", "cafe\u0301"],
	["strasse", "Hauptstraße"],
	["istanbul", "İSTANBUL"],
	["DIYARBAKIR", "Diyarbakır"],
	["lodz soren", "Søren in Łódź"],
	["duong", "Đường"],
	["οδοσ", "ΟΔΌΣ"],
	["ЕЛКА", "ёлка"],
	["שלום", "שָׁלוֹם"],
	["احمد", "أَحْمـــَد"],
	["会议", "明天的会议室"],
	["ｶﾀｶﾅ", "カタカナ"],
	["한국", "한국어".normalize("NFD")],
	["don't", "Don’t"],
	["👍", "ok 👍🏽"],
	["50% (a+b)", "is (a+b) 50%?"],
	["in\u200Bvoice\u00A0", "in\u00ADvoice"],
])("%s is found in %s", (typed, text) => {
	expect(matches(queryOf(typed), text)).toBe(true);
});

test.each([
	["lunch friday", "lunch on Monday"],
	["a.c", "abc"],
	["दिल", "दाल"],
])("%s isn't found in %s", (typed, text) => {
	expect(matches(queryOf(typed), text)).toBe(false);
});

test("an excerpt marks the text as it was written", () => {
	expect(shown("cafe STRASSE", "Cafe\u0301,\nHauptstraße 1")).toBe("[Cafe\u0301], Haupt[straße] 1");
});

test("an excerpt starts near the first match, at a word where there are words", () => {
	expect(shown("key", `${"word ".repeat(30)}the key`)).toBe("…word word word the [key]");
	expect(shown("会议", `${"天".repeat(60)}会议室`)).toBe("…[会议]室");
});

test("any part of a text finds it", () => {
	const text = fc.string({ unit: "grapheme", maxLength: 8 });
	fc.assert(
		fc.property(text, text, text, (before, part, after) =>
			matches(queryOf(part), before + part + after),
		),
		{ seed: 8, numRuns: 300 },
	);
});
