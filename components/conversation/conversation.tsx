import { useRouter } from "expo-router";
import { type ReactElement, useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { JoinBar } from "@/components/calls/join-bar";
import { GroupStanding } from "@/components/groups/group-standing";
import { ConnectionBanner } from "@/components/navigation/connection-banner";
import { ChatSearchBar } from "@/components/search/chat-search-bar";
import { AboveKeyboard, ScreenFrame } from "@/components/ui/screen";
import { useFreshPerson } from "@/hooks/useFreshPerson";
import { useIsWritable } from "@/hooks/useIsWritable";
import { useRow } from "@/hooks/useRow";
import type { Chat } from "@/src/stores/chats";
import { groups } from "@/src/stores/groups";
import { column, space } from "@/theme";
import { Composer, type ComposerHandle } from "./composer";
import { ConversationHeader } from "./conversation-header";
import { type MessageControls, MessageControlsContext } from "./message-controls";
import { MessageList, type MessageListHandle } from "./message-list";
import { MessageSheet, type OpenSheet } from "./message-sheet";
import { PeerStanding } from "./peer-standing";

interface ConversationProps {
	chat: Chat;
	/** The message to open at. */
	messageId?: string;
	isSearching: boolean;
}

export function Conversation({ chat, messageId, isSearching }: ConversationProps): ReactElement {
	const router = useRouter();
	const peer = useFreshPerson(chat.peerId);
	const group = useRow(groups, chat.id);
	const listRef = useRef<MessageListHandle>(null);
	const composerRef = useRef<ComposerHandle>(null);
	const [sheet, setSheet] = useState<OpenSheet>();
	const isWritable = useIsWritable(chat.id);
	const controls: MessageControls = {
		isWritable,
		open(name, subject) {
			Keyboard.dismiss();
			setSheet({ name, subject });
		},
		reply: (message) => composerRef.current?.reply(message),
		edit: (message) => composerRef.current?.edit(message),
	};

	function showInfo(): void {
		router.navigate(`/contact/${chat.peerId}`);
	}

	const composer = (
		<Composer
			ref={composerRef}
			conversationId={chat.id}
			onSent={() => listRef.current?.goToEnd()}
		/>
	);
	return (
		<ScreenFrame>
			{isSearching ? (
				<ChatSearchBar
					conversationId={chat.id}
					onClose={() => router.setParams({ search: undefined })}
				/>
			) : (
				<ConversationHeader conversationId={chat.id} peer={peer} group={group} />
			)}
			<ConnectionBanner />
			{group && <JoinBar groupId={group.id} />}
			<AboveKeyboard>
				<MessageControlsContext value={controls}>
					<MessageList ref={listRef} conversationId={chat.id} messageId={messageId} />
				</MessageControlsContext>
				<View style={styles.footer}>
					{group ? (
						<GroupStanding groupId={group.id}>{composer}</GroupStanding>
					) : (
						<PeerStanding peer={peer} onShowInfo={showInfo}>
							{composer}
						</PeerStanding>
					)}
				</View>
			</AboveKeyboard>
			<MessageControlsContext value={controls}>
				{sheet && <MessageSheet {...sheet} onClose={() => setSheet(undefined)} />}
			</MessageControlsContext>
		</ScreenFrame>
	);
}

const styles = StyleSheet.create({
	footer: { ...column, gap: space.sm, padding: space.md, paddingTop: space.sm },
});
