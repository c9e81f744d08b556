import type { AccessibilityProps } from "react-native";
import { wordingOf } from "@/src/content/wording";
import type { Message } from "@/src/stores/messages";
import { splitLinks } from "@/src/text/links";
import { useOpenLink } from "./useOpenLink";

const MENU = { name: "longpress", label: "Message options" };

/** A screen reader takes a bubble as one element, so its menu and links are offered as actions. */
export function useSpokenActions(message: Message, openMenu: () => void): AccessibilityProps {
	const openLink = useOpenLink();
	const links = splitLinks(wordingOf(message)).flatMap(({ text, url }) =>
		url ? [{ name: url, label: `Open ${text}` }] : [],
	);
	return {
		accessibilityActions: [MENU, ...links],
		onAccessibilityAction: ({ nativeEvent: { actionName } }) =>
			actionName === MENU.name ? openMenu() : openLink(actionName),
	};
}
