import { groupName, MAX_GROUP_MEMBERS } from "@alcove/protocol/roster";
import { type ReactElement, useRef, useState } from "react";
import type { FlatList } from "react-native";
import { Button } from "@/components/ui/button";
import { TextField } from "@/components/ui/text-field";
import { useClient } from "@/contexts/client";
import { useAction } from "@/hooks/useAction";
import { type Contact, useContacts } from "@/hooks/useContacts";
import { useEnterChat } from "@/hooks/useEnterChat";
import { useValue } from "@/hooks/useValue";
import { createGroup } from "@/src/actions/groups";
import { newGroupDraft } from "@/src/stores/groups";
import { ContactPicker } from "./contact-picker";

export function NewGroup(): ReactElement {
	const client = useClient();
	const enterChat = useEnterChat();
	const contacts = useContacts();
	const draft = useValue(newGroupDraft);
	const [id] = useState(client.newId);
	const [wasSubmitted, setSubmitted] = useState(false);
	const listRef = useRef<FlatList<Contact>>(null);
	const memberIds = draft.memberIds.filter((userId) => contacts.some((each) => each.id === userId));
	const nameProblem = groupName.safeParse(draft.name).error?.issues[0]?.message;

	const create = useAction(async () => {
		setSubmitted(true);
		if (nameProblem) return listRef.current?.scrollToOffset({ offset: 0 });
		await createGroup(client, { id, name: draft.name, memberIds });
		client.store.set(newGroupDraft, newGroupDraft.initial);
		enterChat(id);
	});

	return (
		<ContactPicker
			title="New group"
			listRef={listRef}
			contacts={contacts}
			pickedIds={memberIds}
			room={MAX_GROUP_MEMBERS - 1}
			onChange={(picked) => client.store.set(newGroupDraft, { ...draft, memberIds: picked })}
			top={
				<TextField
					label="Group name"
					value={draft.name}
					onChangeText={(name) => client.store.set(newGroupDraft, { ...draft, name })}
					error={wasSubmitted || draft.name.trim() !== "" ? nameProblem : null}
					autoComplete="off"
					enterKeyHint="done"
				/>
			}
			footer={
				<Button
					label="Create group"
					disabled={memberIds.length === 0}
					loading={create.isBusy}
					onPress={create.run}
				/>
			}
		/>
	);
}
