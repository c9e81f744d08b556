import { type ReactElement, useState } from "react";
import { ScrollView } from "react-native";
import { SearchPill } from "@/components/ui/search-pill";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { radius, size, space, themedStyles } from "@/theme";
import { EmojiButton } from "./emoji-button";
import { emojiGroups, findEmoji } from "./emoji-catalogue";

const ROWS_SHOWN = 5.5;

interface EmojiSheetProps {
	onPick: (emoji: string) => void;
	onClose: () => void;
}

export function EmojiSheet({ onPick, onClose }: EmojiSheetProps): ReactElement {
	const styles = useStyles();
	const [groups] = useState(emojiGroups);
	const [group, setGroup] = useState(groups[0]);
	const [typed, setTyped] = useState("");
	const [width, setWidth] = useState<number>(size.target);
	const search = typed.trim();
	const emojis = search ? findEmoji(search) : (group?.emojis ?? []);
	return (
		<Sheet title="React" onClose={onClose}>
			<SearchPill value={typed} onChangeText={setTyped} />
			<ScrollView
				key={group?.name}
				nestedScrollEnabled
				keyboardShouldPersistTaps="handled"
				onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
				style={styles.pane}
				contentContainerStyle={[
					styles.grid,
					{ paddingStart: Math.floor((width % size.target) / 2) },
				]}
			>
				{emojis.map((emoji) => (
					<EmojiButton key={emoji} emoji={emoji} onPress={() => onPick(emoji)} />
				))}
				{emojis.length === 0 && (
					<Text variant="detail" color="muted" centered style={styles.nothing}>
						No emoji by that name. Try another word, or type the emoji itself.
					</Text>
				)}
			</ScrollView>
			<ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.groups}>
				{groups.map((each) => (
					<EmojiButton
						key={each.name}
						emoji={each.emojis[0] ?? ""}
						label={each.name}
						isChosen={!search && each === group}
						onPress={() => {
							setGroup(each);
							setTyped("");
						}}
					/>
				))}
			</ScrollView>
		</Sheet>
	);
}

const useStyles = themedStyles((colors) => ({
	pane: { height: size.target * ROWS_SHOWN },
	grid: { flexDirection: "row", flexWrap: "wrap" },
	nothing: { flex: 1, padding: space.xl },
	groups: { borderRadius: radius.pill, backgroundColor: colors.card },
}));
