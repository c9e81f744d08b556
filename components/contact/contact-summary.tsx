import { formatSecureId } from "@alcove/protocol/secure-id";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { NamePlate } from "@/components/people/name-plate";
import { PersonAvatar } from "@/components/people/person-avatar";
import { IconButton } from "@/components/ui/icon-button";
import { LinkRow, Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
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
			<NamePlate
				avatar={<PersonAvatar profile={profile} size="xl" />}
				name={nameOf(person)}
				detail={profile?.nickname && `Goes by ${profile.displayName}`}
			/>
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
					<LinkRow label="Nickname" icon="create" onPress={() => setNaming(true)} />
				</RowGroup>
			)}
			{isNaming && <NicknameDialog person={person} onClose={() => setNaming(false)} />}
		</>
	);
}

const styles = StyleSheet.create({ copy: { margin: -space.sm } });
