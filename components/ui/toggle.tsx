import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { radius, themedStyles } from "@/theme";

const THUMB = 22;
const TRAVEL = 20;
const RIM = 2;

/** The picture of a switch. Its whole row is the control, so the target is large. */
export function Toggle({ isOn }: { isOn: boolean }): ReactElement {
	const styles = useStyles();
	const slide = useAnimatedStyle(() => ({
		transform: [{ translateX: withTiming(isOn ? TRAVEL : 0, { duration: 160 }) }],
	}));
	return (
		<View style={[styles.track, isOn && styles.trackOn]}>
			<Animated.View style={[styles.thumb, isOn && styles.thumbOn, slide]} />
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	track: {
		width: THUMB + TRAVEL + 4 * RIM,
		padding: RIM,
		borderRadius: radius.pill,
		borderWidth: RIM,
		borderColor: colors.outline,
	},
	trackOn: { borderColor: colors.accent, backgroundColor: colors.accent },
	thumb: {
		width: THUMB,
		height: THUMB,
		borderRadius: radius.pill,
		backgroundColor: colors.outline,
	},
	thumbOn: { backgroundColor: colors.onInk },
}));
