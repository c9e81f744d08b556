import type { ReactElement, ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { useDevice } from "@/contexts/device";
import type { HapticKind } from "@/src/ports/interaction";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const SPRING = { damping: 22, stiffness: 420, mass: 0.6 };
const DISABLED_OPACITY = 0.4;
const PRESSED_FADE = 0.25;

type OwnProps = "style" | "children" | "onPress" | "onLongPress" | "onPressIn" | "onPressOut";

export interface TouchableProps extends Omit<PressableProps, OwnProps> {
	onPressIn?: () => void;
	onPress?: () => void;
	onLongPress?: () => void;
	/** Small controls need to shrink further than wide ones for the press to show. */
	pressedScale?: number;
	style?: StyleProp<ViewStyle>;
	children: ReactNode;
}

/** The base of every control: it springs under the finger and answers with a haptic tick. */
export function Touchable({
	onPressIn,
	onPress,
	onLongPress,
	pressedScale = 0.98,
	style,
	...rest
}: TouchableProps): ReactElement {
	const { haptics } = useDevice();
	const depth = useSharedValue(0);
	const restingOpacity = rest.disabled && !rest["aria-busy"] ? DISABLED_OPACITY : 1;
	const pressStyle = useAnimatedStyle(() => ({
		opacity: restingOpacity - depth.get() * PRESSED_FADE,
		transform: [{ scale: 1 - depth.get() * (1 - pressedScale) }],
	}));

	function withHaptic(kind: HapticKind, handler: () => void): () => void {
		return () => {
			haptics.play(kind);
			handler();
		};
	}

	return (
		<AnimatedPressable
			role="button"
			onPress={onPress && withHaptic("tap", onPress)}
			onLongPress={onLongPress && withHaptic("press", onLongPress)}
			onPressIn={() => {
				depth.set(withSpring(1, SPRING));
				onPressIn?.();
			}}
			onPressOut={() => depth.set(withSpring(0, SPRING))}
			style={[style, pressStyle]}
			{...rest}
		/>
	);
}
