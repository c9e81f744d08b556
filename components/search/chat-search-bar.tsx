import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { SearchPill } from "@/components/ui/search-pill";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/client";
import { useBackButton } from "@/hooks/useBackButton";
import { type MessageSearch, useSearch } from "@/hooks/useSearch";
import { showMessage } from "@/src/actions/timeline";
import { queryOf } from "@/src/text/query";
import { space, themedStyles } from "@/theme";

// More are fetched this many steps before the last one is reached.
const LOOK_AHEAD = 10;

function tally({ messages, state, problem }: MessageSearch, index: number): string {
	if (problem) return problem;
	if (messages.length === 0) return state === "complete" ? "Nothing found" : "Searching…";
	return `${index + 1} of ${messages.length}${state === "complete" ? "" : "+"}`;
}

interface ChatSearchBarProps {
	conversationId: string;
	onClose: () => void;
}

/** Takes the place of a chat's header, and moves the chat from match to match. */
export function ChatSearchBar({ conversationId, onClose }: ChatSearchBarProps): ReactElement {
	const styles = useStyles();
	const client = useClient();
	const [{ typed, steps }, setPlace] = useState({ typed: "", steps: 0 });
	const search = useSearch(typed, conversationId);
	const count = search.messages.length;
	const index = Math.min(steps, count - 1);
	const id = search.messages[index]?.id;
	useBackButton(onClose);

	useEffect(() => {
		if (id) client.tasks.detach("showing a match", showMessage(client, { conversationId, id }));
	}, [client, conversationId, id]);

	function moveTo(next: number): void {
		setPlace({ typed, steps: next });
		if (search.state === "paused" && next + LOOK_AHEAD >= count) search.findMore();
	}

	return (
		<View style={styles.bar}>
			<View style={styles.line}>
				<IconButton label="Close search" icon="chevron-back" onPress={onClose} />
				<View style={styles.wide}>
					<SearchPill
						autoFocus
						value={typed}
						onChangeText={(text) => setPlace({ typed: text, steps: 0 })}
					/>
				</View>
			</View>
			<View style={styles.line}>
				<Text role="status" variant="detail" color="muted" style={[styles.wide, styles.tally]}>
					{queryOf(typed).length > 0 ? tally(search, index) : "Search this chat"}
				</Text>
				<IconButton
					label="Older match"
					icon="chevron-up"
					variant="plain"
					disabled={index >= count - 1}
					onPress={() => moveTo(index + 1)}
				/>
				<IconButton
					label="Newer match"
					icon="chevron-down"
					variant="plain"
					disabled={index <= 0}
					onPress={() => moveTo(index - 1)}
				/>
			</View>
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	bar: {
		paddingHorizontal: space.md,
		paddingTop: space.sm,
		borderBottomWidth: StyleSheet.hairlineWidth,
		borderBottomColor: colors.line,
	},
	line: { flexDirection: "row", alignItems: "center", gap: space.sm },
	wide: { flex: 1, minWidth: 0 },
	tally: { paddingStart: space.sm },
}));
