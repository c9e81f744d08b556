import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { size, space } from "@/theme";

interface SendFailureProps {
	wording: string;
	onRetry?: () => void;
}

export function SendFailure({ wording, onRetry }: SendFailureProps): ReactElement {
	const words = (
		<Text role="alert" variant="note" color="danger" style={styles.words}>
			{wording}
		</Text>
	);
	if (!onRetry) return <View style={styles.line}>{words}</View>;
	return (
		<Touchable aria-label={wording} onPress={onRetry} style={[styles.line, styles.target]}>
			<Icon name="refresh" size="xs" color="danger" />
			{words}
		</Touchable>
	);
}

const styles = StyleSheet.create({
	line: { flexDirection: "row", gap: space.xs, maxWidth: "100%", padding: space.xs },
	target: { minHeight: size.target },
	words: { flexShrink: 1 },
});
