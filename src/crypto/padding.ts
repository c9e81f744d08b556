const SMALLEST_BUCKET = 256;
const END_MARK = 0x80;

/** Pads to a power of two (ISO/IEC 7816-4), so that a ciphertext's length says little. */
export function pad(content: Uint8Array): Uint8Array {
	let size = SMALLEST_BUCKET;
	while (size <= content.length) size *= 2;
	const padded = new Uint8Array(size);
	padded.set(content);
	padded[content.length] = END_MARK;
	return padded;
}

export function unpad(padded: Uint8Array): Uint8Array | null {
	let end = padded.length - 1;
	while (padded[end] === 0) end--;
	return padded[end] === END_MARK ? padded.subarray(0, end) : null;
}
