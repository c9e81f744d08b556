import { useClient } from "@/contexts/client";
import { chats, type DeliveryStatus, deliveryStatus } from "@/src/stores/chats";
import { isStandingPost, type Message } from "@/src/stores/messages";
import { useDerived } from "./useDerived";

const TABLES = [chats];

/** How far a message has got, if the user wrote it and it still stands. */
export function useTick(message: Message | null | undefined): DeliveryStatus | null {
	const { identity } = useClient();
	return useDerived(TABLES, (reader) => {
		if (message?.authorId !== identity.id || !isStandingPost(message)) return null;
		const chat = reader.get(chats, message.conversationId);
		return chat ? deliveryStatus(message, chat.ticks) : null;
	});
}
