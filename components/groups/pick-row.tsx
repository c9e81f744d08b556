import { formatSecureId } from "@alcove/protocol/secure-id";
import type { ReactElement } from "react";
import { PersonAvatar } from "@/components/people/person-avatar";
import { CheckRow } from "@/components/ui/choice-rows";
import type { Contact } from "@/hooks/useContacts";

interface PickRowProps {
	contact: Contact;
	isPicked: boolean;
	onToggle: (id: string) => void;
}

export function PickRow({ contact, isPicked, onToggle }: PickRowProps): ReactElement {
	return (
		<CheckRow
			label={contact.name}
			detail={formatSecureId(contact.secureId)}
			leading={<PersonAvatar profile={contact} />}
			isChecked={isPicked}
			onPress={() => onToggle(contact.id)}
		/>
	);
}
