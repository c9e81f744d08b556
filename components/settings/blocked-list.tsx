import { formatSecureId } from "@alcove/protocol/secure-id";
import type { ReactElement } from "react";
import { PersonAvatar } from "@/components/people/person-avatar";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { useClient } from "@/contexts/client";
import { useAction } from "@/hooks/useAction";
import { useRows } from "@/hooks/useRows";
import { setBlocked } from "@/src/actions/contacts";
import { nameOf, type Person, people } from "@/src/stores/people";

export function BlockedList(): ReactElement {
	const blocked = useRows(people).filter(({ isBlocked, profile }) => isBlocked && profile);
	if (blocked.length === 0) {
		return (
			<EmptyState
				icon="ban"
				title="Nobody is blocked"
				message="To block someone, open their chat and tap their name."
			/>
		);
	}
	return (
		<RowGroup note="They can’t message or call you, and aren’t told why.">
			{blocked.map((person) => (
				<BlockedRow key={person.id} person={person} />
			))}
		</RowGroup>
	);
}

function BlockedRow({ person }: { person: Person }): ReactElement {
	const client = useClient();
	const unblock = useAction(() => setBlocked(client, person.id, false));
	return (
		<Row
			leading={<PersonAvatar profile={person.profile} />}
			label={nameOf(person)}
			detail={person.profile ? formatSecureId(person.profile.secureId) : undefined}
			trailing={
				<Button
					label="Unblock"
					aria-label={`Unblock ${nameOf(person)}`}
					variant="secondary"
					size="sm"
					loading={unblock.isBusy}
					onPress={unblock.run}
				/>
			}
		/>
	);
}
