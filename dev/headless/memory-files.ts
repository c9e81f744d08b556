import type { SealedFiles } from "@/src/ports/files";
import { uploadBytes } from "./upload-bytes";

export function memoryFiles(files = new Map<string, Uint8Array[]>()): SealedFiles {
	return {
		read: async (name, index) => files.get(name)?.[index],
		async write(name, index, chunk) {
			files.set(name, Object.assign(files.get(name) ?? [], { [index]: chunk }));
		},
		upload(name, index, request) {
			const chunk = files.get(name)?.[index];
			return uploadBytes(chunk && Buffer.from(chunk), request);
		},
		remove: async (name) => void files.delete(name),
		clear: async () => files.clear(),
	};
}

/** Gives the same files each time that a folder is opened. */
export function memoryFolders(): (folder: string) => SealedFiles {
	const opened = new Map<string, SealedFiles>();
	return (folder) => {
		const files = opened.get(folder) ?? memoryFiles();
		opened.set(folder, files);
		return files;
	};
}
