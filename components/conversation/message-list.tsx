import {
	type ReactElement,
	type Ref,
	type RefObject,
	useImperativeHandle,
	useRef,
	useState,
} from "react";
import { StyleSheet } from "react-native";
import type { FlatList } from "react-native-gesture-handler";
import {
	disableMaintenanceNotice,
	GiftedChat,
	type IMessage,
	utils,
} from "react-native-gifted-chat";
import { useClient } from "@/contexts/client";
import { useAction } from "@/hooks/useAction";
import { useRow } from "@/hooks/useRow";
import { useTimeline } from "@/hooks/useTimeline";
import { showOlderMessages } from "@/src/actions/timeline";
import { shownMessages, type TimelineItem } from "@/src/stores/timeline";
import { column, space } from "@/theme";
import { DayMark } from "./day-mark";
import { HistoryStart } from "./history-start";
import { MessageMenu } from "./message-menu";
import { MessageRow } from "./message-row";
import { TypingDots } from "./typing-dots";

disableMaintenanceNotice();

const RUN_GAP_MS = 5 * 60_000;
// A new message moves the list only for a reader who is already at its end.
const HOLD_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

/** The list only places messages. Each row reads its own, so a change redraws one bubble. */
function toEntry({ key, authorId, time, isNotice }: TimelineItem): IMessage {
	return { _id: key, text: "", createdAt: time, user: { _id: authorId }, system: isNotice };
}

function continuesRun(entry: IMessage, previous: IMessage | undefined): boolean {
	if (!previous || previous.system || !utils.isSameUser(entry, previous)) return false;
	return (
		Number(entry.createdAt) - Number(previous.createdAt) < RUN_GAP_MS &&
		utils.isSameDay(entry, previous)
	);
}

export interface MessageListHandle {
	showNewest(): void;
}

interface MessageListProps {
	conversationId: string;
	ref: Ref<MessageListHandle>;
}

export function MessageList({ conversationId, ref }: MessageListProps): ReactElement {
	const client = useClient();
	const timeline = useTimeline(conversationId);
	const showOlder = useAction(() => showOlderMessages(client, conversationId));
	const [menuKey, setMenuKey] = useState<string>();
	const menuMessage = useRow(shownMessages, menuKey);
	const listRef = useRef<FlatList<IMessage>>(null);
	useImperativeHandle(ref, () => ({
		showNewest: () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
	}));

	return (
		<>
			<GiftedChat
				messages={timeline?.items.map(toEntry)}
				// The library's type predates refs that start as null.
				messagesContainerRef={listRef as RefObject<FlatList<IMessage>>}
				renderMessage={({ currentMessage, previousMessage }) => (
					<MessageRow
						messageKey={String(currentMessage._id)}
						continuesRun={continuesRun(currentMessage, previousMessage)}
						onOpenMenu={setMenuKey}
					/>
				)}
				renderDay={({ createdAt }) => <DayMark time={Number(createdAt)} />}
				isDayAnimationEnabled={false}
				renderTypingIndicator={() => <TypingDots conversationId={conversationId} />}
				// The composer and the keyboard belong to the screen, so typing never reaches the list.
				renderInputToolbar={() => null}
				disableKeyboardProvider
				keyboardAvoidingViewProps={{ enabled: false }}
				listProps={{
					contentContainerStyle: styles.content,
					initialNumToRender: 16,
					windowSize: 9,
					maintainVisibleContentPosition: HOLD_POSITION,
					onEndReached: () => timeline?.hasOlder && showOlder.run(),
					onEndReachedThreshold: 0.6,
					ListEmptyComponent: null,
					ListFooterComponent: timeline && <HistoryStart timeline={timeline} />,
					ListFooterComponentStyle: styles.start,
				}}
			/>
			{menuMessage && <MessageMenu message={menuMessage} onClose={() => setMenuKey(undefined)} />}
		</>
	);
}

const styles = StyleSheet.create({
	content: { ...column, flexGrow: 1, paddingHorizontal: space.md, paddingVertical: space.xs },
	start: { flexGrow: 1 },
});
