import { uploadBytes } from "@/dev/headless/upload-bytes";
import type { SealedFiles } from "@/src/ports/files";

function unlessMissing(error: unknown): undefined {
	if (error instanceof DOMException && error.name === "NotFoundError") return undefined;
	throw error;
}

/** Keeps chunks in the browser's origin-private file system, laid out as on a phone. */
export function openSealedFiles(folder: string): SealedFiles {
	async function root(create = false): Promise<FileSystemDirectoryHandle> {
		return (await navigator.storage.getDirectory()).getDirectoryHandle(folder, { create });
	}

	async function handleOf(
		name: string,
		index: number,
		create = false,
	): Promise<FileSystemFileHandle> {
		const directory = await (await root(create)).getDirectoryHandle(name, { create });
		return directory.getFileHandle(`${index}`, { create });
	}

	async function fileOf(name: string, index: number): Promise<File | undefined> {
		return (await handleOf(name, index).catch(unlessMissing))?.getFile();
	}

	return {
		async read(name, index) {
			const file = await fileOf(name, index);
			return file && new Uint8Array(await file.arrayBuffer());
		},
		async write(name, index, chunk) {
			const stream = await (await handleOf(name, index, true)).createWritable();
			await stream.write(new Uint8Array(chunk));
			await stream.close();
		},
		upload: async (name, index, request) => uploadBytes(await fileOf(name, index), request),
		remove: (name) =>
			root()
				.then((directory) => directory.removeEntry(name, { recursive: true }))
				.catch(unlessMissing),
		async clear() {
			const origin = await navigator.storage.getDirectory();
			await origin.removeEntry(folder, { recursive: true }).catch(unlessMissing);
		},
	};
}
