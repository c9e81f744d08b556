import { fromUtf8 } from "../crypto/bytes";

const EXTENSION = 0x21;
const FRAME = 0x2c;
const HEADER_BYTES = 13;
const FRAME_HEADER_BYTES = 10;

const paletteBytes = (flags = 0): number => (flags & 0x80 ? 3 * 2 ** ((flags & 7) + 1) : 0);

/** Whether a file that begins with these bytes is a GIF with a second frame. */
export function isAnimatedGif(bytes: Uint8Array): boolean {
	if (fromUtf8(bytes.subarray(0, 4)) !== "GIF8") return false;
	let frames = 0;
	let at = HEADER_BYTES + paletteBytes(bytes[10]);
	while (bytes[at] === EXTENSION || bytes[at] === FRAME) {
		if (bytes[at] === EXTENSION) at += 2;
		else if (++frames > 1) return true;
		else at += FRAME_HEADER_BYTES + paletteBytes(bytes[at + FRAME_HEADER_BYTES - 1]) + 1;
		// Data comes in blocks, each led by its length, up to an empty one.
		while (bytes[at]) at += (bytes[at] ?? 0) + 1;
		at++;
	}
	return false;
}
