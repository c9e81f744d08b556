import { z } from "zod";

export const SECURE_ID_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789";
export const SECURE_ID_LENGTH = 10;

/** A Secure ID as it is stored and sent: ten characters, no dash. */
export const secureId = z
	.string()
	.regex(new RegExp(`^[${SECURE_ID_ALPHABET}]{${SECURE_ID_LENGTH}}$`));

export function formatSecureId(value: string): string {
	return `${value.slice(0, 5)}-${value.slice(5)}`;
}

export function secureIdShareText(value: string): string {
	return `Message me on Alcove. My Secure ID: ${formatSecureId(value)}`;
}

/** The marks that come along unseen when text is copied. */
export const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const DASHES = /[\p{Dash}_\u30FC]/gu;
const SEPARATORS = /[\s\p{P}`<>]/gu;
const LABELLED_ID = /(?:SECURE ID\W*|ALCOVE:\/\/\S*?)\b([A-Z0-9]{5}-?[A-Z0-9]{5})\b/;
const DASHED_ID = /\b[A-Z0-9]{5}-[A-Z0-9]{5}\b/g;

function extract(input: string): string {
	const text = input.normalize("NFKC").replace(INVISIBLE, "").replace(DASHES, "-").toUpperCase();
	const [onlyDashed, ...otherDashed] = text.match(DASHED_ID) ?? [];
	const found = LABELLED_ID.exec(text)?.[1] ?? (otherDashed.length === 0 ? onlyDashed : undefined);
	return (found ?? text).replace(SEPARATORS, "");
}

function problemWith(candidate: string): string | undefined {
	const characters = [...candidate];
	if (characters.length === 0) return "Enter a Secure ID.";
	if (characters.length !== SECURE_ID_LENGTH) {
		return `A Secure ID has ${SECURE_ID_LENGTH} characters. This has ${characters.length}.`;
	}
	const stray = characters.find((character) => !SECURE_ID_ALPHABET.includes(character));
	if (stray === undefined) return undefined;
	return "0O1I".includes(stray)
		? `A Secure ID never contains 0, O, 1 or I. Check the “${stray}”.`
		: `A Secure ID has only the letters A–Z and digits. Check the “${stray}”.`;
}

/** A Secure ID as people type or paste it, the whole shared text or link included. */
export const typedSecureId = z
	.string()
	.max(2000, "That is too long to hold a Secure ID.")
	.overwrite(extract)
	.superRefine((candidate, context) => {
		const problem = problemWith(candidate);
		if (problem) context.addIssue(problem);
	});
