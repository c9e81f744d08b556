import { type ReactElement, useState } from "react";
import { Dialog } from "@/components/ui/dialog";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheet";
import { useClient } from "@/contexts/client";
import { useCopy } from "@/hooks/useCopy";
import { canDeleteForEveryone, deleteForEveryone, deleteForMe } from "@/src/actions/messages";
import { wordingOf } from "@/src/content/wording";
import type { Message } from "@/src/stores/messages";

const FOR_ME = {
	label: "Delete for me",
	icon: "trash",
	outcome: "It will be gone from this phone. Anyone else who has it keeps their copy.",
	perform: deleteForMe,
} as const;

const FOR_EVERYONE = {
	label: "Delete for everyone",
	icon: "people",
	outcome: "It will be gone for everyone in this chat, with a note in its place.",
	perform: deleteForEveryone,
} as const;

interface MessageMenuProps {
	message: Message;
	onClose: () => void;
}

export function MessageMenu({ message, onClose }: MessageMenuProps): ReactElement {
	const client = useClient();
	const copy = useCopy();
	const [chosen, setChosen] = useState<typeof FOR_ME | typeof FOR_EVERYONE>();
	const deletions = canDeleteForEveryone(client, message) ? [FOR_ME, FOR_EVERYONE] : [FOR_ME];
	const { body } = message;

	if (chosen) {
		return (
			<Dialog
				title={`${chosen.label}?`}
				message={chosen.outcome}
				confirm={{ label: "Delete", danger: true, run: () => chosen.perform(client, message) }}
				onClose={onClose}
			/>
		);
	}

	return (
		<Sheet title="Options" subtitle={wordingOf(message)} onClose={onClose}>
			{"text" in body && (
				<RowGroup>
					<Row
						label="Copy"
						icon="copy"
						onPress={() => {
							onClose();
							copy(body.text);
						}}
					/>
				</RowGroup>
			)}
			<RowGroup>
				{deletions.map((deletion) => (
					<Row
						key={deletion.label}
						label={deletion.label}
						icon={deletion.icon}
						danger
						onPress={() => setChosen(deletion)}
					/>
				))}
			</RowGroup>
		</Sheet>
	);
}
