import { formatSecureId } from "@alcove/protocol/secure-id";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { PersonAvatar } from "@/components/people/person-avatar";
import { IconButton } from "@/components/ui/icon-button";
import { LinkRow, Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { Text } from "@/components/ui/text";
import { useCopy } from "@/hooks/useCopy";
import { nameOf, type Person } from "@/src/stores/people";
import { space } from "@/theme";
import { NicknameDialog } from "./nickname-dialog";

export function ContactSummary({ person }: { person: Person }): ReactElement {
	const copy = useCopy();
	const [isNaming, setNaming] = useState(false);
	const { profile } = person;
	return (
		<>
			<View style={styles.portrait}>
				<PersonAvatar profile={profile} size="xl" />
				<View style={styles.names}>
					<Text variant="title" centered>
						{nameOf(person)}
					</Text>
					{profile?.nickname ? (
						<Text variant="detail" color="muted" centered>
							Goes by {profile.displayName}
						</Text>
					) : null}
				</View>
			</View>
			{profile && (
				<RowGroup>
					<Row
						label={formatSecureId(profile.secureId)}
						detail="Secure ID"
						icon="key"
						trailing={
							<IconButton
								label="Copy"
								icon="copy"
								variant="plain"
								onPress={() => copy(formatSecureId(profile.secureId))}
								style={styles.copy}
							/>
						}
					/>
					<LinkRow label="Nickname" icon="pencil" onPress={() => setNaming(true)} />
				</RowGroup>
			)}
			{isNaming && <NicknameDialog person={person} onClose={() => setNaming(false)} />}
		</>
	);
}

const styles = StyleSheet.create({
	portrait: { alignItems: "center", gap: space.md, paddingTop: space.sm },
	names: { gap: space.xxs, maxWidth: "100%" },
	copy: { margin: -space.sm },
});
