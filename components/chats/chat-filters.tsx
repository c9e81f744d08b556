import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { EmptyState } from "@/components/ui/empty-state";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { ChatListing } from "@/hooks/useChatList";
import { radius, size, space, themedStyles } from "@/theme";

const CHIP_HEIGHT = 36;

export interface ChatFilter {
	label: string;
	admits(listing: ChatListing): boolean;
	whenEmpty: ReactElement;
}

export const ALL: ChatFilter = {
	label: "All",
	admits: ({ putAway }) => !putAway,
	whenEmpty: <EmptyState icon="chatbubble" title="No chats yet — add a contact by Secure ID" />,
};

const UNREAD: ChatFilter = {
	label: "Unread",
	admits: ({ chat, putAway }) => !putAway && chat.unread > 0,
	whenEmpty: <EmptyState icon="checkmark-done" title="You’ve read everything" />,
};

const GROUPS: ChatFilter = {
	label: "Groups",
	// A group whose chat was deleted stays within reach here, since the user is still in it.
	admits: ({ chat, putAway }) => chat.peerId === null && putAway !== "archived",
	whenEmpty: <EmptyState icon="people" title="No groups yet" message="Start one from New chat." />,
};

export const ARCHIVED: ChatFilter = {
	label: "Archived",
	admits: ({ putAway }) => putAway === "archived",
	whenEmpty: (
		<EmptyState
			icon="archive"
			title="Nothing is archived"
			message="Swipe or hold a chat to put it here."
		/>
	),
};

interface ChatFiltersProps {
	listings: ChatListing[];
	chosen: ChatFilter;
	onChoose: (filter: ChatFilter) => void;
}

export function ChatFilters({ listings, chosen, onChoose }: ChatFiltersProps): ReactElement {
	const styles = useStyles();
	const unread = listings.filter(UNREAD.admits).length;
	const hasArchive = chosen === ARCHIVED || listings.some(ARCHIVED.admits);
	return (
		<ScrollView
			horizontal
			role="radiogroup"
			aria-label="Show"
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			style={styles.strip}
			contentContainerStyle={styles.chips}
		>
			{[ALL, UNREAD, GROUPS, ...(hasArchive ? [ARCHIVED] : [])].map((filter) => (
				<Touchable
					key={filter.label}
					role="radio"
					aria-checked={filter === chosen}
					pressedScale={0.95}
					onPress={() => onChoose(filter)}
					style={styles.target}
				>
					<View style={[styles.chip, filter === chosen && styles.chosen]}>
						<Text variant="detailStrong" color={filter === chosen ? "onInk" : "muted"}>
							{filter.label}
							{filter === UNREAD && unread > 0 && ` ${unread}`}
						</Text>
					</View>
				</Touchable>
			))}
		</ScrollView>
	);
}

const useStyles = themedStyles((colors) => ({
	strip: { flexGrow: 0, flexShrink: 0 },
	chips: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.xs },
	target: { justifyContent: "center", minHeight: size.target },
	chip: {
		justifyContent: "center",
		minHeight: CHIP_HEIGHT,
		paddingHorizontal: space.lg,
		borderRadius: radius.pill,
		backgroundColor: colors.card,
	},
	chosen: { backgroundColor: colors.ink },
}));
