import { formatSecureId } from "@alcove/protocol/secure-id";
import type { ReactElement } from "react";
import { PersonAvatar } from "@/components/people/person-avatar";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useRow } from "@/hooks/useRow";
import { useValue } from "@/hooks/useValue";
import { account } from "@/src/stores/account";
import { nameOf, people } from "@/src/stores/people";

interface MemberRowProps {
	userId: string;
	note?: string;
	onPress?: () => void;
}

/** Anyone in a group, the user too, with the Secure ID that tells namesakes apart. */
export function MemberRow({ userId, note, onPress }: MemberRowProps): ReactElement {
	const user = useValue(account);
	const person = useRow(people, userId);
	const profile = userId === user.id ? user : person?.profile;
	return (
		<Row
			label={userId === user.id ? "You" : nameOf(person)}
			detail={profile ? formatSecureId(profile.secureId) : undefined}
			leading={<PersonAvatar profile={profile} />}
			trailing={
				note ? (
					<Text variant="note" color="muted">
						{note}
					</Text>
				) : null
			}
			onPress={onPress}
		/>
	);
}
