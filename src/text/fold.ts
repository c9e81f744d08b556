const BEYOND_ASCII = /[^ -~]+/g;

// A mark is an accent, except from Devanagari to Myanmar and in Khmer, where most are vowels.
const ACCENT = /(?![\u0900-\u109F\u1780-\u17FF])\p{M}|(?=\p{M})\p{Diacritic}/u;
// U+0640 only stretches an Arabic word.
const ORNAMENT = /[\p{Default_Ignorable_Code_Point}\p{Emoji_Modifier}\u0640]/u;
const DROPPED = new RegExp(`${ACCENT.source}|${ORNAMENT.source}`, "gu");

/** What Unicode doesn't take apart, as people type it on a plain keyboard. */
const PLAIN: Record<string, string> = {
	Æ: "AE",
	Œ: "OE",
	Ø: "O",
	Ł: "L",
	Đ: "D",
	Ð: "D",
	Ħ: "H",
	Þ: "TH",
	ẞ: "SS",
	"‘": "'",
	"’": "'",
	"“": '"',
	"”": '"',
};

// Chats use few distinct characters, and normalising is slow, above all on phones.
const folded = new Map<string, string>();

function foldCharacter(character: string): string {
	let result = folded.get(character);
	if (result === undefined) {
		const letters = character.normalize("NFKD").replace(DROPPED, "").toUpperCase();
		result = [...letters].map((letter) => PLAIN[letter] ?? letter).join("");
		folded.set(character, result);
	}
	return result;
}

function foldEach(characters: string): string {
	let result = "";
	for (const character of characters) result += foldCharacter(character);
	return result;
}

/** Text as it is compared: without case, accents or invisible marks. */
export function fold(text: string): string {
	return text.replace(BEYOND_ASCII, foldEach).toUpperCase();
}
