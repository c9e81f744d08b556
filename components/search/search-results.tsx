import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { ChatRow } from "@/components/chats/chat-row";
import { ContactRow } from "@/components/new-chat/contact-list";
import { ErrorText } from "@/components/ui/error-text";
import { GroupLabel, ListedRow } from "@/components/ui/row-group";
import { Spinner } from "@/components/ui/spinner";
import type { ChatListing } from "@/hooks/useChatList";
import { useContacts } from "@/hooks/useContacts";
import { useSearch } from "@/hooks/useSearch";
import { useToday } from "@/hooks/useToday";
import { messageKey } from "@/src/stores/messages";
import { isNamed, queryOf } from "@/src/text/query";
import { space } from "@/theme";
import { FoundMessage } from "./found-message";
import { NothingFound } from "./nothing-found";

function section(label: string, rows: ReactElement[]): ReactElement[] {
	const heading = (
		<View key={label} style={styles.heading}>
			<GroupLabel label={label} />
		</View>
	);
	return rows.length > 0 ? [heading, ...rows] : [];
}

interface SearchResultsProps {
	typed: string;
	listings: ChatListing[];
}

export function SearchResults({ typed, listings }: SearchResultsProps): ReactElement {
	const router = useRouter();
	const today = useToday();
	const query = queryOf(typed);
	const { messages, state, problem, findMore } = useSearch(typed);
	const namedChats = listings.filter(
		({ title, peer, putAway }) =>
			(putAway !== "deleted" || !peer) && isNamed(query, title, peer?.profile),
	);
	const listedIds = new Set(namedChats.map(({ chat }) => chat.peerId));
	const contacts = useContacts().filter(
		(contact) => !listedIds.has(contact.id) && isNamed(query, contact.name, contact),
	);

	const chatRows = namedChats.map((listing) => (
		<View key={listing.chat.id} style={styles.card}>
			<ChatRow
				{...listing}
				today={today}
				onPress={() => router.navigate(`/chat/${listing.chat.id}`)}
			/>
		</View>
	));
	const contactRows = contacts.map((contact, index) => (
		<ListedRow key={contact.id} index={index} count={contacts.length}>
			<ContactRow contact={contact} />
		</ListedRow>
	));
	const messageRows = messages.map((message) => (
		<View key={messageKey(message)} style={styles.card}>
			<FoundMessage message={message} query={query} today={today} />
		</View>
	));

	return (
		<FlatList
			data={[
				...section("Chats", chatRows),
				...section("Contacts", contactRows),
				...section("Messages", messageRows),
			]}
			renderItem={({ item }) => item}
			windowSize={5}
			onEndReached={state === "paused" ? findMore : undefined}
			keyboardDismissMode="on-drag"
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={styles.content}
			ListEmptyComponent={state === "complete" ? <NothingFound /> : null}
			ListFooterComponent={
				<View style={styles.footer}>
					{state === "searching" && <Spinner />}
					{problem ? <ErrorText message={problem} centered /> : null}
				</View>
			}
		/>
	);
}

const styles = StyleSheet.create({
	content: { paddingHorizontal: space.lg },
	heading: { paddingTop: space.md, paddingBottom: space.sm },
	card: { marginBottom: space.sm },
	footer: { padding: space.lg },
});
