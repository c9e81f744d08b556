import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { Platform } from "react-native";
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

/** Where iOS puts its copy of a picked document. */
const IOS_INBOX = `tmp/${Constants.expoConfig?.ios?.bundleIdentifier}-Inbox`;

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
		const folder = Paths.join(Paths.cache, OWN_FOLDER, randomUUID());
		// Encoded here, because the library leaves brackets alone and Android's URI parser refuses them.
		const file = new File(`${folder}/${encodeURIComponent(name)}`);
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
		if (!uri.startsWith(Paths.cache.uri) && !uri.includes(IOS_INBOX)) return;
		const file = new File(uri);
		deleteIfThere(uri.includes(`/${OWN_FOLDER}/`) ? file.parentDirectory : file);
	},
	clear() {
		for (const name of CACHE_FOLDERS) deleteIfThere(new Directory(Paths.cache, name));
		if (Platform.OS === "ios") {
			deleteIfThere(new Directory(Paths.document.parentDirectory, IOS_INBOX));
		}
	},
};
