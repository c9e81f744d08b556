import { firstCharacters, hasVisibleText } from "@alcove/protocol/text";
import { toUtf8 } from "../crypto/bytes";

// File systems stop at 255.
const MAX_NAME_BYTES = 240;
// A direction override could pass "fdp.exe" off as "exe.pdf".
const UNSAFE_IN_NAMES = /[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/gu;
const EXTENSION = /\.[\p{L}\p{N}]{1,10}$/u;
const MIME = /^[\w.+-]{1,127}\/[\w.+-]{1,127}(?=;|$)/;
const KILOBYTE = 1024;

/** With its dot, or nothing. */
const extensionOf = (name: string): string => EXTENSION.exec(name)?.[0] ?? "";

/** One path segment that any file system takes, with its extension kept. */
export function tidyFileName(given: string): string {
	const name = (given.split(/[/\\]/).at(-1) ?? "").replace(UNSAFE_IN_NAMES, "").trim();
	if (!hasVisibleText(name.replaceAll(".", ""))) return "file";
	const extension = extensionOf(name);
	let stem = name.slice(0, name.length - extension.length);
	for (let kept = MAX_NAME_BYTES; toUtf8(stem + extension).length > MAX_NAME_BYTES; kept--) {
		stem = firstCharacters(stem, kept);
	}
	return stem + extension || "file";
}

export function tidyMime(given: string): string {
	return MIME.exec(given)?.[0].toLowerCase() ?? "application/octet-stream";
}

function sizeWording(bytes: number): string {
	if (bytes < KILOBYTE) return `${bytes} B`;
	const kilobytes = Math.round(bytes / KILOBYTE);
	if (kilobytes < 1000) return `${kilobytes} KB`;
	return `${Number((bytes / KILOBYTE ** 2).toFixed(1))} MB`;
}

/** As in "PDF · 2.4 MB". */
export function typeAndSize(name: string, bytes: number): string {
	return `${extensionOf(name).slice(1).toUpperCase() || "File"} · ${sizeWording(bytes)}`;
}
