import type { AccessibilityProps } from "react-native";
import { useClient } from "@/contexts/client";
import { showMessage } from "@/src/actions/timeline";
import { type Message, quoteOf } from "@/src/stores/messages";
import { splitLinks } from "@/src/text/links";
import { useAction } from "./useAction";
import { useOpenLink } from "./useOpenLink";

/** A screen reader takes a bubble as one element, so its menu, quote and links are offered as actions. */
export function useSpokenActions(message: Message, openMenu: () => void): AccessibilityProps {
	const client = useClient();
	const openLink = useOpenLink();
	const jump = useAction(showMessage);
	const original = quoteOf(message);
	const actions = [{ name: "longpress", label: "Message options", run: openMenu }];
	if (original)
		actions.push({
			name: "original",
			label: "Show the original",
			run: () => jump.run(client, original),
		});
	for (const { text, url } of message.body.type === "text" ? splitLinks(message.body.text) : []) {
		if (url) actions.push({ name: url, label: `Open ${text}`, run: () => openLink(url) });
	}
	return {
		accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
		onAccessibilityAction: ({ nativeEvent }) =>
			actions.find(({ name }) => name === nativeEvent.actionName)?.run(),
	};
}
