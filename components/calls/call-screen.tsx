import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useShell } from "@/contexts/shell";
import { useChatTitle } from "@/hooks/useChatTitle";
import { useRow } from "@/hooks/useRow";
import { useRows } from "@/hooks/useRows";
import { type CurrentCall, callPeers } from "@/src/stores/calls";
import { groups } from "@/src/stores/groups";
import { size, space, type TextVariant } from "@/theme";
import { CallControls } from "./call-controls";
import { CallFrame } from "./call-frame";
import { CameraNote } from "./camera-note";
import { Portrait } from "./portrait";
import { RelayNote } from "./relay-note";
import { TileGrid } from "./tile-grid";
import { useCallStatus } from "./useCallStatus";

export function CallScreen({ call }: { call: CurrentCall }): ReactElement {
	const { isMinimized } = useShell().switchboard;
	const title = useChatTitle(call.conversationId);
	const isGroup = useRow(groups, call.conversationId) !== undefined;
	const peers = [...useRows(callPeers)].sort((one, other) => one.seat - other.seat);
	const [peer] = peers;
	const hasTiles = call.facing !== null || (peer !== undefined && (isGroup || peer.hasCamera));

	const footer = (
		<>
			{call.cameraTrouble && <CameraNote trouble={call.cameraTrouble} />}
			{call.phase === "calling" && <RelayNote centered />}
			<CallControls call={call} />
		</>
	);
	return (
		<CallFrame glow={hasTiles ? "faint" : "full"} footer={footer}>
			<View style={styles.header}>
				<IconButton
					label="Minimize call"
					icon="chevron-down"
					onPress={() => isMinimized.set(true)}
				/>
				{hasTiles ? (
					<View style={styles.middle}>
						<Text role="heading" variant="strong" centered numberOfLines={1}>
							{title}
						</Text>
						<Status call={call} variant="note" />
					</View>
				) : (
					<View style={[styles.middle, styles.promise]}>
						<Icon name="lock-closed" size="xs" color="muted" />
						<Text variant="note" color="muted" style={styles.shrinking}>
							End-to-end encrypted
						</Text>
					</View>
				)}
			</View>
			{hasTiles ? (
				<TileGrid call={call} peers={peers} />
			) : (
				<Portrait conversationId={call.conversationId} isSpeaking={peer?.isSpeaking}>
					<Status call={call} variant="body" />
					{peer?.isMuted && <Text variant="detailStrong">Muted</Text>}
				</Portrait>
			)}
		</CallFrame>
	);
}

function Status({ call, variant }: { call: CurrentCall; variant: TextVariant }): ReactElement {
	return (
		<Text
			// A screen reader is told of a change of state, but not of every second.
			aria-live={call.phase === "connected" ? "off" : "polite"}
			role="timer"
			variant={variant}
			centered
			style={styles.status}
		>
			{useCallStatus(call)}
		</Text>
	);
}

const styles = StyleSheet.create({
	header: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.sm,
		paddingVertical: space.sm,
		paddingStart: space.md,
		paddingEnd: space.md + size.target + space.sm,
	},
	middle: { flex: 1, minWidth: 0 },
	promise: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: space.xs },
	shrinking: { flexShrink: 1 },
	status: { fontVariant: ["tabular-nums"] },
});
