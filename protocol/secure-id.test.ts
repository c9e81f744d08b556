import { formatSecureId, secureIdShareText, typedSecureId } from "./secure-id";

const ID = "K7M2PX9QRT";

test.each([
	["the shown form", formatSecureId(ID)],
	["lower case", "k7m2p-x9qrt"],
	["spaces and a line break", "  K7M 2P X9 QRT\n"],
	["an en dash", "K7M2P–X9QRT"],
	["a minus sign", "K7M2P − X9QRT"],
	["invisible marks", "\u200EK7M2P\u200B-X9\u00ADQRT\uFEFF"],
	["full-width letters", "Ｋ７Ｍ２Ｐ－Ｘ９ＱＲＴ"],
	["quotes and a full stop", "“K7M2PX9QRT”."],
	["the shared text", secureIdShareText(ID)],
	["a sentence", "hi, mine is k7m2p-x9qrt, write to me"],
	["a link", "alcove://add/K7M2P-X9QRT?key=abcde-fghij"],
])("reads an ID from %s", (_, typed) => {
	expect(typedSecureId.parse(typed)).toBe(ID);
});

test.each([
	["", "Enter a Secure ID."],
	["K7M2P-X9QR", "A Secure ID has 10 characters. This has 9."],
	["K7M2P-X9QRTT", "A Secure ID has 10 characters. This has 11."],
	["K7M2P-X9QR0", "A Secure ID never contains 0, O, 1 or I. Check the “0”."],
	["k7m2p-x9qri", "A Secure ID never contains 0, O, 1 or I. Check the “I”."],
	["К7M2P-X9QRT", "A Secure ID has only the letters A–Z and digits. Check the “К”."],
])("names what is wrong with %j", (typed, message) => {
	expect(typedSecureId.safeParse(typed).error?.issues[0]?.message).toBe(message);
});
