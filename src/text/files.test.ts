import fc from "fast-check";
import { tidyFileName, tidyMime, typeAndSize } from "./files";

test.each([
	["Q3 #2 50%.pdf", "Q3 #2 50%.pdf"],
	["../x.txt", "x.txt"],
	["C:\\Users\\ava\\notes.txt", "notes.txt"],
	[".env", ".env"],
	["..", "file"],
	["", "file"],
	["invoice\u202Efdp.exe", "invoicefdp.exe"],
	[`${"报".repeat(200)}.pdf`, `${"报".repeat(78)}.pdf`],
])("the name %j becomes %j", (given, expected) => {
	expect(tidyFileName(given)).toBe(expected);
});

test("any name becomes one short path segment", () => {
	const piece = fc.oneof(
		fc.constantFrom("/", "\\", ".", "..", "\0", " "),
		fc.string({ unit: "binary" }),
	);
	fc.assert(
		fc.property(fc.array(piece, { maxLength: 60, size: "max" }), (pieces) => {
			const name = tidyFileName(pieces.join(""));
			expect(name).toMatch(/^(?!\.*$)[^/\\\0]+$/);
			expect(Buffer.byteLength(name)).toBeLessThan(256);
		}),
		{ seed: 5 },
	);
});

test.each([
	["Text/Plain; charset=utf-8", "text/plain"],
	["text/html\r\nX: y", "application/octet-stream"],
	["", "application/octet-stream"],
])("the type %j becomes %j", (given, expected) => {
	expect(tidyMime(given)).toBe(expected);
});

test.each([
	["README", 0, "File · 0 B"],
	["a.tar.gz", 2048, "GZ · 2 KB"],
	["scan.pdf", 1_048_000, "PDF · 1 MB"],
	["film.mov", 104_857_600, "MOV · 100 MB"],
])("%s of %i bytes is %s", (name, bytes, expected) => {
	expect(typeAndSize(name, bytes)).toBe(expected);
});
