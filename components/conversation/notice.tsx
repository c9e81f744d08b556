import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { space } from "@/theme";

/** A line from the app itself, among the messages. */
export function Notice({ icon, text }: { icon: IconName; text: string }): ReactElement {
	return (
		<View style={styles.notice}>
			<Icon name={icon} size="sm" color="muted" />
			<Text variant="note" color="muted" centered>
				{text}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	notice: {
		alignItems: "center",
		gap: space.xs,
		paddingHorizontal: space.xxl,
		paddingTop: space.lg,
		paddingBottom: space.xs,
	},
});
