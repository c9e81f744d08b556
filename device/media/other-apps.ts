import { File } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { Asset } from "expo-media-library";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import type { HandOver, OtherApps } from "@/src/ports/media";

const FLAG_GRANT_READ_URI_PERMISSION = 1;
const ANDROID_11 = 30;

const share: HandOver = (uri, { mime }) => shareAsync(uri, { mimeType: mime });

const openOnAndroid: HandOver = async (uri, label) => {
	const data = new File(uri).contentUri;
	const intent = { data, type: label.mime, flags: FLAG_GRANT_READ_URI_PERMISSION };
	// With no app to view it, the share sheet can still save it.
	await startActivityAsync("android.intent.action.VIEW", intent).catch(() => share(uri, label));
};

const saveToGallery: HandOver = async (uri) => {
	await Asset.create(uri);
};

export const otherApps: OtherApps = {
	share,
	// The share sheet is also where iOS previews a file and lists the apps that open it.
	open: Platform.OS === "android" ? openOnAndroid : share,
	saveToGallery: Platform.OS === "android" && Platform.Version < ANDROID_11 ? null : saveToGallery,
};
