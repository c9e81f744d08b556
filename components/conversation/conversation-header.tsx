import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { CallButtons } from "@/components/calls/call-buttons";
import { GroupTitle } from "@/components/groups/group-title";
import { ProfileSummary } from "@/components/people/profile-summary";
import { Header } from "@/components/ui/header";
import { Touchable } from "@/components/ui/touchable";
import type { Group } from "@/src/stores/groups";
import { nameOf, type Person } from "@/src/stores/people";
import { size } from "@/theme";

interface ConversationHeaderProps {
	conversationId: string;
	peer: Person | undefined;
	group: Group | undefined;
	onShowInfo: () => void;
}

export function ConversationHeader({
	conversationId,
	peer,
	group,
	onShowInfo,
}: ConversationHeaderProps): ReactElement {
	return (
		<Header
			actions={<CallButtons conversationId={conversationId} />}
			title={
				group ? (
					<GroupTitle group={group} />
				) : (
					<Touchable
						aria-label="Contact info"
						accessibilityHint={nameOf(peer)}
						onPress={onShowInfo}
						style={styles.title}
					>
						<ProfileSummary profile={peer?.profile ?? null} size="md" />
					</Touchable>
				)
			}
		/>
	);
}

const styles = StyleSheet.create({
	title: { alignItems: "center", justifyContent: "center", minHeight: size.target },
});
