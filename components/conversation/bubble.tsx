import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useRow } from "@/hooks/useRow";
import { useSpokenActions } from "@/hooks/useSpokenActions";
import type { DeliveryStatus } from "@/src/stores/chats";
import type { Message } from "@/src/stores/messages";
import { nameOf, people } from "@/src/stores/people";
import { clockTime } from "@/src/text/times";
import { radius, size, space, themedStyles } from "@/theme";
import { Tick } from "./tick";

interface BubbleProps {
	message: Message;
	isOwn: boolean;
	/** Follows closely on another from the same person. */
	continuesRun: boolean;
	status: DeliveryStatus | null;
	onPress?: () => void;
	onLongPress: () => void;
	children: ReactNode;
}

export function Bubble({
	message,
	isOwn,
	continuesRun,
	status,
	onPress,
	onLongPress,
	children,
}: BubbleProps): ReactElement {
	const styles = useStyles();
	const author = useRow(people, message.authorId);
	const spokenActions = useSpokenActions(message, onLongPress);
	return (
		<Touchable
			role="article"
			accessibilityHint={`From ${isOwn ? "you" : nameOf(author)}`}
			{...spokenActions}
			onPress={onPress}
			onLongPress={onLongPress}
			style={[
				styles.bubble,
				isOwn ? styles.own : styles.other,
				continuesRun && (isOwn ? styles.ownInRun : styles.otherInRun),
			]}
		>
			<View style={styles.body}>{children}</View>
			<View style={styles.stamp}>
				<Text variant="caption" color={isOwn ? "mutedOnInk" : "muted"}>
					{clockTime(message.time)}
				</Text>
				{status && <Tick status={status} surface="ink" />}
			</View>
		</Touchable>
	);
}

const useStyles = themedStyles((colors) => ({
	// The time shares a short message's line, and wraps under a longer one.
	bubble: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "flex-end",
		alignContent: "center",
		columnGap: space.sm,
		maxWidth: "84%",
		minHeight: size.target,
		paddingHorizontal: space.md + space.xxs,
		paddingVertical: space.sm,
		borderRadius: radius.bubble,
	},
	own: { borderBottomEndRadius: radius.sm, backgroundColor: colors.ink },
	other: { borderBottomStartRadius: radius.sm, backgroundColor: colors.card },
	ownInRun: { borderTopEndRadius: radius.sm },
	otherInRun: { borderTopStartRadius: radius.sm },
	body: { maxWidth: "100%" },
	stamp: {
		flexGrow: 1,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "flex-end",
		gap: space.xs,
		paddingVertical: 1,
	},
}));
