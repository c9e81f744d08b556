import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { DeliveryStatus } from "@/src/stores/chats";
import type { Message } from "@/src/stores/messages";
import { timerName } from "@/src/text/timers";
import { clockTime } from "@/src/text/times";
import { space } from "@/theme";
import { Tick } from "./tick";

interface BubbleStampProps {
	message: Message;
	isOwn: boolean;
	status: DeliveryStatus | null;
}

export function BubbleStamp({ message, isOwn, status }: BubbleStampProps): ReactElement {
	const { expiresAfter } = message.body;
	const color = isOwn ? "mutedOnInk" : "muted";
	return (
		<View style={styles.stamp}>
			{message.editStamp !== undefined && (
				<Text variant="caption" color={color}>
					Edited
				</Text>
			)}
			<Text variant="caption" color={color}>
				{clockTime(message.time)}
			</Text>
			{expiresAfter !== undefined && (
				<View role="img" aria-label={`Disappears ${timerName(expiresAfter)} after sending`}>
					<Icon name="timer" size="xs" color={color} />
				</View>
			)}
			{status && <Tick status={status} surface="ink" />}
		</View>
	);
}

const styles = StyleSheet.create({
	stamp: {
		flexGrow: 1,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "flex-end",
		gap: space.xs,
		paddingVertical: 1,
	},
});
