import { isAdmin } from "@alcove/protocol/roster";
import type { ReactElement } from "react";
import { ChatSettingsRows } from "@/components/chats/chat-settings-rows";
import { ConnectionBanner } from "@/components/navigation/connection-banner";
import { NamePlate } from "@/components/people/name-plate";
import { Header } from "@/components/ui/header";
import { RowGroup } from "@/components/ui/row-group";
import { Screen } from "@/components/ui/screen";
import { useClient } from "@/contexts/client";
import { useHasLeft } from "@/hooks/useHasLeft";
import type { Group } from "@/src/stores/groups";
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
			<NamePlate avatar={<GroupAvatar group={group} size="xl" />} name={group.name}>
				{isAdmin(group.members, identity.id) && <AdminButtons group={group} />}
			</NamePlate>
			{hasLeft && <ReadOnlyBanner />}
			<RowGroup label="Chat">
				<ChatSettingsRows conversationId={group.id} />
			</RowGroup>
			<MemberList group={group} />
			{!hasLeft && <LeaveRow group={group} />}
		</Screen>
	);
}
