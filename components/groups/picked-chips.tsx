import { type ReactElement, useRef } from "react";
import { ScrollView } from "react-native";
import { PersonAvatar } from "@/components/people/person-avatar";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { Contact } from "@/hooks/useContacts";
import { radius, size, space, themedStyles } from "@/theme";

const LONGEST_NAME = 120;

interface PickedChipsProps {
	contacts: Contact[];
	onRemove: (id: string) => void;
}

/** Keeps the choice in sight, wherever the list is scrolled to and whatever it is searched for. */
export function PickedChips({ contacts, onRemove }: PickedChipsProps): ReactElement | null {
	const styles = useStyles();
	const strip = useRef<ScrollView>(null);
	if (contacts.length === 0) return null;
	return (
		<ScrollView
			ref={strip}
			horizontal
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			onContentSizeChange={() => strip.current?.scrollToEnd({ animated: false })}
			style={styles.toTheEdges}
			contentContainerStyle={styles.strip}
		>
			{contacts.map((contact) => (
				<Touchable
					key={contact.id}
					aria-label={`Leave out ${contact.name}`}
					onPress={() => onRemove(contact.id)}
					style={styles.chip}
				>
					<PersonAvatar profile={contact} size="sm" />
					<Text variant="detail" numberOfLines={1} style={styles.name}>
						{contact.name}
					</Text>
					<Icon name="close" size="sm" color="muted" />
				</Touchable>
			))}
		</ScrollView>
	);
}

const useStyles = themedStyles((colors) => ({
	toTheEdges: { marginHorizontal: -space.lg },
	strip: { gap: space.sm, paddingHorizontal: space.lg },
	chip: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.sm,
		minHeight: size.target,
		paddingStart: space.xs + space.xxs,
		paddingEnd: space.md,
		borderRadius: radius.pill,
		backgroundColor: colors.card,
	},
	name: { maxWidth: LONGEST_NAME },
}));
