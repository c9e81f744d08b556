import { isAdmin } from "@alcove/protocol/roster";
import { formatSecureId } from "@alcove/protocol/secure-id";
import { useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { Dialog } from "@/components/ui/dialog";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheet";
import { useClient } from "@/contexts/client";
import { useAction } from "@/hooks/useAction";
import { startChat } from "@/src/actions/chats";
import { promoteMember, removeMember } from "@/src/actions/groups";
import type { Group } from "@/src/stores/groups";
import { nameOf, type Person } from "@/src/stores/people";

const PROMOTION = {
	question: (name: string) => `Make ${name} an admin?`,
	outcome: "They will be able to rename the group, and to add and remove anyone, you included.",
	label: "Make admin",
	danger: false,
	perform: promoteMember,
};

const REMOVAL = {
	question: (name: string) => `Remove ${name}?`,
	outcome: "They keep the messages that they have, and get no new ones.",
	label: "Remove",
	danger: true,
	perform: removeMember,
};

interface MemberMenuProps {
	group: Group;
	person: Person;
	onClose: () => void;
}

export function MemberMenu({ group, person, onClose }: MemberMenuProps): ReactElement {
	const client = useClient();
	const router = useRouter();
	const [chosen, setChosen] = useState<typeof REMOVAL>();
	const message = useAction(async () => {
		onClose();
		router.push(`/chat/${await startChat(client, person.id)}`);
	});

	function showInfo(): void {
		onClose();
		router.navigate(`/contact/${person.id}`);
	}

	if (chosen) {
		return (
			<Dialog
				title={chosen.question(nameOf(person))}
				message={chosen.outcome}
				confirm={{ ...chosen, run: () => chosen.perform(client, group.id, person.id) }}
				onClose={onClose}
			/>
		);
	}

	const secureId = person.profile ? formatSecureId(person.profile.secureId) : undefined;
	return (
		<Sheet title={nameOf(person)} subtitle={secureId} onClose={onClose}>
			<RowGroup>
				<Row label="Send a message" icon="chatbubble" onPress={message.run} />
				<Row label="Contact info" icon="information-circle" onPress={showInfo} />
			</RowGroup>
			{isAdmin(group.members, client.identity.id) && (
				<RowGroup>
					{!isAdmin(group.members, person.id) && (
						<Row label="Make admin" icon="key" onPress={() => setChosen(PROMOTION)} />
					)}
					<Row
						label="Remove from group"
						icon="person-remove"
						danger
						onPress={() => setChosen(REMOVAL)}
					/>
				</RowGroup>
			)}
		</Sheet>
	);
}
