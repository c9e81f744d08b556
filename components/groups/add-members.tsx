import { MAX_GROUP_MEMBERS, seatOf } from "@alcove/protocol/roster";
import { useNavigation, useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/client";
import { useAction } from "@/hooks/useAction";
import { useContacts } from "@/hooks/useContacts";
import { addMembers } from "@/src/actions/groups";
import type { Group } from "@/src/stores/groups";
import { ContactPicker } from "./contact-picker";

export function AddMembers({ group }: { group: Group }): ReactElement {
	const client = useClient();
	const router = useRouter();
	const navigation = useNavigation();
	const contacts = useContacts().filter(({ id }) => !seatOf(group.members, id));
	const [chosenIds, setChosenIds] = useState<string[]>([]);
	// Another admin may add one of them meanwhile.
	const pickedIds = chosenIds.filter((userId) => contacts.some(({ id }) => id === userId));
	const add = useAction(async () => {
		await addMembers(client, group.id, pickedIds);
		if (navigation.isFocused()) router.dismissTo(`/group/${group.id}`);
	});

	return (
		<ContactPicker
			title="Add members"
			contacts={contacts}
			pickedIds={pickedIds}
			room={MAX_GROUP_MEMBERS - group.members.length}
			onChange={setChosenIds}
			footer={
				<>
					<Button
						label="Add to group"
						disabled={pickedIds.length === 0}
						loading={add.isBusy}
						onPress={add.run}
					/>
					<Text variant="note" color="muted" centered>
						They won’t see earlier messages.
					</Text>
				</>
			}
		/>
	);
}
