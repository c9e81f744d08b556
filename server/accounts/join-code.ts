import { createHash, timingSafeEqual } from "node:crypto";
import { Refusal } from "../refusal";

/** A code gets read aloud and typed on a phone, so case, spaces and dashes don't count. */
export function tidyJoinCode(code: string): string {
	return code
		.normalize("NFKC")
		.replace(/[\s\p{Dash}\p{Default_Ignorable_Code_Point}]/gu, "")
		.toLowerCase();
}

function digestOf(code: string): Buffer {
	return createHash("sha256").update(tidyJoinCode(code)).digest();
}

export function checkJoinCode(wanted: string | undefined, given = ""): void {
	if (wanted === undefined || timingSafeEqual(digestOf(wanted), digestOf(given))) return;
	throw new Refusal("wrong_join_code");
}
