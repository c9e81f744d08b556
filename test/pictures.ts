const hex = (text: string): Buffer => Buffer.from(text.replaceAll(" ", ""), "hex");

/** A looping GIF of one pixel, red and blue by turns. */
export function gifWith(frames: number): Buffer {
	const screen = hex("0100 0100 80 00 00 ff0000 0000ff");
	const frame = (index: number): Buffer =>
		hex(`21f904 00 1400 00 00 2c 0000 0000 0100 0100 00 02 02 ${index % 2 ? "4c" : "44"}01 00`);
	const loop = [hex("21ff0b"), Buffer.from("NETSCAPE2.0"), hex("03 01 0000 00")];
	const allFrames = Array.from({ length: frames }, (_, index) => frame(index));
	return Buffer.concat([Buffer.from("GIF89a"), screen, ...loop, ...allFrames, hex("3b")]);
}

/** Adds EXIF with an orientation, and a camera model that nobody else should learn. */
export function withExif(jpeg: Buffer, orientation: number, model: string): Buffer {
	const modelLength = (model.length + 1).toString(16).padStart(8, "0");
	const exif = Buffer.concat([
		Buffer.from("Exif\0\0MM"),
		hex("002a 00000008 0002"),
		hex(`0110 0002 ${modelLength} 00000026`),
		hex(`0112 0003 00000001 000${orientation} 0000`),
		hex("00000000"),
		Buffer.from(`${model}\0`),
	]);
	const marker = hex(`ffe1 ${(exif.length + 2).toString(16).padStart(4, "0")}`);
	return Buffer.concat([jpeg.subarray(0, 2), marker, exif, jpeg.subarray(2)]);
}
