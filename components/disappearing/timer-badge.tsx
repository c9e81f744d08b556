import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { shortTimerName, timerName } from "@/src/text/timers";
import { size, space } from "@/theme";
import { useTimer } from "./useTimer";

/** Says, where a message is written, that it won't last. */
export function TimerBadge({ conversationId }: { conversationId: string }): ReactElement | null {
	const timer = useTimer(conversationId);
	if (timer === null) return null;
	return (
		<View
			accessible
			role="img"
			aria-label={`New messages last ${timerName(timer)}`}
			style={styles.badge}
		>
			<Icon name="timer" size="sm" color="muted" />
			<Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
				{shortTimerName(timer)}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	badge: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.xxs,
		height: size.control,
		marginStart: -space.md,
		paddingEnd: space.md,
	},
});
