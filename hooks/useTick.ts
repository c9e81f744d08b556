import { useClient } from "@/contexts/client";
import { chats, type DeliveryStatus, deliveryStatus } from "@/src/stores/chats";
import type { Message } from "@/src/stores/messages";
import { useRow } from "./useRow";

/** How far a message has got, if the user wrote it and it still stands. */
export function useTick(message: Message | null | undefined): DeliveryStatus | null {
	const { identity } = useClient();
	const hasTick =
		message?.authorId === identity.id &&
		message.body.type !== "notice" &&
		message.body.type !== "retracted";
	const chat = useRow(chats, hasTick ? message.conversationId : null);
	return message && chat ? deliveryStatus(message, chat.ticks) : null;
}
