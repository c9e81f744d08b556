import type { ReactElement } from "react";
import { Text as Span, StyleSheet } from "react-native";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/client";
import { useOpenLink } from "@/hooks/useOpenLink";
import { wordingOf } from "@/src/content/wording";
import { directionOf } from "@/src/text/direction";
import { isFewEmoji } from "@/src/text/emoji";
import { splitLinks } from "@/src/text/links";
import type { BodyProps } from "./body-props";

const MOST_ENLARGED = 3;

export function TextBody({ message, isOwn, onLongPress }: BodyProps): ReactElement {
	const { store } = useClient();
	const openLink = useOpenLink();
	const words = wordingOf(message, store);
	return (
		<Text
			color={isOwn ? "onInk" : "text"}
			style={[styles[directionOf(words)], isFewEmoji(words, MOST_ENLARGED) && styles.large]}
		>
			{splitLinks(words).map(({ start, text, url }) =>
				url ? (
					<Span
						key={start}
						role="link"
						onPress={() => openLink(url)}
						onLongPress={onLongPress}
						style={styles.link}
					>
						{text}
					</Span>
				) : (
					text
				),
			)}
		</Text>
	);
}

const styles = StyleSheet.create({
	ltr: { writingDirection: "ltr", textAlign: "left" },
	rtl: { writingDirection: "rtl", textAlign: "right" },
	large: { fontSize: 40, lineHeight: 52 },
	link: { textDecorationLine: "underline" },
});
