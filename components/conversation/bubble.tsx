import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useDevice } from "@/contexts/device";
import { useSpokenActions } from "@/hooks/useSpokenActions";
import { hasFile } from "@/src/stores/attachments";
import type { DeliveryStatus } from "@/src/stores/chats";
import { radius, size, space, themedStyles } from "@/theme";
import type { BodyProps } from "./bodies/body-props";
import { BubbleHeading } from "./bubble-heading";
import { BubbleStamp } from "./bubble-stamp";
import { useAuthorName } from "./useAuthorName";

interface BubbleProps extends BodyProps {
	/** Follows closely on another from the same person. */
	continuesRun: boolean;
	status: DeliveryStatus | null;
	onPress?: () => void;
	children: ReactNode;
}

/** Not a `Touchable`: a spring for each of a screenful of bubbles would slow the opening of a chat. */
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
	const { haptics } = useDevice();
	const author = useAuthorName(message.authorId);
	const spokenActions = useSpokenActions(message, onLongPress);
	const hasHeading = message.body.isForwarded || message.body.replyTo !== undefined;
	return (
		<Pressable
			role="article"
			// As one element it would hide a file's controls from a screen reader.
			accessible={!hasFile(message)}
			accessibilityHint={`From ${author}`}
			{...spokenActions}
			onPress={onPress}
			onLongPress={() => {
				haptics.play("press");
				onLongPress();
			}}
			style={({ pressed }) => [
				styles.bubble,
				pressed && styles.pressed,
				hasFile(message) && styles.card,
				isOwn ? styles.own : styles.other,
				continuesRun && (isOwn ? styles.ownInRun : styles.otherInRun),
			]}
		>
			{hasHeading && <BubbleHeading message={message} isOwn={isOwn} onLongPress={onLongPress} />}
			<View style={styles.lines}>
				<View style={hasFile(message) ? styles.cardBody : styles.body}>{children}</View>
				<BubbleStamp message={message} isOwn={isOwn} status={status} />
			</View>
		</Pressable>
	);
}

const useStyles = themedStyles((colors) => ({
	bubble: {
		justifyContent: "center",
		gap: space.xs,
		maxWidth: "84%",
		minHeight: size.target,
		paddingHorizontal: space.md + space.xxs,
		paddingVertical: space.sm,
		borderRadius: radius.bubble,
	},
	pressed: { opacity: 0.8 },
	own: { borderBottomEndRadius: radius.sm, backgroundColor: colors.ink },
	other: { borderBottomStartRadius: radius.sm, backgroundColor: colors.card },
	ownInRun: { borderTopEndRadius: radius.sm },
	otherInRun: { borderTopStartRadius: radius.sm },
	// The time shares a short message's line, and wraps under a longer one.
	lines: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end", columnGap: space.sm },
	body: { maxWidth: "100%" },
	card: { width: 288 },
	cardBody: { width: "100%" },
}));
