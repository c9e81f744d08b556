import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import path from "node:path";
import { memoryStorage } from "@/dev/headless/memory-storage";
import type { KeyValueStorage } from "@/src/ports/storage";

/** Rewrites one JSON file on each change, which is quick enough for a demo's few messages. */
export function fileStorage(file: string): KeyValueStorage {
	mkdirSync(path.dirname(file), { recursive: true });
	const entries = new Map<string, string>(
		existsSync(file) ? JSON.parse(readFileSync(file, "utf8")) : [],
	);
	const memory = memoryStorage(entries);

	function save(): void {
		writeFileSync(`${file}.new`, JSON.stringify([...entries]), { mode: 0o600 });
		renameSync(`${file}.new`, file);
	}

	return {
		getMany: memory.getMany,
		setMany: (changes) => memory.setMany(changes).then(save),
		removeMany: (keys) => memory.removeMany(keys).then(save),
		clear: () => memory.clear().then(save),
	};
}
