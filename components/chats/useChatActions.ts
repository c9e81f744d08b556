import type { IconName } from "@/components/ui/icon";
import { useClient } from "@/contexts/client";
import { useAction } from "@/hooks/useAction";
import { useMutedUntil } from "@/hooks/useMutedUntil";
import { useRow } from "@/hooks/useRow";
import { muteFor, setArchived, setPinned } from "@/src/actions/chat-list";
import { chatMarks } from "@/src/stores/chat-marks";

/** A sheet or dialog about one chat in the list. */
export interface ChatPrompt {
	kind: "menu" | "mute" | "delete";
	id: string;
}

export interface ChatActionsProps {
	conversationId: string;
	onPrompt: (prompt: ChatPrompt | undefined) => void;
}

interface ChatAction {
	label: string;
	icon: IconName;
	danger?: boolean;
	run(): void;
}

/** What both a swipe and a long press offer. */
export function useChatActions({ conversationId: id, onPrompt }: ChatActionsProps): ChatAction[] {
	const client = useClient();
	const marks = useRow(chatMarks, id);
	const isPinned = marks?.pinnedAt !== undefined;
	const isArchived = marks?.putAway === "archived";
	const isMuted = useMutedUntil(id) !== null;
	const pin = useAction(() => setPinned(client, id, !isPinned));
	const unmute = useAction(() => muteFor(client, id, null));
	const archive = useAction(() => setArchived(client, id, !isArchived));
	return [
		{ label: isPinned ? "Unpin" : "Pin", icon: "pin", run: pin.run },
		isMuted
			? { label: "Unmute", icon: "notifications", run: unmute.run }
			: { label: "Mute", icon: "notifications-off", run: () => onPrompt({ kind: "mute", id }) },
		{ label: isArchived ? "Unarchive" : "Archive", icon: "archive", run: archive.run },
		{ label: "Delete", icon: "trash", danger: true, run: () => onPrompt({ kind: "delete", id }) },
	];
}
