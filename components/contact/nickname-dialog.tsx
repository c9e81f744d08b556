import { type ReactElement, useState } from "react";
import { Dialog } from "@/components/ui/dialog";
import { TextField } from "@/components/ui/text-field";
import { useClient } from "@/contexts/client";
import { setNickname } from "@/src/actions/contacts";
import type { Person } from "@/src/stores/people";

interface NicknameDialogProps {
	person: Person;
	onClose: () => void;
}

export function NicknameDialog({ person, onClose }: NicknameDialogProps): ReactElement {
	const client = useClient();
	const [typed, setTyped] = useState(person.profile?.nickname ?? "");
	return (
		<Dialog
			title="Your name for them"
			message="Only you see it. Leave it empty to use the name that they chose."
			confirm={{ label: "Save", run: () => setNickname(client, person.id, typed) }}
			onClose={onClose}
		>
			<TextField
				label="Nickname"
				placeholder={person.profile?.displayName}
				autoFocus
				autoCapitalize="words"
				autoComplete="off"
				autoCorrect={false}
				value={typed}
				onChangeText={setTyped}
			/>
		</Dialog>
	);
}
