import { formatSecureId } from "@alcove/protocol/secure-id";
import type { ReactElement } from "react";
import { View } from "react-native";
import { PersonAvatar } from "@/components/people/person-avatar";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Touchable } from "@/components/ui/touchable";
import type { Contact } from "@/hooks/useContacts";
import { iconSize, radius, themedStyles } from "@/theme";

interface PickRowProps {
	contact: Contact;
	isPicked: boolean;
	onToggle: (id: string) => void;
}

export function PickRow({ contact, isPicked, onToggle }: PickRowProps): ReactElement {
	const styles = useStyles();
	return (
		<Touchable role="checkbox" aria-checked={isPicked} onPress={() => onToggle(contact.id)}>
			<Row
				label={contact.name}
				detail={formatSecureId(contact.secureId)}
				leading={<PersonAvatar profile={contact} />}
				trailing={
					<View style={[styles.ring, isPicked && styles.filled]}>
						{isPicked && <Icon name="checkmark" size="sm" color="onInk" />}
					</View>
				}
			/>
		</Touchable>
	);
}

const useStyles = themedStyles((colors) => ({
	ring: {
		alignItems: "center",
		justifyContent: "center",
		width: iconSize.lg,
		height: iconSize.lg,
		borderRadius: radius.pill,
		borderWidth: 1.5,
		borderColor: colors.outline,
	},
	filled: { borderColor: colors.ink, backgroundColor: colors.ink },
}));
