import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
	clamp,
	useAnimatedStyle,
	useSharedValue,
	withSpring,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Icon } from "@/components/ui/icon";
import { useDevice } from "@/contexts/device";
import { size, space } from "@/theme";

const TRIGGER = 56;
const FURTHEST = 72;
const RETURN = { damping: 28, stiffness: 380, mass: 0.7 };

interface SwipeToReplyProps {
	isEnabled: boolean;
	onReply: () => void;
	children: ReactNode;
}

export function SwipeToReply({ isEnabled, onReply, children }: SwipeToReplyProps): ReactElement {
	const { haptics } = useDevice();
	const [isSwiping, setSwiping] = useState(false);
	const shift = useSharedValue(0);
	const slide = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));
	const tick = (): void => haptics.play("tap");

	const swipe = Gesture.Pan()
		.enabled(isEnabled)
		.activeOffsetX(space.lg)
		.failOffsetY([-space.md, space.md])
		// The screen's edge belongs to the system's swipe back.
		.hitSlop({ left: -space.xl })
		.onStart(() => scheduleOnRN(setSwiping, true))
		.onUpdate(({ translationX }) => {
			if (translationX >= TRIGGER && shift.get() < TRIGGER) scheduleOnRN(tick);
			shift.set(clamp(translationX, 0, FURTHEST));
		})
		.onEnd(({ translationX }, isReleased) => {
			if (isReleased && translationX >= TRIGGER) scheduleOnRN(onReply);
			scheduleOnRN(setSwiping, false);
			shift.set(withSpring(0, RETURN));
		});

	return (
		<GestureDetector gesture={swipe} touchAction="pan-y">
			<Animated.View style={slide}>
				{isSwiping && (
					<View style={styles.arrow}>
						<Icon name="arrow-undo" color="muted" />
					</View>
				)}
				{children}
			</Animated.View>
		</GestureDetector>
	);
}

const styles = StyleSheet.create({
	arrow: {
		position: "absolute",
		top: 0,
		bottom: 0,
		left: -size.target,
		width: size.target,
		alignItems: "center",
		justifyContent: "center",
	},
});
