import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ChatCard } from "@/components/chats/chat-card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/client";
import { useChatTitle } from "@/hooks/useChatTitle";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useRow } from "@/hooks/useRow";
import { CALL_NAMES, outcomeWording } from "@/src/calls/wording";
import type { LoggedCall } from "@/src/stores/call-log";
import { groups } from "@/src/stores/groups";
import { timeOrDay } from "@/src/text/times";
import { space } from "@/theme";
import { CALL_ICONS } from "./call-icons";
import { useIsCallable } from "./useIsCallable";
import { useNames } from "./useNames";

interface HistoryRowProps {
	call: LoggedCall;
	today: number;
	onCallBack: () => void;
}

export function HistoryRow({ call, today, onCallBack }: HistoryRowProps): ReactElement {
	const { conversationId, kind } = call;
	const title = useChatTitle(conversationId);
	const names = useNames(useRow(groups, conversationId) ? call.participantIds : []);
	const outcome = outcomeWording(call, call.startedBy === useClient().identity.id);
	const time = timeOrDay(call.startedAt, today);
	const isMissed = call.outcome === "missed";
	const isCallable = useIsCallable(conversationId);
	const canCallBack = useIsOnline() && isCallable;
	const label = [title, CALL_NAMES[kind], outcome, names, time].filter(Boolean).join(", ");

	return (
		<View style={styles.slot}>
			<ChatCard
				conversationId={conversationId}
				title={title}
				titleColor={isMissed ? "danger" : "text"}
				time={time}
				aria-label={label}
				accessibilityHint="Calls back"
				onPress={canCallBack ? onCallBack : undefined}
			>
				<View style={styles.line}>
					<Icon name={CALL_ICONS[kind]} size="sm" color={isMissed ? "danger" : "muted"} />
					<Text variant="detail" color={isMissed ? "danger" : "muted"} style={styles.outcome}>
						{outcome}
					</Text>
				</View>
				{names ? (
					<Text variant="note" color="muted" numberOfLines={2}>
						{names}
					</Text>
				) : null}
			</ChatCard>
		</View>
	);
}

const styles = StyleSheet.create({
	slot: { marginBottom: space.sm },
	line: { flexDirection: "row", alignItems: "center", gap: space.sm },
	outcome: { flex: 1 },
});
