import type { ReactElement } from "react";
import { View } from "react-native";
import { ChatAvatar } from "@/components/groups/chat-avatar";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useClient } from "@/contexts/client";
import { useChatTitle } from "@/hooks/useChatTitle";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useRow } from "@/hooks/useRow";
import { CALL_NAMES, outcomeWording } from "@/src/calls/wording";
import type { LoggedCall } from "@/src/stores/call-log";
import { groups } from "@/src/stores/groups";
import { timeOrDay } from "@/src/text/times";
import { radius, space, themedStyles } from "@/theme";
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
	const styles = useStyles();
	const title = useChatTitle(conversationId);
	const names = useNames(useRow(groups, conversationId) ? call.participantIds : []);
	const outcome = outcomeWording(call, call.startedBy === useClient().identity.id);
	const time = timeOrDay(call.startedAt, today);
	const isMissed = call.outcome === "missed";
	const isCallable = useIsCallable(conversationId);
	const canCallBack = useIsOnline() && isCallable;
	const label = [title, CALL_NAMES[kind], outcome, names, time].filter(Boolean).join(", ");

	const content = (
		<>
			<ChatAvatar conversationId={conversationId} size="lg" />
			<View style={styles.words}>
				<View style={styles.line}>
					<Text
						variant="strong"
						color={isMissed ? "danger" : "text"}
						numberOfLines={1}
						style={styles.filling}
					>
						{title}
					</Text>
					<Text variant="caption" color="muted">
						{time}
					</Text>
				</View>
				<View style={styles.line}>
					<Icon name={CALL_ICONS[kind]} size="sm" color={isMissed ? "danger" : "muted"} />
					<Text variant="detail" color={isMissed ? "danger" : "muted"} style={styles.filling}>
						{outcome}
					</Text>
				</View>
				{names ? (
					<Text variant="note" color="muted" numberOfLines={2}>
						{names}
					</Text>
				) : null}
			</View>
		</>
	);
	// A disabled control would be faded, and the history is still there to be read.
	return canCallBack ? (
		<Touchable
			aria-label={label}
			accessibilityHint="Calls back"
			onPress={onCallBack}
			style={styles.row}
		>
			{content}
		</Touchable>
	) : (
		<View accessible role="group" aria-label={label} style={styles.row}>
			{content}
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.md,
		marginBottom: space.sm,
		padding: space.md,
		paddingEnd: space.lg,
		borderRadius: radius.card,
		backgroundColor: colors.card,
	},
	words: { flex: 1, minWidth: 0, gap: space.xxs },
	line: { flexDirection: "row", alignItems: "center", gap: space.sm },
	filling: { flex: 1 },
}));
