import webAssembly from "libsodium-wrappers-sumo";
import { STANDARD_BASE64 } from "@/src/crypto/bytes";
import type { Sodium } from "@/src/ports/sodium";

/**
 * The WebAssembly build, with the browser's own code where that build is slow and a phone's isn't:
 * it asks for each random byte apart, and copies base64 in and out of its memory.
 */
export async function loadSodium(): Promise<Sodium> {
	await webAssembly.ready;
	return {
		...webAssembly,
		randombytes_buf: (length) => crypto.getRandomValues(new Uint8Array(length)),
		to_base64: (bytes, variant) =>
			variant === STANDARD_BASE64 ? bytes.toBase64() : webAssembly.to_base64(bytes, variant),
		from_base64: (text, variant) =>
			variant === STANDARD_BASE64
				? Uint8Array.fromBase64(text, { lastChunkHandling: "strict" })
				: webAssembly.from_base64(text, variant),
	};
}
