import { getDocumentAsync } from "expo-document-picker";
import { launchImageLibraryAsync } from "expo-image-picker";
import { Platform } from "react-native";
import type { Pickers } from "@/src/ports/media";

export const pickers: Pickers = {
	async photos(selectionLimit) {
		const { assets } = await launchImageLibraryAsync({
			allowsMultipleSelection: true,
			orderedSelection: true,
			selectionLimit,
			// Anything less and Android keeps only a GIF's first frame.
			quality: 1,
		});
		return assets?.map(({ uri }) => uri) ?? [];
	},
	async documents() {
		// iOS has made a copy already, and a second would leave the first behind.
		const copyToCacheDirectory = Platform.OS !== "ios";
		const { assets } = await getDocumentAsync({
			multiple: true,
			base64: false,
			copyToCacheDirectory,
		});
		return assets?.map(({ uri, name, mimeType }) => ({ uri, name, mime: mimeType ?? "" })) ?? [];
	},
};
