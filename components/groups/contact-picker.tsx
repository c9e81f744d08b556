import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { ConnectionBanner } from "@/components/navigation/connection-banner";
import { NothingFound } from "@/components/search/nothing-found";
import { EmptyState } from "@/components/ui/empty-state";
import { Header } from "@/components/ui/header";
import { GroupLabel, ListedRow } from "@/components/ui/row-group";
import { AboveKeyboard, ScreenFrame } from "@/components/ui/screen";
import { SearchPill } from "@/components/ui/search-pill";
import { useFeedback } from "@/contexts/feedback";
import type { Contact } from "@/hooks/useContacts";
import { AppError } from "@/src/errors";
import { isNamed, queryOf } from "@/src/text/query";
import { column, space } from "@/theme";
import { PickRow } from "./pick-row";
import { PickedChips } from "./picked-chips";

interface ContactPickerProps {
	title: string;
	listRef?: Ref<FlatList<Contact>>;
	contacts: Contact[];
	/** In the order picked. */
	pickedIds: string[];
	/** How many can be picked before the group is full. */
	room: number;
	onChange: (pickedIds: string[]) => void;
	/** Scrolls with the list, which leaves room for both above a keyboard. */
	top?: ReactNode;
	footer: ReactNode;
}

/** A whole screen for choosing a group's members. */
export function ContactPicker({
	title,
	listRef,
	contacts,
	pickedIds,
	room,
	onChange,
	top,
	footer,
}: ContactPickerProps): ReactElement {
	const { toast } = useFeedback();
	const [search, setSearch] = useState("");
	const query = queryOf(search);
	const shown = contacts.filter((contact) => isNamed(query, contact.name, contact));
	const picked = pickedIds.flatMap((id) => contacts.find((contact) => contact.id === id) ?? []);

	function toggle(id: string): void {
		if (pickedIds.includes(id)) onChange(pickedIds.filter((each) => each !== id));
		else if (pickedIds.length < room) onChange([...pickedIds, id]);
		else toast(new AppError("group_full").message);
		setSearch("");
	}

	return (
		<ScreenFrame>
			<Header title={title} />
			<ConnectionBanner />
			<AboveKeyboard>
				<FlatList
					ref={listRef}
					data={shown}
					renderItem={({ item, index }) => (
						<ListedRow index={index} count={shown.length}>
							<PickRow contact={item} isPicked={pickedIds.includes(item.id)} onToggle={toggle} />
						</ListedRow>
					)}
					keyboardShouldPersistTaps="handled"
					contentContainerStyle={styles.content}
					ListHeaderComponent={
						<View style={styles.header}>
							{top}
							{contacts.length > 0 && (
								<View style={styles.search}>
									<GroupLabel
										label={picked.length > 0 ? `Contacts · ${picked.length} picked` : "Contacts"}
									/>
									<SearchPill value={search} onChangeText={setSearch} />
								</View>
							)}
						</View>
					}
					ListEmptyComponent={
						contacts.length > 0 ? (
							<NothingFound />
						) : (
							<EmptyState
								icon="person-add"
								title="No contacts to add"
								message="Add people by Secure ID from New chat, then pick them here."
							/>
						)
					}
				/>
				<View style={styles.footer}>
					<PickedChips contacts={picked} onRemove={toggle} />
					{footer}
				</View>
			</AboveKeyboard>
		</ScreenFrame>
	);
}

const styles = StyleSheet.create({
	content: { ...column, flexGrow: 1, padding: space.lg },
	header: { gap: space.xl, paddingBottom: space.md },
	search: { gap: space.sm },
	footer: { ...column, gap: space.sm, padding: space.lg, paddingTop: space.sm },
});
