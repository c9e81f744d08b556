import { formatSecureId } from "@alcove/protocol/secure-id";
import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/client";
import { useDevice } from "@/contexts/device";
import { useAttempt } from "@/hooks/useAttempt";
import { useRow } from "@/hooks/useRow";
import { useValue } from "@/hooks/useValue";
import { joinCall } from "@/src/actions/calls";
import { endedCall, type IncomingCall } from "@/src/stores/calls";
import { groups } from "@/src/stores/groups";
import { people } from "@/src/stores/people";
import { space } from "@/theme";
import { CallFrame } from "./call-frame";
import { CALL_ICONS } from "./call-icons";
import { Portrait } from "./portrait";
import { RelayNote } from "./relay-note";
import { useCallPermissions } from "./useCallPermissions";
import { useNames } from "./useNames";

const CHOICE_SIZE = 72;

export function IncomingScreen({ call }: { call: IncomingCall }): ReactElement {
	const { callId, conversationId, kind } = call;
	const client = useClient();
	const { launcher } = useDevice();
	const { whenAllowed, microphone } = useCallPermissions();
	// This screen gives way while the server is asked, so a refusal is kept in the store.
	const ended = useValue(endedCall);
	const refusal = ended?.callId === callId ? ended.reason : null;
	const answer = useAttempt(
		(wantsCamera: boolean) => whenAllowed(wantsCamera, (camera) => joinCall(client, call, camera)),
		({ message }) =>
			client.calls.showEnding({ callId, conversationId, reason: { title: message } }),
	);

	const footer = (
		<>
			{refusal && <Banner icon="alert-circle" tone="danger" title={refusal.title} />}
			{microphone.isRefused && (
				<Banner icon="mic-off" title="Microphone is off" message="Enable it in settings to answer.">
					<Button label="Open settings" size="sm" onPress={launcher.openSettings} />
				</Banner>
			)}
			{kind === "video" && (
				<Button
					label="Answer without video"
					icon="videocam-off"
					variant="secondary"
					size="sm"
					onPress={() => answer.run(false)}
					style={styles.quietly}
				/>
			)}
			<View style={styles.choices}>
				<Choice
					label="Decline"
					icon="close"
					variant="danger"
					onPress={() => client.calls.decline(callId)}
				/>
				<Choice
					label="Accept"
					icon={CALL_ICONS[kind]}
					variant="accept"
					onPress={() => answer.run(kind === "video")}
				/>
			</View>
		</>
	);
	return (
		<CallFrame glow="full" footer={footer}>
			<Portrait conversationId={conversationId}>
				<Caller call={call} />
				<RelayNote centered />
			</Portrait>
		</CallFrame>
	);
}

/** A name proves nothing, so a stranger's comes with their Secure ID. */
function Caller({ call }: { call: IncomingCall }): ReactElement {
	const caller = useRow(people, call.startedBy);
	const name = useNames([call.startedBy]);
	if (useRow(groups, call.conversationId)) {
		return <Text centered>{`Group ${call.kind} call from ${name}`}</Text>;
	}
	return (
		<>
			<Text centered>{`Incoming ${call.kind} call`}</Text>
			{caller?.profile && !caller.isContact && (
				<Text variant="detailStrong" centered>
					{formatSecureId(caller.profile.secureId)} · Not a contact
				</Text>
			)}
		</>
	);
}

function Choice(props: ComponentProps<typeof IconButton>): ReactElement {
	return (
		<View style={styles.choice}>
			<IconButton size="lg" style={styles.round} {...props} />
			<Text aria-hidden variant="detailStrong">
				{props.label}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	quietly: { alignSelf: "center" },
	choices: { flexDirection: "row", justifyContent: "space-around", paddingVertical: space.md },
	choice: { alignItems: "center", gap: space.sm },
	round: { width: CHOICE_SIZE, height: CHOICE_SIZE },
});
