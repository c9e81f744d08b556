import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useClient } from "@/contexts/client";
import { useAction } from "@/hooks/useAction";
import { useRow } from "@/hooks/useRow";
import { useTick } from "@/hooks/useTick";
import { retrySending } from "@/src/actions/messages";
import { failureWordingOf, wordingOf } from "@/src/content/wording";
import { shownMessages } from "@/src/stores/timeline";
import { space } from "@/theme";
import { BODIES } from "./bodies";
import { Bubble } from "./bubble";
import { Notice } from "./notice";
import { SendFailure } from "./send-failure";

interface MessageRowProps {
	messageKey: string;
	continuesRun: boolean;
	onOpenMenu: (messageKey: string) => void;
}

export function MessageRow({
	messageKey,
	continuesRun,
	onOpenMenu,
}: MessageRowProps): ReactElement | null {
	const client = useClient();
	const message = useRow(shownMessages, messageKey);
	const status = useTick(message);
	const resend = useAction(retrySending);
	if (!message) return null;
	if (message.body.type === "notice")
		return <Notice icon="information-circle" text={wordingOf(message)} />;

	const Body = BODIES[message.body.type];
	const isOwn = message.authorId === client.identity.id;
	const shared = { message, isOwn, onLongPress: () => onOpenMenu(messageKey) };
	const failure = failureWordingOf(message);
	const retry = status === "failed" ? () => resend.run(client, message) : undefined;
	return (
		<View style={[isOwn ? styles.own : styles.other, continuesRun ? styles.close : styles.apart]}>
			<Bubble {...shared} continuesRun={continuesRun} status={status} onPress={retry}>
				<Body {...shared} />
			</Bubble>
			{failure ? <SendFailure wording={failure} onRetry={retry} /> : null}
		</View>
	);
}

const styles = StyleSheet.create({
	own: { alignItems: "flex-end" },
	other: { alignItems: "flex-start" },
	close: { paddingTop: space.xxs },
	apart: { paddingTop: space.md },
});
