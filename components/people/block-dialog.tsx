import type { ReactElement } from "react";
import { Dialog } from "@/components/ui/dialog";
import { useClient } from "@/contexts/client";
import { setBlocked } from "@/src/actions/contacts";
import { nameOf, type Person } from "@/src/stores/people";

interface BlockDialogProps {
	person: Person;
	onClose: () => void;
}

export function BlockDialog({ person, onClose }: BlockDialogProps): ReactElement {
	const client = useClient();
	return (
		<Dialog
			title={`Block ${nameOf(person)}?`}
			message="They won’t be able to reach you, and won’t be told why."
			confirm={{ label: "Block", danger: true, run: () => setBlocked(client, person.id, true) }}
			onClose={onClose}
		/>
	);
}
