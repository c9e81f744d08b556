import { useRouter } from "expo-router";
import { type ReactElement, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { ConnectionBanner } from "@/components/navigation/connection-banner";
import { AboveKeyboard, ScreenFrame } from "@/components/ui/screen";
import { useFreshPerson } from "@/hooks/useFreshPerson";
import { useMarkRead } from "@/hooks/useMarkRead";
import type { Chat } from "@/src/stores/chats";
import { column, space } from "@/theme";
import { Composer } from "./composer";
import { ConversationHeader } from "./conversation-header";
import { MessageList, type MessageListHandle } from "./message-list";
import { PeerStanding } from "./peer-standing";

export function Conversation({ chat }: { chat: Chat }): ReactElement {
	const router = useRouter();
	const peer = useFreshPerson(chat.peerId);
	const listRef = useRef<MessageListHandle>(null);
	useMarkRead(chat);

	function showInfo(): void {
		router.navigate(`/contact/${chat.peerId}`);
	}

	return (
		<ScreenFrame>
			<ConversationHeader peer={peer} onShowInfo={showInfo} />
			<ConnectionBanner />
			<AboveKeyboard>
				<MessageList ref={listRef} conversationId={chat.id} />
				<View style={styles.footer}>
					<PeerStanding peer={peer} onShowInfo={showInfo}>
						<Composer conversationId={chat.id} onSent={() => listRef.current?.showNewest()} />
					</PeerStanding>
				</View>
			</AboveKeyboard>
		</ScreenFrame>
	);
}

const styles = StyleSheet.create({
	footer: { ...column, gap: space.sm, padding: space.md, paddingTop: space.sm },
});
