import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withDelay,
	withRepeat,
	withTiming,
} from "react-native-reanimated";
import { TypistNames } from "@/components/groups/typist-names";
import { useRow } from "@/hooks/useRow";
import { typists } from "@/src/stores/chats";
import { radius, space, themedStyles } from "@/theme";

const PULSE_MS = 480;
const DELAYS_MS = [0, 160, 320];

export function TypingDots({ conversationId }: { conversationId: string }): ReactElement | null {
	const styles = useStyles();
	const isTyping = useRow(typists, conversationId) !== undefined;
	if (!isTyping) return null;
	return (
		<View style={styles.line}>
			<View accessible role="img" aria-label="Typing" style={styles.bubble}>
				{DELAYS_MS.map((delay) => (
					<Dot key={delay} delay={delay} />
				))}
			</View>
			<TypistNames conversationId={conversationId} />
		</View>
	);
}

function Dot({ delay }: { delay: number }): ReactElement {
	const styles = useStyles();
	const opacity = useSharedValue(0.35);
	useEffect(() => {
		opacity.set(withDelay(delay, withRepeat(withTiming(1, { duration: PULSE_MS }), -1, true)));
	}, [opacity, delay]);
	const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
	return <Animated.View style={[styles.dot, pulse]} />;
}

const useStyles = themedStyles((colors) => ({
	line: { flexDirection: "row", alignItems: "flex-end", paddingHorizontal: space.md },
	bubble: {
		flexDirection: "row",
		alignSelf: "flex-start",
		gap: space.xs,
		marginTop: space.md,
		padding: space.lg,
		borderRadius: radius.bubble,
		borderBottomStartRadius: radius.sm,
		backgroundColor: colors.card,
	},
	dot: {
		width: space.sm,
		height: space.sm,
		borderRadius: radius.pill,
		backgroundColor: colors.muted,
	},
}));
