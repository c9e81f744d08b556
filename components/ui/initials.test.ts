import { initialsOf } from "./initials";

test.each([
	["ava", "A"],
	["Mary Jane Watson", "MW"],
	["🦊 Lee", "🦊L"],
	["🇳🇴", "🇳🇴"],
	["👩‍👩‍👧 Home", "👩‍👩‍👧H"],
	["e\u0301lodie", "E\u0301"],
	["ليلى الرحمن", "ل"],
	["", ""],
])("the initials of %j are the whole characters %j", (name, initials) => {
	expect(initialsOf(name)).toBe(initials);
});
