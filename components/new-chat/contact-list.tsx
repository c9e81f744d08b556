import { formatSecureId } from "@alcove/protocol/secure-id";
import type { ReactElement, ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { PersonAvatar } from "@/components/people/person-avatar";
import { LinkRow } from "@/components/ui/row";
import { GroupLabel, ListedRow } from "@/components/ui/row-group";
import { useClient } from "@/contexts/client";
import { useAction } from "@/hooks/useAction";
import { type Contact, useContacts } from "@/hooks/useContacts";
import { useEnterChat } from "@/hooks/useEnterChat";
import { startChat } from "@/src/actions/chats";
import { column, space } from "@/theme";

/** The contacts, under a `header` that scrolls with them. */
export function ContactList({ header }: { header: ReactNode }): ReactElement {
	const contacts = useContacts();
	return (
		<FlatList
			data={contacts}
			renderItem={({ item, index }) => (
				<ListedRow index={index} count={contacts.length}>
					<ContactRow contact={item} />
				</ListedRow>
			)}
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={styles.content}
			ListHeaderComponent={
				<View style={styles.header}>
					{header}
					{contacts.length > 0 && <GroupLabel label="Contacts" />}
				</View>
			}
		/>
	);
}

export function ContactRow({ contact }: { contact: Contact }): ReactElement {
	const client = useClient();
	const enterChat = useEnterChat();
	const enter = useAction(async () => enterChat(await startChat(client, contact.id)));
	return (
		<LinkRow
			label={contact.name}
			detail={formatSecureId(contact.secureId)}
			leading={<PersonAvatar profile={contact} />}
			onPress={enter.run}
		/>
	);
}

const styles = StyleSheet.create({
	content: { ...column, padding: space.lg },
	header: { gap: space.xxl, paddingVertical: space.sm },
});
