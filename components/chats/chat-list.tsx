import { type ReactElement, useDeferredValue, useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import type { ChatListing } from "@/hooks/useChatList";
import { useToday } from "@/hooks/useToday";
import { size, space } from "@/theme";
import { ChatMenu } from "./chat-menu";
import { DeleteChatDialog } from "./delete-chat-dialog";
import { MuteSheet } from "./mute-sheet";
import { SwipeableChatRow } from "./swipeable-chat-row";
import type { ChatPrompt } from "./useChatActions";

interface ChatListProps {
	listings: ChatListing[];
	whenEmpty: ReactElement;
}

export function ChatList({ listings, whenEmpty }: ChatListProps): ReactElement {
	const today = useToday();
	// Reordering gives way to touches while mail pours in.
	const shown = useDeferredValue(listings);
	const [swipedId, setSwipedId] = useState<string>();
	// Drawn here, since a row can leave the list while its sheet is open.
	const [prompt, setPrompt] = useState<ChatPrompt>();
	const close = (): void => setPrompt(undefined);
	return (
		<>
			<FlatList
				data={shown}
				keyExtractor={({ chat }) => chat.id}
				renderItem={({ item }) => (
					<SwipeableChatRow
						{...item}
						today={today}
						isSwiped={item.chat.id === swipedId}
						setSwipedId={setSwipedId}
						onPrompt={setPrompt}
					/>
				)}
				initialNumToRender={8}
				windowSize={3}
				keyboardDismissMode="on-drag"
				keyboardShouldPersistTaps="handled"
				onScrollBeginDrag={() => setSwipedId(undefined)}
				contentContainerStyle={styles.rows}
				ListEmptyComponent={whenEmpty}
			/>
			{prompt?.kind === "menu" && <ChatMenu conversationId={prompt.id} onPrompt={setPrompt} />}
			{prompt?.kind === "mute" && <MuteSheet conversationId={prompt.id} onClose={close} />}
			{prompt?.kind === "delete" && <DeleteChatDialog conversationId={prompt.id} onClose={close} />}
		</>
	);
}

const styles = StyleSheet.create({
	rows: { flexGrow: 1, paddingTop: space.xs, paddingBottom: size.fab + space.xl },
});
