import { randomUUID } from "expo-crypto";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import type { PlainFiles } from "@/src/ports/files";

const OWN_FOLDER = "Unsealed";

// Whole folders, because Android's cropper leaves a file that the picker doesn't report.
const CACHE_FOLDERS = [
	OWN_FOLDER,
	"ImagePicker",
	"ImageManipulator",
	"DocumentPicker",
	"Camera",
	"Audio",
	"ExpoAudio",
];

export function deleteIfThere(entry: File | Directory): void {
	if (entry.exists) entry.delete();
}

export const plainFiles: PlainFiles = {
	async open(uri) {
		const handle = new File(uri).open(FileMode.ReadOnly);
		return {
			size: handle.size ?? 0,
			read: async (length) => handle.readBytes(length),
			close: () => handle.close(),
		};
	},
	async write({ name }, chunks) {
		const file = new File(Paths.cache, OWN_FOLDER, randomUUID(), name);
		try {
			file.create({ intermediates: true });
			for await (const chunk of chunks) file.write(chunk, { append: true });
			return file.uri;
		} catch (error) {
			deleteIfThere(file.parentDirectory);
			throw error;
		}
	},
	remove(uri) {
		if (uri.startsWith(Paths.cache.uri)) deleteIfThere(new File(uri));
	},
	clear() {
		for (const name of CACHE_FOLDERS) deleteIfThere(new Directory(Paths.cache, name));
	},
};
