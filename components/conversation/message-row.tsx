import { isGroupId } from "@alcove/protocol/groups";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { FromMember } from "@/components/groups/from-member";
import { ReactionTally } from "@/components/reactions/reaction-tally";
import { useClient } from "@/contexts/client";
import { useAction } from "@/hooks/useAction";
import { useRow } from "@/hooks/useRow";
import { useTick } from "@/hooks/useTick";
import { canAnswer, retrySending } from "@/src/actions/messages";
import { failureWordingOf } from "@/src/content/wording";
import { shownMessages } from "@/src/stores/timeline";
import { space } from "@/theme";
import { BODIES } from "./bodies";
import { Bubble } from "./bubble";
import { useMessageControls } from "./message-controls";
import { NoticeRow } from "./notice-row";
import { SendFailure } from "./send-failure";
import { SwipeToReply } from "./swipe-to-reply";

interface MessageRowProps {
	messageKey: string;
	continuesRun: boolean;
}

// The list calls its render function for every row on each change.
export const MessageRow = memo(function MessageRow({
	messageKey,
	continuesRun,
}: MessageRowProps): ReactElement | null {
	const client = useClient();
	const controls = useMessageControls();
	const message = useRow(shownMessages, messageKey);
	const status = useTick(message);
	const resend = useAction(retrySending);
	if (!message) return null;
	if (message.body.type === "notice") return <NoticeRow message={message} notice={message.body} />;

	const Body = BODIES[message.body.type];
	const isOwn = message.authorId === client.identity.id;
	const shared = { message, isOwn, onLongPress: () => controls.open("menu", message) };
	const failure = failureWordingOf(message);
	const retry = status === "failed" ? () => resend.run(client, message) : undefined;
	const post = (
		<>
			<Bubble {...shared} continuesRun={continuesRun} status={status} onPress={retry}>
				<Body {...shared} />
			</Bubble>
			{message.reactions && (
				<ReactionTally message={message} onPress={() => controls.open("reactions", message)} />
			)}
			{failure ? <SendFailure wording={failure} onRetry={retry} /> : null}
		</>
	);
	return (
		<SwipeToReply
			isEnabled={controls.isWritable && canAnswer(message)}
			onReply={() => controls.reply(message)}
		>
			<View style={[styles.row, isOwn ? styles.own : styles.other, continuesRun && styles.close]}>
				{!isOwn && isGroupId(message.conversationId) ? (
					<FromMember authorId={message.authorId} continuesRun={continuesRun}>
						{post}
					</FromMember>
				) : (
					post
				)}
			</View>
		</SwipeToReply>
	);
});

const styles = StyleSheet.create({
	row: { paddingHorizontal: space.md, paddingTop: space.md },
	own: { alignItems: "flex-end" },
	other: { alignItems: "flex-start" },
	close: { paddingTop: space.xxs },
});
