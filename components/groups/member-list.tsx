import { isAdmin, MAX_GROUP_MEMBERS, seatOf } from "@alcove/protocol/roster";
import { useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { Avatar } from "@/components/ui/avatar";
import { LinkRow } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { useClient } from "@/contexts/client";
import { useRow } from "@/hooks/useRow";
import { memberCount } from "@/src/content/group-wording";
import type { Group } from "@/src/stores/groups";
import { people } from "@/src/stores/people";
import { MemberMenu } from "./member-menu";
import { MemberRow } from "./member-row";

export function MemberList({ group }: { group: Group }): ReactElement | null {
	const userId = useClient().identity.id;
	const router = useRouter();
	const [chosenId, setChosenId] = useState<string>();
	const chosen = useRow(people, chosenId);
	const { members } = group;
	const isFull = members.length === MAX_GROUP_MEMBERS;
	if (members.length === 0) return null;

	return (
		<>
			<RowGroup
				label={seatOf(members, userId) ? memberCount(members.length) : "Last known members"}
			>
				{isAdmin(members, userId) && (
					<LinkRow
						label="Add members"
						detail={isFull ? "The group is full" : undefined}
						leading={<Avatar name="" figure="add" />}
						disabled={isFull}
						onPress={() => router.navigate(`/group/${group.id}/add`)}
					/>
				)}
				{members.map(({ id, role }) => (
					<MemberRow
						key={id}
						userId={id}
						note={role === "admin" ? "Admin" : "Member"}
						onPress={id === userId ? undefined : () => setChosenId(id)}
					/>
				))}
			</RowGroup>
			{chosen && (
				<MemberMenu group={group} person={chosen} onClose={() => setChosenId(undefined)} />
			)}
		</>
	);
}
