import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAuthorName } from "@/components/conversation/useAuthorName";
import { PersonAvatar } from "@/components/people/person-avatar";
import { Text } from "@/components/ui/text";
import { useRow } from "@/hooks/useRow";
import { people } from "@/src/stores/people";
import { avatarSize, space } from "@/theme";

interface FromMemberProps {
	authorId: string;
	continuesRun: boolean;
	/** The bubble. */
	children: ReactNode;
}

/** Puts the author's picture and name at the start of each run of their messages. */
export function FromMember({ authorId, continuesRun, children }: FromMemberProps): ReactElement {
	const author = useRow(people, authorId);
	const name = useAuthorName(authorId);
	return (
		<View style={styles.whole}>
			{!continuesRun && (
				<Text variant="caption" color="muted" style={styles.name}>
					{name}
				</Text>
			)}
			<View style={styles.line}>
				<View style={styles.gutter}>
					{!continuesRun && <PersonAvatar profile={author?.profile} size="sm" />}
				</View>
				<View style={styles.bubble}>{children}</View>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	whole: { alignSelf: "stretch", gap: space.xs },
	name: { alignSelf: "flex-start", marginStart: avatarSize.sm + space.sm + space.md },
	line: { flexDirection: "row", gap: space.sm },
	gutter: { width: avatarSize.sm, paddingTop: space.xs },
	bubble: { flex: 1, minWidth: 0, alignItems: "flex-start" },
});
