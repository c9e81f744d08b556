import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/text";
import { useToday } from "@/hooks/useToday";
import { dayName } from "@/src/text/times";
import { space, themedStyles } from "@/theme";

export function DayMark({ time }: { time: number }): ReactElement {
	const styles = useStyles();
	const today = useToday();
	return (
		<View style={styles.mark}>
			<View style={styles.rule} />
			<Text role="heading" aria-level={2} variant="caption" color="muted">
				{dayName(time, today)}
			</Text>
			<View style={styles.rule} />
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	mark: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: space.md,
		paddingTop: space.xl,
	},
	rule: { width: space.xxxl, height: StyleSheet.hairlineWidth, backgroundColor: colors.line },
}));
