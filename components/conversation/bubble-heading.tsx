import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useClient } from "@/contexts/client";
import { useAction } from "@/hooks/useAction";
import { showMessage } from "@/src/actions/timeline";
import { quoteOf } from "@/src/stores/messages";
import { space } from "@/theme";
import type { BodyProps } from "./bodies/body-props";
import { Quote } from "./quote";

/** Where a post comes from: that it was forwarded, or what it replies to. */
export function BubbleHeading({ message, isOwn, onLongPress }: BodyProps): ReactElement {
	const client = useClient();
	const jump = useAction(showMessage);
	const original = quoteOf(message);
	const color = isOwn ? "mutedOnInk" : "muted";
	return (
		<>
			{message.body.isForwarded && (
				<View style={styles.forwarded}>
					<Icon name="arrow-redo" size="xs" color={color} />
					<Text variant="caption" color={color}>
						Forwarded
					</Text>
				</View>
			)}
			{original && (
				<Touchable
					accessibilityHint="Shows the original message"
					onPress={() => jump.run(client, original)}
					onLongPress={onLongPress}
					style={styles.quote}
				>
					<Quote original={original} surface={isOwn ? "ink" : "card"} lines={2} />
				</Touchable>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	forwarded: { flexDirection: "row", alignItems: "center", gap: space.xs },
	quote: { marginHorizontal: -(space.xs + space.xxs) },
});
