import { useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { SearchPill } from "@/components/ui/search-pill";
import { useChatList } from "@/hooks/useChatList";
import { useToday } from "@/hooks/useToday";
import { column, size, space } from "@/theme";
import { ChatRow } from "./chat-row";

export function ChatList(): ReactElement {
	const router = useRouter();
	const today = useToday();
	const [search, setSearch] = useState("");
	const listings = useChatList(search);
	const hasChats = listings.length > 0 || search !== "";
	return (
		<View style={styles.area}>
			{hasChats && (
				<View style={styles.search}>
					<SearchPill value={search} onChangeText={setSearch} />
				</View>
			)}
			<FlatList
				data={listings}
				keyExtractor={({ chat }) => chat.id}
				renderItem={({ item }) => <ChatRow {...item} today={today} />}
				windowSize={5}
				keyboardDismissMode="on-drag"
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={styles.rows}
				ListEmptyComponent={
					hasChats ? (
						<EmptyState
							icon="search"
							title="No chat with that name"
							message="Check the spelling, or try part of the name."
						/>
					) : (
						<EmptyState icon="chatbubble" title="No chats yet — add a contact by Secure ID" />
					)
				}
			/>
			<IconButton
				label="New chat"
				icon="add"
				variant="primary"
				size="lg"
				onPress={() => router.navigate("/new-chat")}
				style={styles.fab}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	area: { ...column, flex: 1 },
	search: { paddingHorizontal: space.lg, paddingVertical: space.sm },
	rows: {
		flexGrow: 1,
		paddingHorizontal: space.lg,
		paddingTop: space.xs,
		paddingBottom: size.fab + space.xl,
	},
	fab: { position: "absolute", end: space.lg, bottom: space.lg },
});
