import { useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { Quote } from "@/components/conversation/quote";
import { NothingFound } from "@/components/search/nothing-found";
import { Button } from "@/components/ui/button";
import { ListedRow } from "@/components/ui/row-group";
import { SearchPill } from "@/components/ui/search-pill";
import { useClient } from "@/contexts/client";
import { useFeedback } from "@/contexts/feedback";
import { useAction } from "@/hooks/useAction";
import { forwardMessage } from "@/src/actions/forward";
import { chats } from "@/src/stores/chats";
import type { Reader } from "@/src/stores/engine/definitions";
import type { MessageRef } from "@/src/stores/messages";
import { titleOf } from "@/src/stores/participants";
import { isWritable } from "@/src/stores/writable";
import { matches, queryOf } from "@/src/text/query";
import { column, space } from "@/theme";
import { DestinationRow } from "./destination-row";

function destinationsIn(reader: Reader): { id: string; title: string }[] {
	return reader
		.all(chats)
		.filter(({ id }) => isWritable(reader, id))
		.sort((a, b) => b.activeAt - a.activeAt)
		.map(({ id }) => ({ id, title: titleOf(reader, id) }));
}

export function ForwardPicker({ message }: { message: MessageRef }): ReactElement {
	const client = useClient();
	const router = useRouter();
	const { toast } = useFeedback();
	// Read once, so that a message coming in can't move another chat under the finger.
	const [destinations] = useState(() => destinationsIn(client.store));
	const [search, setSearch] = useState("");
	const [picked, setPicked] = useState<string[]>([]);
	const shown = destinations.filter(({ title }) => matches(queryOf(search), title));
	const toggle = (id: string): void =>
		setPicked((ids) => (ids.includes(id) ? ids.filter((each) => each !== id) : [...ids, id]));

	const forward = useAction(async (remaining: Set<string>) => {
		// A retry gets the same set, and so skips the chats that already have their copy.
		for (const id of remaining) {
			await forwardMessage(client, message, id);
			remaining.delete(id);
			toggle(id);
		}
		toast("Message forwarded");
		router.dismissTo(`/chat/${message.conversationId}`);
	});

	return (
		<View style={styles.picker}>
			<SearchPill value={search} onChangeText={setSearch} />
			<FlatList
				data={shown}
				renderItem={({ item, index }) => (
					<ListedRow index={index} count={shown.length}>
						<DestinationRow
							{...item}
							isPicked={picked.includes(item.id)}
							onPress={() => toggle(item.id)}
						/>
					</ListedRow>
				)}
				windowSize={5}
				keyboardDismissMode="on-drag"
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={styles.rows}
				ListEmptyComponent={<NothingFound />}
			/>
			<Quote original={message} surface="card" lines={1} />
			<Button
				label={picked.length > 1 ? `Forward to ${picked.length} chats` : "Forward"}
				disabled={picked.length === 0}
				loading={forward.isBusy}
				onPress={() => forward.run(new Set(picked))}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	picker: { ...column, flex: 1, gap: space.md, padding: space.lg },
	rows: { flexGrow: 1 },
});
