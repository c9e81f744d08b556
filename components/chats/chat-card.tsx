import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { ChatAvatar } from "@/components/groups/chat-avatar";
import { Text } from "@/components/ui/text";
import { Touchable, type TouchableProps } from "@/components/ui/touchable";
import { type ColorName, radius, space, themedStyles } from "@/theme";

interface ChatCardProps extends TouchableProps {
	conversationId: string;
	title: string;
	/** Small signs that follow the title. */
	signs?: ReactNode;
	time: string;
	isFresh?: boolean;
	titleColor?: ColorName;
}

/** The shape that a chat, a call and a message found by search have in common. */
export function ChatCard({
	conversationId,
	title,
	signs,
	time,
	isFresh,
	titleColor,
	children,
	...rest
}: ChatCardProps): ReactElement {
	const styles = useStyles();
	const content = (
		<>
			<ChatAvatar conversationId={conversationId} size="lg" />
			<View style={styles.words}>
				<View style={styles.heading}>
					<Text variant="strong" color={titleColor} numberOfLines={1} style={styles.title}>
						{title}
					</Text>
					{signs}
					<Text variant="caption" color={isFresh ? "text" : "muted"} style={styles.time}>
						{time}
					</Text>
				</View>
				{children}
			</View>
		</>
	);
	// A disabled control would be faded, and the card is still there to be read.
	return rest.onPress ? (
		<Touchable {...rest} style={styles.card}>
			{content}
		</Touchable>
	) : (
		<View accessible role="group" aria-label={rest["aria-label"]} style={styles.card}>
			{content}
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	card: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.md,
		padding: space.md,
		paddingEnd: space.lg,
		borderRadius: radius.card,
		backgroundColor: colors.card,
	},
	words: { flex: 1, minWidth: 0, gap: space.xxs },
	heading: { flexDirection: "row", alignItems: "center", gap: space.xs },
	title: { flexShrink: 1 },
	time: { flexShrink: 0, marginStart: "auto", paddingStart: space.xs },
}));
