import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/client";
import { wordingOf } from "@/src/content/wording";
import { space } from "@/theme";
import type { BodyProps } from "./body-props";

/** The app's words in place of a message, drawn so that nobody could type the same. */
export function PlaceholderBody({
	message,
	isOwn,
	icon,
}: BodyProps & { icon: IconName }): ReactElement {
	const { store } = useClient();
	const color = isOwn ? "mutedOnInk" : "muted";
	return (
		<View style={styles.line}>
			<Icon name={icon} size="sm" color={color} />
			<Text variant="detail" color={color} style={styles.words}>
				{wordingOf(message, store)}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	line: { flexDirection: "row", alignItems: "center", gap: space.sm },
	words: { flexShrink: 1 },
});
