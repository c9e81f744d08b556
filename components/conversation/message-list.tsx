import { isSameDay } from "date-fns/isSameDay";
import { type ReactElement, type Ref, type RefObject, useImperativeHandle } from "react";
import { StyleSheet, View } from "react-native";
import type { FlatList } from "react-native-gesture-handler";
import { disableMaintenanceNotice, GiftedChat, type IMessage } from "react-native-gifted-chat";
import { useMarkRead } from "@/hooks/useMarkRead";
import { useRow } from "@/hooks/useRow";
import { useTimeline } from "@/hooks/useTimeline";
import { jumps, type Timeline, type TimelineItem, unreadMarks } from "@/src/stores/timeline";
import { column, space } from "@/theme";
import { DayMark } from "./day-mark";
import { HistoryStart } from "./history-start";
import { JumpTarget } from "./jump-target";
import { JumpToLatest } from "./jump-to-latest";
import { MessageRow } from "./message-row";
import { TypingDots } from "./typing-dots";
import { UnreadDivider } from "./unread-divider";
import { END_ZONE, useScrolling } from "./useScrolling";

disableMaintenanceNotice();

const RUN_GAP_MS = 5 * 60_000;
const ROWS_ON_A_SCREEN = 12;

/** The list only places messages. Each row reads its own, so a change redraws one bubble. */
function toEntry({ key, authorId, time, isNotice }: TimelineItem): IMessage {
	return { _id: key, text: "", createdAt: time, user: { _id: authorId }, system: isNotice };
}

/** The library gives an empty object for the neighbour of the oldest. */
function continuesRun(entry: IMessage, previous: Partial<IMessage> = {}): boolean {
	if (previous.system || previous.user?._id !== entry.user._id) return false;
	const [time, before] = [Number(entry.createdAt), Number(previous.createdAt)];
	return time - before < RUN_GAP_MS && isSameDay(time, before);
}

export interface MessageListHandle {
	goToEnd(): void;
}

interface MessageListProps {
	conversationId: string;
	/** The message to open at. */
	messageId?: string;
	ref: Ref<MessageListHandle>;
}

export function MessageList({ conversationId, messageId, ref }: MessageListProps): ReactElement {
	const timeline = useTimeline(conversationId, messageId);
	return (
		<View style={styles.fill}>
			{timeline && <Messages ref={ref} conversationId={conversationId} timeline={timeline} />}
		</View>
	);
}

function Messages({
	conversationId,
	timeline,
	ref,
}: MessageListProps & { timeline: Timeline }): ReactElement {
	const jump = useRow(jumps, conversationId);
	const unread = useRow(unreadMarks, conversationId);
	const { listRef, frameRef, endRef, listProps, isAtEnd, isHidden, pendingJump, land, goToEnd } =
		useScrolling(conversationId, timeline, jump);
	useMarkRead(conversationId, isAtEnd);
	useImperativeHandle(ref, () => ({ goToEnd }));

	function renderRow(entry: IMessage, previous: IMessage | undefined): ReactElement {
		const key = String(entry._id);
		const startsUnread = unread?.key === key;
		return (
			<View>
				{jump?.key === key && (
					<JumpTarget
						key={jump.serial}
						isHighlighted={jump.isHighlighted}
						onPlaced={pendingJump && land}
					/>
				)}
				{startsUnread && <UnreadDivider count={unread.count} />}
				<MessageRow
					messageKey={key}
					continuesRun={!startsUnread && continuesRun(entry, previous)}
				/>
			</View>
		);
	}

	return (
		<View ref={frameRef} collapsable={false} style={[styles.fill, isHidden && styles.hidden]}>
			<GiftedChat
				messages={timeline.items.map(toEntry)}
				// The library's type predates refs that start as null.
				messagesContainerRef={listRef as RefObject<FlatList<IMessage>>}
				renderMessage={({ currentMessage, previousMessage }) =>
					renderRow(currentMessage, previousMessage)
				}
				renderDay={({ createdAt }) => <DayMark time={Number(createdAt)} />}
				isDayAnimationEnabled={false}
				renderTypingIndicator={() => (
					<View ref={endRef} collapsable={false}>
						{!timeline.hasNewer && <TypingDots conversationId={conversationId} />}
					</View>
				)}
				// The composer and the keyboard belong to the screen, so typing never reaches the list.
				renderInputToolbar={() => null}
				disableKeyboardProvider
				keyboardAvoidingViewProps={{ enabled: false }}
				listProps={{
					...listProps,
					contentContainerStyle: styles.content,
					// The timeline is already a window. Holding a place needs all of its rows laid out.
					initialNumToRender: timeline.heldFrom === null ? ROWS_ON_A_SCREEN : timeline.items.length,
					maintainVisibleContentPosition: {
						minIndexForVisible: 0,
						autoscrollToTopThreshold: isAtEnd ? END_ZONE : null,
					},
					ListEmptyComponent: null,
					ListFooterComponent: <HistoryStart timeline={timeline} />,
					ListFooterComponentStyle: styles.start,
				}}
			/>
			{!isAtEnd && <JumpToLatest conversationId={conversationId} onPress={goToEnd} />}
		</View>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	hidden: { opacity: 0 },
	content: { ...column, flexGrow: 1, paddingVertical: space.xs },
	start: { flexGrow: 1, paddingHorizontal: space.md },
});
