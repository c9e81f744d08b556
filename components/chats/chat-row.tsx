import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { CountBadge } from "@/components/ui/count-badge";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/client";
import type { ChatListing } from "@/hooks/useChatList";
import { useMutedUntil } from "@/hooks/useMutedUntil";
import { prepareChat } from "@/src/actions/timeline";
import { timeOrDay } from "@/src/text/times";
import { type ColorName, space, useTheme } from "@/theme";
import { ChatCard } from "./chat-card";
import { ChatGist } from "./chat-gist";

const SPOKEN_MENU = [{ name: "longpress", label: "Chat options" }];

interface ChatRowProps extends ChatListing {
	today: number;
	onPress: () => void;
	onLongPress?: () => void;
}

export function ChatRow(props: ChatRowProps): ReactElement {
	const { chat, peer, title, distinction, pinnedAt, today, onPress, onLongPress } = props;
	const client = useClient();
	const { colors } = useTheme();
	const isMuted = useMutedUntil(chat.id) !== null;
	return (
		<ChatCard
			conversationId={chat.id}
			title={title}
			signs={
				<>
					{peer?.isVerified && <Sign icon="shield-checkmark" label="Verified" color="accent" />}
					{isMuted && <Sign icon="notifications-off" label="Muted" />}
				</>
			}
			time={timeOrDay(chat.last?.time ?? chat.activeAt, today)}
			isFresh={chat.unread > 0 && !isMuted}
			onPressIn={() => prepareChat(client, chat.id)}
			onPress={onPress}
			onLongPress={onLongPress}
			accessibilityActions={onLongPress && SPOKEN_MENU}
			onAccessibilityAction={onLongPress}
		>
			{distinction ? (
				<Text variant="caption" color="muted" numberOfLines={1}>
					{distinction}
				</Text>
			) : null}
			<View style={styles.line}>
				<ChatGist chat={chat} />
				{pinnedAt !== undefined && (
					<View role="img" aria-label="Pinned" style={styles.pin}>
						<Icon name="pin" size="sm" />
					</View>
				)}
				<CountBadge
					count={chat.unread}
					label="unread"
					style={isMuted && { backgroundColor: colors.muted }}
				/>
			</View>
		</ChatCard>
	);
}

interface SignProps {
	icon: IconName;
	label: string;
	color?: ColorName;
}

function Sign({ icon, label, color = "muted" }: SignProps): ReactElement {
	return (
		<View role="img" aria-label={label}>
			<Icon name={icon} size="xs" color={color} />
		</View>
	);
}

const styles = StyleSheet.create({
	line: { flexDirection: "row", alignItems: "center", gap: space.sm },
	pin: { transform: [{ rotate: "40deg" }] },
});
