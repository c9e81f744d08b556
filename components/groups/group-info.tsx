import { isAdmin } from "@alcove/protocol/roster";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ChatSettingsRows } from "@/components/chats/chat-settings-rows";
import { ConnectionBanner } from "@/components/navigation/connection-banner";
import { Header } from "@/components/ui/header";
import { RowGroup } from "@/components/ui/row-group";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/client";
import { useHasLeft } from "@/hooks/useHasLeft";
import type { Group } from "@/src/stores/groups";
import { space } from "@/theme";
import { AdminButtons } from "./admin-buttons";
import { GroupAvatar } from "./group-avatar";
import { ReadOnlyBanner } from "./group-standing";
import { LeaveRow } from "./leave-row";
import { MemberList } from "./member-list";

export function GroupInfo({ group }: { group: Group }): ReactElement {
	const { identity } = useClient();
	const hasLeft = useHasLeft(group.id);
	const header = (
		<>
			<Header title="Group info" />
			<ConnectionBanner />
		</>
	);
	return (
		<Screen header={header}>
			<View style={styles.portrait}>
				<GroupAvatar group={group} size="xl" />
				<Text variant="title" centered style={styles.name}>
					{group.name}
				</Text>
				{isAdmin(group.members, identity.id) && <AdminButtons group={group} />}
			</View>
			{hasLeft && <ReadOnlyBanner />}
			<RowGroup label="Chat">
				<ChatSettingsRows conversationId={group.id} />
			</RowGroup>
			<MemberList group={group} />
			{!hasLeft && <LeaveRow group={group} />}
		</Screen>
	);
}

const styles = StyleSheet.create({
	portrait: { alignItems: "center", gap: space.md, paddingTop: space.sm },
	name: { maxWidth: "100%" },
});
