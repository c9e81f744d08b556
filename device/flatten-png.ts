import UPNG from "@pdf-lib/upng";
import { fromByteArray, toByteArray } from "base64-js";

const FULL = 255;
const LOSSLESS = 0;

/**
 * Puts white behind a PNG, given and returned in base64. Android's JPEG encoder turns transparency
 * black, and on phones the image manipulator can't add a background.
 */
export function flattenOnWhite(png: string): string {
	const image = UPNG.decode(new Uint8Array(toByteArray(png)).buffer);
	const pixels = new Uint8ClampedArray(UPNG.toRGBA8(image)[0] ?? new ArrayBuffer(0));
	let isOpaque = true;
	for (let alpha = 3; alpha < pixels.length; alpha += 4) {
		const opacity = (pixels[alpha] ?? FULL) / FULL;
		if (opacity === 1) continue;
		isOpaque = false;
		for (let channel = alpha - 3; channel < alpha; channel++) {
			pixels[channel] = (pixels[channel] ?? 0) * opacity + FULL * (1 - opacity);
		}
		pixels[alpha] = FULL;
	}
	if (isOpaque) return png;
	return fromByteArray(
		new Uint8Array(UPNG.encode([pixels.buffer], image.width, image.height, LOSSLESS)),
	);
}
