import { directionOf } from "./direction";
import { splitLinks } from "./links";
import { lookalikesAmong } from "./names";
import { clockTime, dayName, timeOrDay } from "./times";

test.each([
	["See example.com/a?b=1.", ["https://example.com/a?b=1"]],
	[
		"(http://example.org/x) and HTTPS://example.net",
		["http://example.org/x", "HTTPS://example.net"],
	],
	["🦊\r\nexample.com  שלום", ["https://example.com"]],
	["javascript:alert(1) file:///notes ftp://example.com alcove://chat/1 ava@example.com", []],
	["\u202Emoc.elpmaxe.example.org", []],
])("the links in %j are %j, and no text is lost", (text, urls) => {
	const parts = splitLinks(text);
	expect(parts.flatMap(({ url }) => url ?? [])).toEqual(urls);
	expect(parts.map((part) => part.text).join("")).toBe(text);
});

test.each([
	["hello שלום", "ltr"],
	["12:30 🦊 مرحبا Ava", "rtl"],
	["«שלום»", "rtl"],
	["123", "ltr"],
])("%s runs %s", (text, direction) => {
	expect(directionOf(text)).toBe(direction);
});

test("names are compared without case, accents or invisible marks", () => {
	expect([...lookalikesAmong(["Ava", "A\u200Bva", "ÁVA", "Eva"])]).toEqual([
		"Ava",
		"A\u200Bva",
		"ÁVA",
	]);
});

test("days go by the calendar, not by 24 hours", () => {
	const at = (day: number, hour: number) => new Date(2027, 0, day, hour).getTime();
	const now = at(7, 1);
	expect(timeOrDay(at(7, 0), now)).toBe(clockTime(at(7, 0)));
	expect(timeOrDay(at(6, 23), now)).toBe("Yesterday");
	expect(dayName(at(1, 12), now)).not.toMatch(/\d/);
	expect(dayName(at(0, 12), now)).toContain("2026");
});
