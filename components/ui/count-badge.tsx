import type { ReactElement } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { radius, space, themedStyles } from "@/theme";
import { Text } from "./text";

const MOST_SHOWN = 99;
const SIDE = 22;

interface CountBadgeProps {
	count: number;
	/** What is counted, for screen readers: "unread". */
	label: string;
	style?: StyleProp<ViewStyle>;
}

export function CountBadge({ count, label, style }: CountBadgeProps): ReactElement | null {
	const styles = useStyles();
	if (count === 0) return null;
	return (
		<View role="img" aria-label={`${count} ${label}`} style={[styles.badge, style]}>
			<Text variant="caption" color="onInk" maxFontSizeMultiplier={1.3}>
				{count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
			</Text>
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	badge: {
		alignItems: "center",
		justifyContent: "center",
		minWidth: SIDE,
		minHeight: SIDE,
		paddingHorizontal: space.xs,
		borderRadius: radius.pill,
		backgroundColor: colors.ink,
	},
}));
