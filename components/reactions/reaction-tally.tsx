import type { ReactElement } from "react";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { Message } from "@/src/stores/messages";
import { distinct } from "@/src/support/lists";
import { radius, size, space, themedStyles } from "@/theme";
import { reactorsOf } from "./reactors";

const KINDS_SHOWN = 3;
const HEIGHT = 30;

interface ReactionTallyProps {
	message: Message;
	onPress: () => void;
}

/** Hangs from a bubble's lower edge, with the most given reactions first. */
export function ReactionTally({ message, onPress }: ReactionTallyProps): ReactElement | null {
	const styles = useStyles();
	const given = reactorsOf(message).map(({ emoji }) => emoji);
	if (given.length === 0) return null;
	const countOf = (emoji: string): number => given.filter((each) => each === emoji).length;
	const kinds = distinct(given).sort((a, b) => countOf(b) - countOf(a));
	return (
		<Touchable
			aria-label={`Reactions: ${kinds.map((emoji) => `${emoji} ${countOf(emoji)}`).join(", ")}`}
			hitSlop={(size.target - HEIGHT) / 2}
			pressedScale={0.92}
			onPress={onPress}
			style={styles.pill}
		>
			{kinds.slice(0, KINDS_SHOWN).map((emoji) => (
				<Text key={emoji} variant="detail">
					{emoji}
				</Text>
			))}
			{given.length > 1 && (
				<Text variant="caption" color="muted">
					{given.length}
				</Text>
			)}
		</Touchable>
	);
}

const useStyles = themedStyles((colors) => ({
	pill: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.xxs + 1,
		minHeight: HEIGHT,
		marginTop: -space.xs - space.xxs,
		marginHorizontal: space.sm,
		paddingHorizontal: space.sm - 1,
		borderRadius: radius.pill,
		borderWidth: 2,
		borderColor: colors.ground,
		backgroundColor: colors.card,
	},
}));
