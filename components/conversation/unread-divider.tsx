import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { space, themedStyles } from "@/theme";

export function UnreadDivider({ count }: { count: number }): ReactElement {
	const styles = useStyles();
	return (
		<View style={styles.divider}>
			<View style={styles.rule} />
			<Text role="heading" aria-level={2} variant="caption" color="accent">
				{count === 1 ? "1 unread message" : `${count.toLocaleString("en-US")} unread messages`}
			</Text>
			<View style={styles.rule} />
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	divider: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.md,
		paddingHorizontal: space.md,
		paddingTop: space.lg,
	},
	rule: { flex: 1, height: 1, opacity: 0.4, backgroundColor: colors.accent },
}));
