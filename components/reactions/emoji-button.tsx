import type { ReactElement } from "react";
import { Pressable, Text } from "react-native";
import { radius, size, themedStyles } from "@/theme";

interface EmojiButtonProps {
	emoji: string;
	/** The accessible name. A screen reader names a bare emoji in the reader's own language. */
	label?: string;
	isChosen?: boolean;
	onPress: () => void;
}

/** Lighter than other controls, because a sheet draws hundreds. */
export function EmojiButton({ emoji, label, isChosen, onPress }: EmojiButtonProps): ReactElement {
	const styles = useStyles();
	return (
		<Pressable
			role="button"
			aria-label={label}
			onPress={onPress}
			style={({ pressed }) => [styles.round, (pressed || isChosen) && styles.lit]}
		>
			<Text allowFontScaling={false} style={styles.emoji}>
				{emoji}
			</Text>
		</Pressable>
	);
}

const useStyles = themedStyles((colors) => ({
	round: {
		alignItems: "center",
		justifyContent: "center",
		width: size.target,
		height: size.target,
		borderRadius: radius.pill,
	},
	lit: { backgroundColor: colors.line },
	emoji: { fontSize: 26, lineHeight: 34, color: colors.text },
}));
