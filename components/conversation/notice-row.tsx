import { isGroupId } from "@alcove/protocol/groups";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { GroupNotice } from "@/components/groups/group-notice";
import type { IconName } from "@/components/ui/icon";
import { useNamingText } from "@/hooks/useNamingText";
import { failureWordingOf, wordingOf } from "@/src/content/wording";
import type { Message, NoticeBody } from "@/src/stores/messages";
import { timerName } from "@/src/text/timers";
import { Notice } from "./notice";
import { SendFailure } from "./send-failure";
import { useAuthorName } from "./useAuthorName";

const ICONS: Partial<Record<NoticeBody["event"], IconName>> = {
	key_changed: "shield",
	timer_set: "timer",
	missed_call: "call",
};

function timerChange(author: string, seconds: number | null): string {
	if (!seconds) return `${author} turned disappearing messages off`;
	return `${author} set disappearing messages to ${timerName(seconds)}. They go that long after they are sent, read or not.`;
}

interface NoticeRowProps {
	message: Message;
	notice: NoticeBody;
}

export function NoticeRow({ message, notice }: NoticeRowProps): ReactElement {
	const author = useAuthorName(message.authorId);
	const wording = useNamingText((reader) => wordingOf(message, reader));
	if (notice.event === "group_changed" || notice.event === "bad_prekeys")
		return <GroupNotice message={message} />;
	if (notice.event === "key_changed" && isGroupId(message.conversationId))
		return <Notice icon="shield" text={`${wording} with ${author}`} />;
	const failure = failureWordingOf(message);
	const text = notice.event === "timer_set" ? timerChange(author, notice.seconds) : wording;
	return (
		<View style={styles.row}>
			<Notice icon={ICONS[notice.event] ?? "information-circle"} text={text} />
			{failure ? <SendFailure wording={failure} /> : null}
		</View>
	);
}

const styles = StyleSheet.create({ row: { alignItems: "center" } });
