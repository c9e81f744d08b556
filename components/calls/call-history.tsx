import { type ReactElement, useEffect } from "react";
import { FlatList, StyleSheet } from "react-native";
import { EmptyState } from "@/components/ui/empty-state";
import { Spinner } from "@/components/ui/spinner";
import { useClient } from "@/contexts/client";
import { useAction } from "@/hooks/useAction";
import { useIsSeen } from "@/hooks/useIsSeen";
import { useToday } from "@/hooks/useToday";
import { useValue } from "@/hooks/useValue";
import { markCallsSeen, showOlderCalls } from "@/src/actions/calls";
import { loggedCallCount, shownCalls, unseenMissedIds } from "@/src/stores/call-log";
import { column, space } from "@/theme";
import { CallStarter } from "./call-starter";
import { HistoryRow } from "./history-row";

export function CallHistory(): ReactElement {
	const client = useClient();
	const today = useToday();
	const calls = useValue(shownCalls);
	const hasOlder = useValue(loggedCallCount) > (calls?.length ?? Number.POSITIVE_INFINITY);
	const showOlder = useAction(() => showOlderCalls(client));
	const hasUnseen = useValue(unseenMissedIds).length > 0;
	const isSeen = useIsSeen();

	useEffect(() => {
		if (!calls) client.tasks.chore("loading the call history", () => showOlderCalls(client))();
	}, [client, calls]);

	useEffect(() => {
		if (hasUnseen && isSeen) client.tasks.detach("noting missed calls", markCallsSeen(client));
	}, [client, hasUnseen, isSeen]);

	if (!calls) return <Spinner />;
	return (
		<CallStarter>
			{(start) => (
				<FlatList
					data={calls}
					keyExtractor={({ callId }) => callId}
					renderItem={({ item }) => (
						<HistoryRow call={item} today={today} onCallBack={() => start(item)} />
					)}
					onEndReached={hasOlder ? () => showOlder.run() : undefined}
					windowSize={5}
					contentContainerStyle={styles.rows}
					ListEmptyComponent={
						<EmptyState
							icon="call"
							title="No calls yet"
							message="Open a chat and tap the phone or the camera to make one."
						/>
					}
				/>
			)}
		</CallStarter>
	);
}

const styles = StyleSheet.create({
	rows: { ...column, flexGrow: 1, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
