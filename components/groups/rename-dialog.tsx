import { type ReactElement, useState } from "react";
import { Dialog } from "@/components/ui/dialog";
import { TextField } from "@/components/ui/text-field";
import { useClient } from "@/contexts/client";
import { renameGroup } from "@/src/actions/groups";
import type { Group } from "@/src/stores/groups";

interface RenameDialogProps {
	group: Group;
	onClose: () => void;
}

export function RenameDialog({ group, onClose }: RenameDialogProps): ReactElement {
	const client = useClient();
	const [name, setName] = useState(group.name);
	return (
		<Dialog
			title="Rename group"
			message="Only members can see the name."
			confirm={{ label: "Save", run: () => renameGroup(client, group.id, name) }}
			onClose={onClose}
		>
			<TextField
				label="Group name"
				value={name}
				onChangeText={setName}
				autoComplete="off"
				autoFocus
				selectTextOnFocus
			/>
		</Dialog>
	);
}
