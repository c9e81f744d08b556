import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { Conversation } from "@/components/conversation/conversation";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { useRow } from "@/hooks/useRow";
import { chats } from "@/src/stores/chats";

export default function ConversationRoute(): ReactElement {
	const { id, message, search } = useLocalSearchParams<{
		id: string;
		message?: string;
		search?: string;
	}>();
	const chat = useRow(chats, id);
	if (chat)
		return (
			<Conversation key={chat.id} chat={chat} messageId={message} isSearching={search === "1"} />
		);
	return (
		<Screen title="Chat">
			<EmptyState
				icon="chatbubble"
				title="This chat isn’t on this phone"
				message="Go back to see the ones that are."
			/>
		</Screen>
	);
}
