import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
	clamp,
	useAnimatedStyle,
	useSharedValue,
	withTiming,
} from "react-native-reanimated";

const DOUBLE_TAP_SCALE = 2.5;
const LARGEST_SCALE = 8;

type Lens = { scale: number; x: number; y: number };

interface ZoomProps {
	aspectRatio: number;
	children: ReactNode;
}

/** Fits a picture into the space that is left. A pinch or a double tap zooms it, and a drag moves it. */
export function Zoom({ aspectRatio, children }: ZoomProps): ReactElement {
	const [stage, setStage] = useState({ width: 0, height: 0 });
	const width = Math.min(stage.width, stage.height * aspectRatio);
	const height = width / aspectRatio;
	const lens = useSharedValue<Lens>({ scale: 1, x: 0, y: 0 });

	function keptInView({ scale, x, y }: Lens): Lens {
		"worklet";
		const spareX = Math.max(0, (width * scale - stage.width) / 2);
		const spareY = Math.max(0, (height * scale - stage.height) / 2);
		return { scale, x: clamp(x, -spareX, spareX), y: clamp(y, -spareY, spareY) };
	}

	/** Keeps the point under the fingers where it is. */
	function zoomedTo(wanted: number, pointX: number, pointY: number): Lens {
		"worklet";
		const from = lens.get();
		const scale = clamp(wanted, 1, LARGEST_SCALE);
		const growth = scale / from.scale;
		const x = from.x * growth + (pointX - stage.width / 2) * (1 - growth);
		const y = from.y * growth + (pointY - stage.height / 2) * (1 - growth);
		return keptInView({ scale, x, y });
	}

	const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
		lens.set(zoomedTo(lens.get().scale * scaleChange, focalX, focalY)),
	);
	const drag = Gesture.Pan()
		.averageTouches(true)
		.onChange(({ changeX, changeY }) => {
			const { scale, x, y } = lens.get();
			lens.set(keptInView({ scale, x: x + changeX, y: y + changeY }));
		});
	const doubleTap = Gesture.Tap()
		.numberOfTaps(2)
		.onStart(({ x, y }) =>
			lens.set(withTiming(zoomedTo(lens.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE, x, y))),
		);
	const magnify = useAnimatedStyle(() => {
		const { scale, x, y } = lens.get();
		return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
	});

	return (
		<GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
			<View onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)} style={styles.stage}>
				<Animated.View style={[{ width, height }, magnify]}>{children}</Animated.View>
			</View>
		</GestureDetector>
	);
}

const styles = StyleSheet.create({
	stage: { flex: 1, alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
