import { formatSecureId } from "@alcove/protocol/secure-id";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ChatAvatar } from "@/components/groups/chat-avatar";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useHasLeft } from "@/hooks/useHasLeft";
import { memberCount } from "@/src/content/group-wording";
import type { Group } from "@/src/stores/groups";
import { nameOf, type Person } from "@/src/stores/people";
import { size, space } from "@/theme";

export interface ChatTitleProps {
	conversationId: string;
	peer: Person | undefined;
	group: Group | undefined;
}

/** The middle of a conversation's header, which leads to Contact info or Group info. */
export function ChatTitle({ conversationId, peer, group }: ChatTitleProps): ReactElement {
	const router = useRouter();
	const hasLeft = useHasLeft(conversationId);
	const title = group?.name ?? nameOf(peer);
	const members = group && (hasLeft ? "Group" : memberCount(group.members.length));
	const detail = peer?.profile ? formatSecureId(peer.profile.secureId) : members;
	return (
		<Touchable
			aria-label={group ? "Group info" : "Contact info"}
			accessibilityHint={title}
			onPress={() => router.navigate(group ? `/group/${group.id}` : `/contact/${peer?.id}`)}
			style={styles.title}
		>
			<ChatAvatar conversationId={conversationId} />
			<View style={styles.words}>
				<Text role="heading" variant="strong" numberOfLines={1}>
					{title}
				</Text>
				{detail ? (
					<Text variant="caption" color="muted" numberOfLines={1}>
						{detail}
					</Text>
				) : null}
			</View>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	title: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: space.sm,
		minHeight: size.target,
	},
	words: { flexShrink: 1 },
});
