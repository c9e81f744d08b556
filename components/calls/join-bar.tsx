import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useRow } from "@/hooks/useRow";
import { useValue } from "@/hooks/useValue";
import { CALL_NAMES } from "@/src/calls/wording";
import { currentCall, openCalls } from "@/src/stores/calls";
import { space, themedStyles } from "@/theme";
import { CALL_ICONS } from "./call-icons";
import { CallStarter } from "./call-starter";
import { RelayNote } from "./relay-note";
import { useIsCallable } from "./useIsCallable";
import { useNames } from "./useNames";

/** Shows in a group's chat while the group has a call that the user isn't in. */
export function JoinBar({ groupId }: { groupId: string }): ReactElement | null {
	const styles = useStyles();
	const call = useRow(openCalls, groupId);
	const names = useNames(call?.participants.map(({ userId }) => userId) ?? []);
	const isInIt = useValue(currentCall)?.conversationId === groupId;
	if (!useIsCallable(groupId) || !call || !names || isInIt) return null;
	return (
		<View style={styles.bar}>
			<View style={styles.line}>
				<View aria-live="polite" style={styles.words}>
					<Text variant="detailStrong">{CALL_NAMES[call.kind]} in progress</Text>
					<Text variant="note" color="muted" numberOfLines={1}>
						{names}
					</Text>
				</View>
				<CallStarter>
					{(start) => (
						<Button
							label="Join"
							icon={CALL_ICONS[call.kind]}
							variant="accept"
							size="sm"
							onPress={() => start({ ...call, joins: call })}
						/>
					)}
				</CallStarter>
			</View>
			<RelayNote color="muted" />
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	bar: {
		gap: space.xs,
		paddingHorizontal: space.lg,
		paddingVertical: space.sm,
		backgroundColor: colors.card,
	},
	line: { flexDirection: "row", alignItems: "center", gap: space.md },
	words: { flex: 1, minWidth: 0 },
}));
