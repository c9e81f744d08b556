import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { space } from "@/theme";
import { Quote } from "./quote";
import type { Subject } from "./useComposition";

export function ComposerSubject({
	intent,
	message,
	onCancel,
}: Subject & { onCancel: () => void }): ReactElement {
	return (
		<View style={styles.subject}>
			<View style={styles.quote}>
				{intent === "reply" ? (
					<Quote original={message} surface="card" lines={1} />
				) : (
					<View style={styles.editing}>
						<Icon name="create" size="sm" color="accent" />
						<Text variant="detailStrong" color="accent">
							Editing message
						</Text>
					</View>
				)}
			</View>
			<IconButton
				label={`Cancel ${intent}`}
				icon="close"
				variant="plain"
				size="md"
				onPress={onCancel}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	subject: { flexDirection: "row", alignItems: "center", gap: space.sm },
	editing: { flexDirection: "row", alignItems: "center", gap: space.sm, paddingStart: space.lg },
	quote: { flex: 1, minWidth: 0 },
});
