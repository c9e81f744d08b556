import { createContext, use } from "react";
import type { Message } from "@/src/stores/messages";

export type MessageSheetName =
	"menu" | "photo" | "emoji" | "reactions" | "receipts" | "deleteForMe" | "deleteForEveryone";

/** What a row can ask of the conversation around it. It changes rarely, so it redraws no bubble. */
export interface MessageControls {
	isWritable: boolean;
	open(sheet: MessageSheetName, message: Message): void;
	reply(message: Message): void;
	edit(message: Message): void;
}

export const MessageControlsContext = createContext<MessageControls | null>(null);

export function useMessageControls(): MessageControls {
	const controls = use(MessageControlsContext);
	if (!controls) throw new Error("useMessageControls needs a Conversation above it");
	return controls;
}
