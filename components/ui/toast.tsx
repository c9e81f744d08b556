import type { ReactElement } from "react";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { radius, size, space, themedStyles } from "@/theme";
import { Text } from "./text";
import { useArrival } from "./useArrival";

/** Sits under the header, where neither the keyboard nor the tab bar can hide it. */
export function Toast({ message }: { message: string }): ReactElement {
	const styles = useStyles();
	const { top } = useSafeAreaInsets();
	const drop = useArrival(-space.md);
	useAnnouncement(message);
	return (
		<Animated.View role="status" style={[styles.pill, drop, { top: top + size.target + space.xl }]}>
			<Text variant="detailStrong" color="onInk" centered>
				{message}
			</Text>
		</Animated.View>
	);
}

const useStyles = themedStyles((colors) => ({
	pill: {
		position: "absolute",
		alignSelf: "center",
		maxWidth: "88%",
		paddingHorizontal: space.xl,
		paddingVertical: space.md,
		borderRadius: radius.card,
		borderWidth: 2,
		borderColor: colors.ground,
		backgroundColor: colors.ink,
		pointerEvents: "none",
	},
}));
