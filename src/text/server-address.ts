import { INVISIBLE } from "@alcove/protocol/secure-id";
import { z } from "zod";
import { refuseInput } from "../errors";

/** A server as someone was told of it, before any check. */
export interface ServerDetails {
	address: string;
	joinCode: string;
}

const MAX_ADDRESS_LENGTH = 300;
const TEAM_LINK = /alcove:\/\/join\/?\?([^\s<>"]*[\w=/])/i;
const WRAPPING = /^[\s<("'“‘]+|[\s>)"'”’.,;]+$/g;
const HAS_SCHEME = /^[a-z][a-z\d+.-]*:\/\//i;
const NUMERIC_OR_LOCAL = /^(localhost|\d+(\.\d+){3})([:/]|$)/i;

// With a user name, an address could read as one server and lead to another.
const webAddress = z
	.url({ protocol: /^https?$/, hostname: /^([\w-]+\.)*[\w-]+$|^\[.+]$/ })
	.max(MAX_ADDRESS_LENGTH)
	.regex(/^[^@\\\s]+$/);

/** What an `alcove://join` link in a pasted or scanned text says, or null if there is none. */
export function teamLinkIn(text: string): ServerDetails | null {
	const query = TEAM_LINK.exec(text.replace(INVISIBLE, ""))?.[1];
	if (!query) return null;
	const fields = new URLSearchParams(query);
	return { address: fields.get("at") ?? "", joinCode: fields.get("code") ?? "" };
}

/** An address as people type it, in the one form that is stored and compared. */
export function serverUrlFrom(typed: string, allowsHttp: boolean): string {
	const text = typed.normalize("NFKC").replace(INVISIBLE, "").replace(WRAPPING, "");
	if (text === "") refuseInput("Enter the server’s address.");
	const scheme = allowsHttp && NUMERIC_OR_LOCAL.test(text) ? "http" : "https";
	const address = HAS_SCHEME.test(text) ? text : `${scheme}://${text}`;
	if (!webAddress.safeParse(address).success)
		refuseInput("That isn’t a server address. One looks like chat.example.org.");

	const { protocol, origin, pathname } = new URL(address);
	if (protocol === "http:" && !allowsHttp)
		refuseInput("Alcove connects only over HTTPS. Use the server’s https:// address.");
	return origin + pathname.replace(/\/+$/, "");
}

export function hostOf(serverUrl: string): string {
	return new URL(serverUrl).host;
}

export function isAddressOf(serverUrl: string | null, typed = ""): boolean {
	try {
		return serverUrlFrom(typed, true) === serverUrlFrom(serverUrl ?? "", true);
	} catch {
		return false;
	}
}
