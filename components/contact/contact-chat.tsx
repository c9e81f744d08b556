import { directConversationId } from "@alcove/protocol/conversations";
import type { ReactElement } from "react";
import { ChatSettingsRows } from "@/components/chats/chat-settings-rows";
import { LinkRow } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { useClient } from "@/contexts/client";
import { useAction } from "@/hooks/useAction";
import { useEnterChat } from "@/hooks/useEnterChat";
import { useRow } from "@/hooks/useRow";
import { startChat } from "@/src/actions/chats";
import { chats } from "@/src/stores/chats";
import type { Person } from "@/src/stores/people";

/** Someone met in a group may have no chat of their own yet. */
export function ContactChat({ person }: { person: Person }): ReactElement | null {
	const client = useClient();
	const enterChat = useEnterChat();
	const chat = useRow(chats, directConversationId(client.identity.id, person.id));
	const write = useAction(async () => enterChat(await startChat(client, person.id)));
	if (!chat && !person.profile) return null;
	return (
		<RowGroup label="Chat">
			{person.profile && <LinkRow label="Send a message" icon="chatbubble" onPress={write.run} />}
			{chat && <ChatSettingsRows conversationId={chat.id} />}
		</RowGroup>
	);
}
