import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { ChatAvatar } from "@/components/groups/chat-avatar";
import { Text } from "@/components/ui/text";
import { useChatTitle } from "@/hooks/useChatTitle";
import { column, radius, space, themedStyles } from "@/theme";

interface PortraitProps {
	conversationId: string;
	isSpeaking?: boolean;
	/** Lines under the name. */
	children: ReactNode;
}

/** Whom a call is with, for when there is no picture to show. */
export function Portrait({ conversationId, isSpeaking, children }: PortraitProps): ReactElement {
	const styles = useStyles();
	return (
		<ScrollView tabIndex={0} contentContainerStyle={styles.area}>
			<View style={[styles.ring, isSpeaking && styles.speaking]}>
				<ChatAvatar conversationId={conversationId} size="xl" />
			</View>
			<Text role="heading" variant="title" centered numberOfLines={3} style={styles.name}>
				{useChatTitle(conversationId)}
			</Text>
			{children}
		</ScrollView>
	);
}

const useStyles = themedStyles((colors) => ({
	area: {
		...column,
		flexGrow: 0.6,
		alignItems: "center",
		justifyContent: "center",
		gap: space.sm,
		paddingHorizontal: space.xl,
		paddingVertical: space.lg,
	},
	ring: {
		padding: space.xs,
		borderRadius: radius.pill,
		borderWidth: 3,
		borderColor: "transparent",
	},
	speaking: { borderColor: colors.accent },
	name: { width: "100%" },
}));
