import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import type { SealedFiles } from "@/src/ports/files";
import { deleteIfThere } from "./plain-files";

// On iOS this is the folder that the app keeps out of backups.
const HOME =
	Platform.OS === "ios"
		? new Directory(Paths.document.parentDirectory, "Library", "Application Support")
		: Paths.document;

/** A chunk is a file of its own, which the system can upload without JavaScript holding its bytes. */
export function openSealedFiles(folder: string): SealedFiles {
	const root = new Directory(HOME, "attachments", folder);
	const chunkFile = (name: string, index: number): File => new File(root, name, `${index}`);
	return {
		async read(name, index) {
			const file = chunkFile(name, index);
			return file.exists ? file.bytes() : undefined;
		},
		async write(name, index, chunk) {
			const file = chunkFile(name, index);
			file.create({ intermediates: true, overwrite: true });
			file.write(chunk);
		},
		upload: (name, index, { url, headers, signal, onProgress }) =>
			chunkFile(name, index).upload(url, {
				httpMethod: "PUT",
				// iOS may put off a background session's requests, and keeps their headers on disk.
				sessionType: "foreground",
				headers,
				signal,
				onProgress: ({ bytesSent }) => onProgress(bytesSent),
			}),
		remove: async (name) => deleteIfThere(new Directory(root, name)),
		clear: async () => deleteIfThere(root),
	};
}
