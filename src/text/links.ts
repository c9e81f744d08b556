import { tokenize } from "linkifyjs";

const WEB_ADDRESS = /^https?:\/\//i;
// Spares most messages the tokenizer, which is slow to start and to run.
const COULD_BE_ADDRESS = /\S\.\S|:\/\//;
// These reorder what follows them, so an address could read as another.
const DIRECTION_OVERRIDE = /[\u202D\u202E]/;

export interface TextPart {
	start: number;
	text: string;
	/** Only ever http or https: other schemes would let a message start other apps. */
	url: string | null;
}

export function splitLinks(text: string): TextPart[] {
	if (!COULD_BE_ADDRESS.test(text) || DIRECTION_OVERRIDE.test(text))
		return [{ start: 0, text, url: null }];
	return tokenize(text).map((token) => {
		const href = token.toHref("https");
		const url = token.isLink && WEB_ADDRESS.test(href) ? href : null;
		return { start: token.startIndex(), text: token.toString(), url };
	});
}
