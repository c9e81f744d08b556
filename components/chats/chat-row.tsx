import { formatSecureId } from "@alcove/protocol/secure-id";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { PersonAvatar } from "@/components/people/person-avatar";
import { CountBadge } from "@/components/ui/count-badge";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { ChatListing } from "@/hooks/useChatList";
import { nameOf } from "@/src/stores/people";
import { timeOrDay } from "@/src/text/times";
import { radius, space, themedStyles } from "@/theme";
import { ChatPreview } from "./chat-preview";

interface ChatRowProps extends ChatListing {
	today: number;
}

export function ChatRow({ chat, peer, needsSecureId, today }: ChatRowProps): ReactElement {
	const styles = useStyles();
	const router = useRouter();
	return (
		<Touchable onPress={() => router.navigate(`/chat/${chat.id}`)} style={styles.row}>
			<PersonAvatar profile={peer?.profile} size="lg" />
			<View style={styles.words}>
				<View style={styles.line}>
					<Text variant="strong" numberOfLines={1} style={styles.name}>
						{nameOf(peer)}
					</Text>
					<Text variant="caption" color={chat.unread > 0 ? "text" : "muted"}>
						{timeOrDay(chat.last?.time ?? chat.activeAt, today)}
					</Text>
				</View>
				{needsSecureId && peer?.profile && (
					<Text variant="caption" color="muted" numberOfLines={1}>
						{formatSecureId(peer.profile.secureId)}
						{!peer.isContact && " · Not a contact"}
					</Text>
				)}
				<View style={styles.line}>
					<ChatPreview chat={chat} />
					<CountBadge count={chat.unread} label="unread" />
				</View>
			</View>
		</Touchable>
	);
}

const useStyles = themedStyles((colors) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.md,
		marginBottom: space.sm,
		padding: space.md,
		paddingEnd: space.lg,
		borderRadius: radius.card,
		backgroundColor: colors.card,
	},
	words: { flex: 1, minWidth: 0, gap: space.xxs },
	line: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
		gap: space.sm,
	},
	name: { flexShrink: 1 },
}));
