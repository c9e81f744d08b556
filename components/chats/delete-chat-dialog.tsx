import type { ReactElement } from "react";
import { useDesk } from "@/components/media/useDesk";
import { Dialog } from "@/components/ui/dialog";
import { useClient } from "@/contexts/client";
import { useChatTitle } from "@/hooks/useChatTitle";
import { useHasLeft } from "@/hooks/useHasLeft";
import { useRow } from "@/hooks/useRow";
import { eraseChat } from "@/src/actions/chat-list";
import { clearDesk } from "@/src/actions/tray";
import { groups } from "@/src/stores/groups";

const LOSS =
	"Its messages, files and calls are erased from this phone for good. Others keep their copies.";

interface DeleteChatDialogProps {
	conversationId: string;
	onClose: () => void;
}

export function DeleteChatDialog({ conversationId, onClose }: DeleteChatDialogProps): ReactElement {
	const client = useClient();
	const desk = useDesk(conversationId);
	const title = useChatTitle(conversationId);
	const isGroup = useRow(groups, conversationId) !== undefined;
	const hasLeft = useHasLeft(conversationId);
	return (
		<Dialog
			title={isGroup ? `Delete the chat in “${title}”?` : `Delete your chat with ${title}?`}
			message={
				isGroup && !hasLeft ? `${LOSS} You stay a member, and can find it under Groups.` : LOSS
			}
			confirm={{
				label: "Delete chat",
				danger: true,
				run() {
					clearDesk(desk);
					return eraseChat(client, conversationId);
				},
			}}
			onClose={onClose}
		/>
	);
}
