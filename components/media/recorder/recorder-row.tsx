import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { usePermission } from "@/hooks/usePermission";
import { useRow } from "@/hooks/useRow";
import { discardTake } from "@/src/actions/tray";
import { takes } from "@/src/stores/tray";
import { space } from "@/theme";
import { PermissionDialog } from "../permission-dialog";
import { useDesk } from "../useDesk";
import { RecordButton } from "./record-button";
import { RecordingBar, TakeBar } from "./recorder-bars";
import { useVoiceRecorder } from "./useVoiceRecorder";

interface RecorderRowProps {
	conversationId: string;
	replyTo: string | undefined;
	onSent: () => void;
	/** Takes the microphone's place while there is something else to send. */
	sendButton: ReactElement | null;
	/** The controls for writing, which give way to a recording. */
	children: ReactNode;
}

/** The composer's row of controls, ending in the microphone. */
export function RecorderRow({
	conversationId,
	replyTo,
	onSent,
	sendButton,
	children,
}: RecorderRowProps): ReactElement {
	const desk = useDesk(conversationId);
	const microphone = usePermission("microphone");
	const recorder = useVoiceRecorder(desk, { replyTo, onSent, mayRecord: microphone.request });
	const take = useRow(takes, conversationId);
	const { grip, meter, end } = recorder;
	const hasButtons = grip ? grip === "handsFree" : take !== undefined;

	return (
		<View style={styles.row}>
			<View style={[styles.row, styles.writing, (grip || take) && styles.hidden]}>{children}</View>
			{hasButtons && (
				<IconButton
					label="Discard recording"
					icon="trash"
					variant="dangerSoft"
					size="md"
					onPress={() => (grip ? end("discard") : discardTake(desk))}
				/>
			)}
			{grip ? (
				<RecordingBar meter={meter} isHeld={grip === "held"} />
			) : (
				take && <TakeBar take={take} />
			)}
			{grip === "handsFree" && (
				<IconButton label="Stop recording" icon="stop" size="md" onPress={() => end("keep")} />
			)}
			{hasButtons ? (
				<IconButton
					label="Send"
					icon="arrow-up"
					variant="primary"
					size="md"
					onPress={() => (grip ? end("send") : recorder.send())}
				/>
			) : (
				(sendButton ?? <RecordButton recorder={recorder} />)
			)}
			{microphone.isRefused && <PermissionDialog kind="microphone" onClose={microphone.dismiss} />}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "flex-end", gap: space.sm },
	writing: { flex: 1 },
	hidden: { display: "none" },
});
