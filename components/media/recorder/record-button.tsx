import { type ReactElement, useRef } from "react";
import { type GestureResponderEvent, View } from "react-native";
import Animated, {
	clamp,
	useAnimatedStyle,
	useSharedValue,
	withSpring,
} from "react-native-reanimated";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { useDevice } from "@/contexts/device";
import { radius, size, space, themedStyles } from "@/theme";
import type { VoiceRecorder } from "./useVoiceRecorder";

const CANCEL_DISTANCE = 110;
const LOCK_DISTANCE = 70;
const CLICK_LAG_MS = 500;

/**
 * Hold to record, slide left to cancel and up to lock. A screen reader or a keyboard can't hold,
 * so their press starts a hands-free recording.
 */
export function RecordButton({ recorder }: { recorder: VoiceRecorder }): ReactElement {
	const styles = useStyles();
	const { clock } = useDevice();
	const origin = useRef<{ pageX: number; pageY: number }>(undefined);
	const liftedAt = useRef(Number.NEGATIVE_INFINITY);
	const shift = useSharedValue({ x: 0, y: 0 });
	const isHeld = recorder.grip === "held";
	const follow = useAnimatedStyle(() => ({
		transform: [
			{ translateX: shift.get().x },
			{ translateY: shift.get().y },
			{ scale: withSpring(isHeld ? 1.25 : 1) },
		],
	}));

	function grab({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
		origin.current = { pageX, pageY };
		recorder.begin("held");
	}

	function letGo(outcome: () => void): void {
		if (origin.current) outcome();
		origin.current = undefined;
		liftedAt.current = clock.monotonic();
		shift.set({ x: 0, y: 0 });
	}

	function slide({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
		if (!origin.current) return;
		const x = clamp(pageX - origin.current.pageX, -CANCEL_DISTANCE, 0);
		const y = clamp(pageY - origin.current.pageY, -LOCK_DISTANCE, 0);
		if (x === -CANCEL_DISTANCE) letGo(() => recorder.end("discard"));
		else if (y === -LOCK_DISTANCE) letGo(recorder.lock);
		else shift.set(x < y ? { x, y: 0 } : { x: 0, y });
	}

	function beginHandsFree(): void {
		// A mouse ends its hold with a click.
		if (clock.monotonic() - liftedAt.current > CLICK_LAG_MS) recorder.begin("handsFree");
	}

	return (
		<View
			onStartShouldSetResponderCapture={() => true}
			onResponderTerminationRequest={() => false}
			onResponderGrant={grab}
			onResponderMove={slide}
			onResponderRelease={() => letGo(() => recorder.end("send"))}
			onResponderTerminate={() => letGo(() => recorder.end("keep"))}
		>
			{isHeld && (
				<View style={styles.lock}>
					<Icon name="lock-open" size="sm" />
					<Icon name="chevron-up" size="sm" color="muted" />
				</View>
			)}
			<Animated.View style={follow}>
				<IconButton
					label="Record voice note"
					icon="mic"
					variant="primary"
					size="md"
					accessibilityActions={[{ name: "activate" }]}
					onAccessibilityAction={beginHandsFree}
					onPress={beginHandsFree}
				/>
			</Animated.View>
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	lock: {
		position: "absolute",
		bottom: size.control + space.xl,
		alignSelf: "center",
		gap: space.sm,
		paddingHorizontal: space.sm + space.xxs,
		paddingVertical: space.md,
		borderRadius: radius.pill,
		borderWidth: 1,
		borderColor: colors.line,
		backgroundColor: colors.raised,
	},
}));
