import { randomUUID } from "node:crypto";
import type { PlainFiles } from "@/src/ports/files";

export interface FakePlainFiles extends PlainFiles {
	/** Every unencrypted file on the phone, by URI. */
	contents: Map<string, Uint8Array>;
	add(content: Uint8Array, name?: string): string;
}

export function fakePlainFiles(): FakePlainFiles {
	const contents = new Map<string, Uint8Array>();

	function add(content: Uint8Array, name = "picked"): string {
		const uri = `file:///cache/${randomUUID()}/${name}`;
		contents.set(uri, content);
		return uri;
	}

	return {
		contents,
		add,
		async open(uri) {
			const content = contents.get(uri);
			if (!content) throw new Error("No such file");
			let offset = 0;
			return {
				size: content.length,
				async read(length) {
					offset += length;
					return content.subarray(offset - length, offset);
				},
				close() {},
			};
		},
		async write({ name }, chunks) {
			const parts: Uint8Array[] = [];
			for await (const chunk of chunks) parts.push(chunk);
			return add(Buffer.concat(parts), name);
		},
		remove: (uri) => contents.delete(uri),
		clear: () => contents.clear(),
	};
}
