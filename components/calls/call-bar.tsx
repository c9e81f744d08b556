import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useShell } from "@/contexts/shell";
import { useChatTitle } from "@/hooks/useChatTitle";
import { useValue } from "@/hooks/useValue";
import { type CurrentCall, currentCall, endedCall } from "@/src/stores/calls";
import { size, space, themedStyles } from "@/theme";
import { useCallStatus } from "./useCallStatus";

export const CALL_BAR_HEIGHT = size.target;

const WORDS = {
	variant: "detailStrong",
	color: "onInk",
	numberOfLines: 1,
	maxFontSizeMultiplier: 1.6,
} as const;

/** Stays above the other screens while a call is put aside, and leads back to it. */
export function CallBar(): ReactElement {
	const styles = useStyles();
	const { isMinimized } = useShell().switchboard;
	const call = useValue(currentCall);
	const reason = useValue(endedCall)?.reason;
	return (
		<View style={[styles.bar, { paddingTop: useSafeAreaInsets().top }]}>
			<Touchable
				aria-label={call ? "Return to call" : undefined}
				onPress={() => isMinimized.set(false)}
				style={styles.line}
			>
				{call ? <Summary call={call} /> : <Text {...WORDS}>{reason?.title ?? "Call ended"}</Text>}
			</Touchable>
		</View>
	);
}

function Summary({ call }: { call: CurrentCall }): ReactElement {
	return (
		<>
			<Icon name={call.facing ? "videocam" : "call"} size="sm" color="onInk" />
			{call.isMuted && <Icon name="mic-off" size="sm" color="onInk" />}
			<Text {...WORDS} style={useStyles().name}>
				{useChatTitle(call.conversationId)}
			</Text>
			<Text {...WORDS} style={useStyles().status}>
				{useCallStatus(call)}
			</Text>
		</>
	);
}

const useStyles = themedStyles((colors) => ({
	bar: { position: "absolute", top: 0, left: 0, right: 0, backgroundColor: colors.accent },
	line: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: space.sm,
		height: CALL_BAR_HEIGHT,
		paddingHorizontal: space.xl,
	},
	name: { flex: 1 },
	status: { fontVariant: ["tabular-nums"] },
}));
