import { z } from "zod";

/** A UUID in lower case only, so that ids compare as strings everywhere. */
export const id = z
	.string()
	.regex(/^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$/, "Expected a UUID");

/**
 * Microseconds on the server's clock, strictly rising within a conversation.
 * One number gives a message both its time and its place.
 */
export const stamp = z.int().nonnegative();

export const stampToTime = (value: number): number => Math.floor(value / 1000);
export const timeToStamp = (milliseconds: number): number => Math.floor(milliseconds) * 1000;

export const nothing = z.object({});

const base64Length = (bytes: number): number => Math.ceil(bytes / 3) * 4;

export function bytesUpTo(maxBytes: number): z.ZodType<string, string> {
	return z.base64().min(1).max(base64Length(maxBytes));
}

export function bytesExactly(bytes: number): z.ZodType<string, string> {
	const digits = Math.ceil((bytes * 4) / 3);
	const padding = base64Length(bytes) - digits;
	// The last digit's spare bits must be zero, so that equal bytes are equal strings.
	const lastDigit = ["A-Za-z0-9+/", "AEIMQUYcgkosw048", "AQgw"][padding];
	const pattern = new RegExp(`^[A-Za-z0-9+/]{${digits - 1}}[${lastDigit}]={${padding}}$`);
	return z.string().regex(pattern, `Expected ${bytes} bytes in base64`);
}

/** An X25519 box key followed by an Ed25519 signing key. */
export const publicKey = bytesExactly(64);
