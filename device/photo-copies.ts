import { Directory, Paths } from "expo-file-system";

// Whole folders, because Android's cropper leaves a file that the picker doesn't report.
const CACHE_FOLDERS = ["ImagePicker", "ImageManipulator"];

/** Deletes the unencrypted copies that picking and editing a photo leave in the cache. */
export function deletePhotoCopies(): void {
	for (const name of CACHE_FOLDERS) {
		const folder = new Directory(Paths.cache, name);
		if (folder.exists) folder.delete();
	}
}
