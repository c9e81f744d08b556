import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { GroupInfo } from "@/components/groups/group-info";
import { UnknownGroup } from "@/components/groups/unknown-group";
import { useRow } from "@/hooks/useRow";
import { groups } from "@/src/stores/groups";

export default function GroupInfoRoute(): ReactElement {
	const { id } = useLocalSearchParams<{ id: string }>();
	const group = useRow(groups, id);
	return group ? <GroupInfo group={group} /> : <UnknownGroup />;
}
