import type { PlainFiles } from "@/src/ports/files";

/** A browser's files are object URLs, which end with the page. */
export const plainFiles: PlainFiles = {
	async open(uri) {
		const blob = await (await fetch(uri)).blob();
		let offset = 0;
		return {
			size: blob.size,
			async read(length) {
				offset += length;
				return new Uint8Array(await blob.slice(offset - length, offset).arrayBuffer());
			},
			close() {},
		};
	},
	async write({ mime }, chunks) {
		const parts: Blob[] = [];
		for await (const chunk of chunks) parts.push(new Blob([new Uint8Array(chunk)]));
		return URL.createObjectURL(new Blob(parts, { type: mime }));
	},
	remove: (uri) => URL.revokeObjectURL(uri),
	clear() {},
};
