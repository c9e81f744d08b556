import { formatSecureId } from "@alcove/protocol/secure-id";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { PersonAvatar } from "@/components/people/person-avatar";
import { IconButton } from "@/components/ui/icon-button";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { Text } from "@/components/ui/text";
import { useCopy } from "@/hooks/useCopy";
import { nameOf, type Person } from "@/src/stores/people";
import { space } from "@/theme";

export function ContactSummary({ person }: { person: Person }): ReactElement {
	const copy = useCopy();
	const secureId = person.profile && formatSecureId(person.profile.secureId);
	return (
		<>
			<View style={styles.portrait}>
				<PersonAvatar profile={person.profile} size="xl" />
				<Text variant="title" centered style={styles.name}>
					{nameOf(person)}
				</Text>
			</View>
			{secureId ? (
				<RowGroup label="Secure ID">
					<Row
						label={secureId}
						trailing={
							<IconButton
								label="Copy"
								icon="copy"
								variant="plain"
								onPress={() => copy(secureId)}
								style={styles.copy}
							/>
						}
					/>
				</RowGroup>
			) : null}
		</>
	);
}

const styles = StyleSheet.create({
	portrait: { alignItems: "center", gap: space.md, paddingTop: space.sm },
	name: { maxWidth: "100%" },
	copy: { margin: -space.sm },
});
