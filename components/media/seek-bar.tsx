import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { clamp } from "react-native-reanimated";
import type { VoiceDetails } from "@/src/stores/attachments";
import { minutesAndSeconds } from "@/src/text/times";
import { type ColorName, size, space } from "@/theme";
import { Waveform } from "./waveform";

const SPOKEN_STEP_MS = 5000;

interface SeekBarProps {
	note: VoiceDetails;
	positionMs: number;
	color: ColorName;
	onSeek: (positionMs: number) => void;
}

export function SeekBar({ note, positionMs, color, onSeek }: SeekBarProps): ReactElement {
	const { durationMs, waveform } = note;
	const [width, setWidth] = useState(1);
	const [draggedToMs, setDraggedToMs] = useState<number>();
	const timeAt = (x: number): number => clamp(x / width, 0, 1) * durationMs;

	// It starts sooner than the swipe to reply, and so wins over it.
	const drag = Gesture.Pan()
		.runOnJS(true)
		.activeOffsetX([-space.xs, space.xs])
		.onUpdate(({ x }) => setDraggedToMs(timeAt(x)))
		.onEnd(({ x }) => onSeek(timeAt(x)))
		.onFinalize(() => setDraggedToMs(undefined));
	const tap = Gesture.Tap()
		.runOnJS(true)
		.maxDistance(space.xs)
		.onStart(({ x }) => onSeek(timeAt(x)));

	return (
		<GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
			<View
				accessible
				role="slider"
				aria-label="Position"
				aria-valuemin={0}
				aria-valuemax={durationMs}
				aria-valuenow={Math.round(positionMs)}
				aria-valuetext={`${minutesAndSeconds(positionMs)} of ${minutesAndSeconds(durationMs)}`}
				accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
				onAccessibilityAction={({ nativeEvent: { actionName } }) => {
					const step = actionName === "increment" ? SPOKEN_STEP_MS : -SPOKEN_STEP_MS;
					onSeek(clamp(positionMs + step, 0, durationMs));
				}}
				onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
				style={styles.bar}
			>
				<Waveform
					levels={waveform}
					played={(draggedToMs ?? positionMs) / durationMs}
					color={color}
				/>
			</View>
		</GestureDetector>
	);
}

const styles = StyleSheet.create({
	bar: { flex: 1, minWidth: 0, height: size.target, justifyContent: "center" },
});
