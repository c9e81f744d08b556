import { getStringAsync, setStringAsync } from "expo-clipboard";
import {
	ImpactFeedbackStyle,
	impactAsync,
	NotificationFeedbackType,
	notificationAsync,
} from "expo-haptics";
import { Linking, Share } from "react-native";
import type { Clipboard, HapticKind, Haptics, Launcher, Sharing } from "@/src/ports/interaction";

export const clipboard: Clipboard = {
	async copy(text) {
		await setStringAsync(text);
	},
	paste: () => getStringAsync(),
};

export const sharing: Sharing = {
	async shareText(message) {
		await Share.share({ message });
	},
};

const FEEDBACK: Record<HapticKind, () => Promise<void>> = {
	tap: () => impactAsync(ImpactFeedbackStyle.Light),
	press: () => impactAsync(ImpactFeedbackStyle.Medium),
	success: () => notificationAsync(NotificationFeedbackType.Success),
	error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const haptics: Haptics = {
	play(kind) {
		// A phone that can't vibrate is no reason to fail the action.
		FEEDBACK[kind]().catch(() => {});
	},
};

export const launcher: Launcher = {
	openUrl: (url) => Linking.openURL(url),
	openSettings: () => Linking.openSettings(),
};
