import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { AddMembers } from "@/components/groups/add-members";
import { UnknownGroup } from "@/components/groups/unknown-group";
import { useRow } from "@/hooks/useRow";
import { groups } from "@/src/stores/groups";

export default function AddMembersRoute(): ReactElement {
	const { id } = useLocalSearchParams<{ id: string }>();
	const group = useRow(groups, id);
	return group ? <AddMembers group={group} /> : <UnknownGroup />;
}
