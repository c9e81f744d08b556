import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/client";
import { useRow } from "@/hooks/useRow";
import { wordingOf } from "@/src/content/wording";
import { isStandingPost, type MessageRef, messageKey } from "@/src/stores/messages";
import { shownMessages } from "@/src/stores/timeline";
import { radius, size, space, useTheme } from "@/theme";
import { useAuthorName } from "./useAuthorName";

const TINTS = {
	card: { mark: "accent", words: "muted", wash: "text" },
	ink: { mark: "accentOnInk", words: "mutedOnInk", wash: "onInk" },
} as const;

interface QuoteProps {
	original: MessageRef;
	surface: keyof typeof TINTS;
	lines: number;
}

/** Draws the original as it is now, so a quote follows its edits and goes when it does. */
export function Quote({ original, surface, lines }: QuoteProps): ReactElement {
	const { store } = useClient();
	const { colors } = useTheme();
	const tints = TINTS[surface];
	const message = useRow(shownMessages, messageKey(original));
	const author = useAuthorName(message?.authorId);
	const stands = message !== undefined && isStandingPost(message);
	return (
		<View style={styles.quote}>
			<View
				style={[StyleSheet.absoluteFill, styles.wash, { backgroundColor: colors[tints.wash] }]}
			/>
			<View style={[styles.mark, { backgroundColor: colors[stands ? tints.mark : tints.words] }]} />
			<View style={styles.words}>
				{stands && (
					<Text variant="caption" color={tints.mark} numberOfLines={1}>
						{author}
					</Text>
				)}
				<Text variant="detail" color={tints.words} numberOfLines={lines}>
					{stands ? wordingOf(message, store).replace(/\s+/g, " ") : "Original message unavailable"}
				</Text>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	quote: {
		flexDirection: "row",
		minHeight: size.target,
		overflow: "hidden",
		borderRadius: radius.md,
	},
	wash: { opacity: 0.06 },
	mark: { width: space.xs },
	words: {
		flexShrink: 1,
		justifyContent: "center",
		paddingHorizontal: space.sm + space.xxs,
		paddingVertical: space.xs + space.xxs,
	},
});
