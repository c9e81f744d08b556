import UPNG from "@pdf-lib/upng";
import { flattenOnWhite } from "./flatten-png";

const SIDE = 16;

function pngFilledWith(rgba: number[]) {
	const pixels = Uint8Array.from(
		Array(SIDE * SIDE)
			.fill(rgba)
			.flat(),
	);
	return Buffer.from(UPNG.encode([pixels.buffer], SIDE, SIDE, 0)).toString("base64");
}

function lastPixel(png: string) {
	const [frame] = UPNG.toRGBA8(UPNG.decode(Uint8Array.from(Buffer.from(png, "base64")).buffer));
	return frame && [...new Uint8Array(frame).slice(-4)];
}

test.each([
	{ given: [0, 0, 0, 0], expected: [255, 255, 255, 255] },
	{ given: [0, 100, 255, 51], expected: [204, 224, 255, 255] },
	{ given: [10, 20, 30, 255], expected: [10, 20, 30, 255] },
])("$given on white is $expected", ({ given, expected }) => {
	expect(lastPixel(flattenOnWhite(pngFilledWith(given)))).toEqual(expected);
});
