import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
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
				<Quote
					original={message}
					surface="card"
					title={intent === "edit" ? "Editing" : undefined}
					lines={1}
				/>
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
	quote: { flex: 1, minWidth: 0 },
});
