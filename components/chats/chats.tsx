import { useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { SearchResults } from "@/components/search/search-results";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { SearchPill } from "@/components/ui/search-pill";
import { useBackButton } from "@/hooks/useBackButton";
import { useChatList } from "@/hooks/useChatList";
import { queryOf } from "@/src/text/query";
import { column, space } from "@/theme";
import { ALL, ARCHIVED, ChatFilters } from "./chat-filters";
import { ChatList } from "./chat-list";

const ALL_ARCHIVED = (
	<EmptyState
		icon="archive"
		title="All your chats are archived"
		message="A new message brings a chat back, unless it is muted."
	/>
);

export function Chats(): ReactElement {
	const router = useRouter();
	const listings = useChatList();
	const [typed, setTyped] = useState("");
	const [filter, setFilter] = useState(ALL);
	const isSearching = queryOf(typed).length > 0;
	const hasChats = listings.some(({ peer, putAway }) => putAway !== "deleted" || !peer);
	const shown = hasChats ? filter : ALL;
	const stepBack = (): void => (isSearching ? setTyped("") : setFilter(ALL));
	useBackButton(isSearching || shown !== ALL ? stepBack : undefined);

	return (
		<View style={styles.area}>
			{(hasChats || isSearching) && (
				<View style={styles.search}>
					<SearchPill value={typed} onChangeText={setTyped} />
				</View>
			)}
			{isSearching ? (
				<SearchResults typed={typed} listings={listings} />
			) : (
				<>
					{hasChats && <ChatFilters listings={listings} chosen={filter} onChoose={setFilter} />}
					<ChatList
						key={shown.label}
						listings={listings.filter(shown.admits)}
						whenEmpty={
							shown === ALL && listings.some(ARCHIVED.admits) ? ALL_ARCHIVED : shown.whenEmpty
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
				</>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	area: { ...column, flex: 1 },
	search: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.sm },
	fab: { position: "absolute", end: space.lg, bottom: space.lg },
});
