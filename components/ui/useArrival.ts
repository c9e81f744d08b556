import { useEffect } from "react";
import type { ViewStyle } from "react-native";
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

const ARRIVAL = { duration: 220, easing: Easing.out(Easing.cubic) };

/** A style that fades a view in as it rises into place by so many points. */
export function useArrival(rise: number): ReturnType<typeof useAnimatedStyle<ViewStyle>> {
	const progress = useSharedValue(0);
	useEffect(() => progress.set(withTiming(1, ARRIVAL)), [progress]);
	return useAnimatedStyle<ViewStyle>(() => ({
		opacity: progress.get(),
		transform: [{ translateY: (1 - progress.get()) * rise }],
	}));
}
