import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useHasLeft } from "@/hooks/useHasLeft";
import { memberCount } from "@/src/content/group-wording";
import type { Group } from "@/src/stores/groups";
import { size, space } from "@/theme";
import { GroupAvatar } from "./group-avatar";

/** The middle of a group's header, which leads to Group info. */
export function GroupTitle({ group }: { group: Group }): ReactElement {
	const router = useRouter();
	const hasLeft = useHasLeft(group.id);
	return (
		<Touchable
			aria-label="Group info"
			accessibilityHint={group.name}
			onPress={() => router.navigate(`/group/${group.id}`)}
			style={styles.title}
		>
			<GroupAvatar group={group} size="md" />
			<View style={styles.words}>
				<Text role="heading" variant="strong" numberOfLines={1}>
					{group.name}
				</Text>
				<Text variant="caption" color="muted" numberOfLines={1}>
					{hasLeft ? "Group" : memberCount(group.members.length)}
				</Text>
			</View>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	title: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: space.md,
		minHeight: size.target,
	},
	words: { flexShrink: 1 },
});
