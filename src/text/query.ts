import { formatSecureId } from "@alcove/protocol/secure-id";
import { fold } from "./fold";

/** The folded words of a search. A text matches if it holds them all, in any order. */
export type Query = string[];

// How much of a message may stand before its first match, which has to fit on a narrow line.
const LEAD_IN = 20;
const MAX_EXCERPT = 200;

export function queryOf(typed: string): Query {
	return fold(typed).match(/\S+/g) ?? [];
}

export function matches(query: Query, text: string): boolean {
	const haystack = fold(text);
	return query.every((word) => haystack.includes(word));
}

/** A Secure ID counts only whole, since a letter or two would match most of them. */
export function isNamed(
	query: Query,
	title: string,
	profile?: { displayName: string; secureId: string } | null,
): boolean {
	if (!profile) return matches(query, title);
	const { displayName, secureId } = profile;
	const isTheId = [secureId, formatSecureId(secureId)].includes(query.join(""));
	return isTheId || matches(query, `${title} ${displayName}`);
}

export interface ExcerptPart {
	start: number;
	text: string;
	isMatch: boolean;
}

/** Which characters lie in a match. An accent goes with its letter. */
function matchedAmong(query: Query, characters: string[]): boolean[] {
	const pieces = characters.map(fold);
	const haystack = pieces.join("");
	const isCovered = new Array<boolean>(haystack.length).fill(false);
	for (const word of query) {
		for (let at = haystack.indexOf(word); at >= 0; at = haystack.indexOf(word, at + word.length)) {
			isCovered.fill(true, at, at + word.length);
		}
	}
	let end = 0;
	return pieces.map(({ length }) => {
		end += length;
		return isCovered.slice(end - Math.max(length, 1), end).includes(true);
	});
}

/** A text from just before its first match, cut into what matches and what doesn't. */
export function excerptOf(query: Query, text: string): ExcerptPart[] {
	const characters = [...text.replace(/\s+/g, " ").trim()];
	const matched = matchedAmong(query, characters);
	const first = matched.indexOf(true);
	const wordStart = characters.indexOf(" ", first - LEAD_IN) + 1 || first;
	const from = first > LEAD_IN ? Math.min(wordStart, first) : 0;

	const parts: ExcerptPart[] = from > 0 ? [{ start: 0, text: "…", isMatch: false }] : [];
	for (const [offset, character] of characters.slice(from, from + MAX_EXCERPT).entries()) {
		const isMatch = matched[from + offset] === true;
		const last = parts.at(-1);
		if (last?.isMatch === isMatch) last.text += character;
		else parts.push({ start: from + offset, text: character, isMatch });
	}
	return parts;
}
