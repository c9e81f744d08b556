import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Text } from "@/components/ui/text";
import { useNamingText } from "@/hooks/useNamingText";
import { wordingOf } from "@/src/content/wording";
import type { Message } from "@/src/stores/messages";
import { space } from "@/theme";

/** A change to the group. These often come several in a row, so they have no icon. */
export function GroupNotice({ message }: { message: Message }): ReactElement {
	const text = useNamingText((reader) => wordingOf(message, reader));
	return (
		<Text variant="note" color="muted" centered style={styles.line}>
			{text}
		</Text>
	);
}

const styles = StyleSheet.create({
	// The sentence is English, whatever script the name at its start is in.
	line: { paddingHorizontal: space.xxl, paddingTop: space.md, writingDirection: "ltr" },
});
