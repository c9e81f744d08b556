import { heirOf } from "@alcove/protocol/roster";
import { type ReactElement, useState } from "react";
import { Dialog } from "@/components/ui/dialog";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { useClient } from "@/contexts/client";
import { leaveGroup } from "@/src/actions/groups";
import type { Client } from "@/src/client";
import type { Group } from "@/src/stores/groups";
import { distinctNameOf } from "@/src/stores/namesakes";

function outcomeOfLeaving({ store, identity }: Client, { members }: Group): string {
	if (members.length === 1) return "You are its last member, so the group will be deleted.";
	const heir = heirOf(members, identity.id);
	return heir
		? `${distinctNameOf(store, heir.id)} will become the admin.`
		: "Only an admin can add you again.";
}

export function LeaveRow({ group }: { group: Group }): ReactElement {
	const client = useClient();
	const [isAsking, setAsking] = useState(false);
	return (
		<>
			<RowGroup>
				<Row label="Leave group" icon="exit" danger onPress={() => setAsking(true)} />
			</RowGroup>
			{isAsking && (
				<Dialog
					title={`Leave “${group.name}”?`}
					message={`${outcomeOfLeaving(client, group)} The messages that you have stay on your phone.`}
					confirm={{ label: "Leave", danger: true, run: () => leaveGroup(client, group.id) }}
					onClose={() => setAsking(false)}
				/>
			)}
		</>
	);
}
