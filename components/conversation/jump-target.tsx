import { type ReactElement, useEffect, useEffectEvent, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
	ReduceMotion,
	useAnimatedStyle,
	useSharedValue,
	withDelay,
	withTiming,
} from "react-native-reanimated";
import { space, themedStyles } from "@/theme";

const GLOW = { opacity: 0.18, stayMs: 1200, fadeMs: 700 };

interface JumpTargetProps {
	isHighlighted: boolean;
	/** Missing once the jump has landed. */
	onPlaced?: (row: View) => void;
}

/** Lies behind the row that a jump leads to. It says where that is, and lights it for a moment. */
export function JumpTarget({ isHighlighted, onPlaced }: JumpTargetProps): ReactElement {
	const styles = useStyles();
	const ref = useRef<View>(null);
	const opacity = useSharedValue(isHighlighted && onPlaced ? GLOW.opacity : 0);
	const glow = useAnimatedStyle(() => ({ opacity: opacity.get() }));

	const report = useEffectEvent(() => {
		if (ref.current) onPlaced?.(ref.current);
		// With less motion the fade is skipped, but the highlight still has to stay.
		opacity.set(
			withDelay(GLOW.stayMs, withTiming(0, { duration: GLOW.fadeMs }), ReduceMotion.Never),
		);
	});
	useEffect(() => {
		const frame = requestAnimationFrame(() => report());
		return () => cancelAnimationFrame(frame);
	}, []);

	return (
		<View ref={ref} collapsable={false} style={StyleSheet.absoluteFill}>
			<Animated.View style={[styles.glow, glow]} />
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	glow: { flex: 1, marginBottom: -space.xxs, backgroundColor: colors.accent },
}));
