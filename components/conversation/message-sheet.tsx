import { type ReactElement, useEffect } from "react";
import { ReceiptsSheet } from "@/components/groups/receipts-sheet";
import { PhotoViewer } from "@/components/media/viewer/photo-viewer";
import { EmojiSheet } from "@/components/reactions/emoji-sheet";
import { ReactionsSheet } from "@/components/reactions/reactions-sheet";
import { Dialog } from "@/components/ui/dialog";
import { useClient } from "@/contexts/client";
import { useAction } from "@/hooks/useAction";
import { useRow } from "@/hooks/useRow";
import { deleteForEveryone, deleteForMe, react } from "@/src/actions/messages";
import { type MessageRef, messageKey } from "@/src/stores/messages";
import { shownMessages } from "@/src/stores/timeline";
import { type MessageSheetName, useMessageControls } from "./message-controls";
import { MessageMenu } from "./message-menu";

const DELETIONS = {
	deleteForMe: {
		title: "Delete for me?",
		outcome: "It will be gone from this phone. Anyone else who has it keeps their copy.",
		perform: deleteForMe,
	},
	deleteForEveryone: {
		title: "Delete for everyone?",
		outcome: "It will be gone for everyone in this chat, with a note in its place.",
		perform: deleteForEveryone,
	},
};

export interface OpenSheet {
	name: MessageSheetName;
	subject: MessageRef;
}

/** The one sheet or dialog that is open about a message. It goes if its message does. */
export function MessageSheet({
	name,
	subject,
	onClose,
}: OpenSheet & { onClose: () => void }): ReactElement | null {
	const client = useClient();
	const { isWritable } = useMessageControls();
	const message = useRow(shownMessages, messageKey(subject));
	const { run: onReact } = useAction((emoji: string | null) => {
		onClose();
		return react(client, subject, emoji);
	});
	useEffect(() => {
		if (!message) onClose();
	}, [message, onClose]);
	if (!message) return null;

	switch (name) {
		case "menu":
			return <MessageMenu message={message} onReact={onReact} onClose={onClose} />;
		case "photo":
			return <PhotoViewer message={message} onClose={onClose} />;
		case "emoji":
			return <EmojiSheet onPick={onReact} onClose={onClose} />;
		case "reactions":
			return (
				<ReactionsSheet
					message={message}
					onRemove={isWritable ? () => onReact(null) : undefined}
					onClose={onClose}
				/>
			);
		case "receipts":
			return <ReceiptsSheet message={message} onClose={onClose} />;
		case "deleteForMe":
		case "deleteForEveryone": {
			const { title, outcome, perform } = DELETIONS[name];
			const confirm = { label: "Delete", danger: true, run: () => perform(client, message) };
			return <Dialog title={title} message={outcome} confirm={confirm} onClose={onClose} />;
		}
	}
}
