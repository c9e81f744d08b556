import type { ReactElement } from "react";
import { CallButtons } from "@/components/calls/call-buttons";
import { ChatTitle, type ChatTitleProps } from "@/components/chats/chat-title";
import { Header } from "@/components/ui/header";

export function ConversationHeader(chat: ChatTitleProps): ReactElement {
	return (
		<Header
			title={<ChatTitle {...chat} />}
			actions={<CallButtons conversationId={chat.conversationId} />}
		/>
	);
}
