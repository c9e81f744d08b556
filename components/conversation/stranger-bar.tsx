import { formatSecureId } from "@alcove/protocol/secure-id";
import { type ReactElement, useState } from "react";
import { BlockDialog } from "@/components/people/block-dialog";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { useClient } from "@/contexts/client";
import { useAction } from "@/hooks/useAction";
import { setContact } from "@/src/actions/contacts";
import type { Person } from "@/src/stores/people";

interface StrangerBarProps {
	person: Person;
	secureId: string;
}

export function StrangerBar({ person, secureId }: StrangerBarProps): ReactElement {
	const client = useClient();
	const add = useAction(() => setContact(client, person.id, true));
	const [isAsking, setAsking] = useState(false);
	return (
		<>
			<Banner
				icon="person-add"
				title="Not in your contacts"
				message={`Secure ID ${formatSecureId(secureId)}`}
			>
				<Button label="Block" size="sm" variant="secondary" onPress={() => setAsking(true)} />
				<Button label="Add" size="sm" loading={add.isBusy} onPress={add.run} />
			</Banner>
			{isAsking && <BlockDialog person={person} onClose={() => setAsking(false)} />}
		</>
	);
}
