import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { radius, size, space, themedStyles } from "@/theme";
import { Text } from "./text";

/** Sits under the header, where neither the keyboard nor the tab bar can hide it. */
export function Toast({ message }: { message: string }): ReactElement {
	const styles = useStyles();
	const { top } = useSafeAreaInsets();
	useAnnouncement(message);
	return (
		<View role="status" style={[styles.pill, { top: top + size.target + space.xl }]}>
			<Text variant="detailStrong" color="onInk" centered>
				{message}
			</Text>
		</View>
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
