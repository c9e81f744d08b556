import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { EmojiButton } from "./emoji-button";

const USUAL = ["❤️", "👍", "😂", "😮", "😢", "🙏"];
const WIDE_ENOUGH_FOR_ALL = 360;

interface QuickReactionsProps {
	chosen: string | null | undefined;
	/** Null when the chosen one is pressed again. */
	onReact: (emoji: string | null) => void;
	onMore: () => void;
}

export function QuickReactions({ chosen, onReact, onMore }: QuickReactionsProps): ReactElement {
	const usual = useWindowDimensions().width < WIDE_ENOUGH_FOR_ALL ? USUAL.slice(0, -1) : USUAL;
	const offered = chosen && !usual.includes(chosen) ? [...usual.slice(0, -1), chosen] : usual;
	return (
		<View style={styles.bar}>
			{offered.map((emoji) => (
				<EmojiButton
					key={emoji}
					emoji={emoji}
					label={emoji === chosen ? `Remove ${emoji}` : `React with ${emoji}`}
					isChosen={emoji === chosen}
					onPress={() => onReact(emoji === chosen ? null : emoji)}
				/>
			))}
			<IconButton label="More reactions" icon="add" onPress={onMore} />
		</View>
	);
}

const styles = StyleSheet.create({
	bar: { flexDirection: "row", justifyContent: "space-between" },
});
