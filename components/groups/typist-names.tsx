import { seatOf } from "@alcove/protocol/roster";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/client";
import { useRow } from "@/hooks/useRow";
import { listOfNames } from "@/src/content/group-wording";
import { typists } from "@/src/stores/chats";
import { groups } from "@/src/stores/groups";
import { distinctNameOf } from "@/src/stores/namesakes";
import { space } from "@/theme";

/** Who is behind the typing dots. It shows nothing in a direct chat. */
export function TypistNames({ conversationId }: { conversationId: string }): ReactElement | null {
	const { store } = useClient();
	const members = useRow(groups, conversationId)?.members ?? [];
	const names = (useRow(typists, conversationId) ?? [])
		.filter((userId) => seatOf(members, userId))
		.map((userId) => distinctNameOf(store, userId));
	if (names.length === 0) return null;
	return (
		<Text variant="caption" color="muted" numberOfLines={2} style={styles.names}>
			{`${listOfNames(names)} ${names.length > 1 ? "are" : "is"} typing`}
		</Text>
	);
}

const styles = StyleSheet.create({
	names: { flexShrink: 1, padding: space.md, paddingStart: space.sm, writingDirection: "ltr" },
});
