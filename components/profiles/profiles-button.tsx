import { useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { Touchable } from "@/components/ui/touchable";
import { ClientContext } from "@/contexts/client";
import { useProfile } from "@/contexts/profile";
import { useProfiles } from "@/hooks/useProfiles";
import { useUnreadTotal } from "@/hooks/useUnreadTotal";
import { MAX_PROFILES, PROFILE_LIMIT_NOTE } from "@/src/shell/profiles";
import { radius, space, themedStyles } from "@/theme";
import { ProfileAvatar } from "./profile-avatar";
import { ProfileSwitcher } from "./profile-switcher";

/** The avatar on Chats, which opens the switcher. */
export function ProfilesButton(): ReactElement {
	const router = useRouter();
	const front = useProfile();
	const profiles = useProfiles();
	const isFull = profiles.length === MAX_PROFILES;
	const [isOpen, setOpen] = useState(false);

	function goTo(href: string): void {
		setOpen(false);
		router.navigate(href);
	}

	return (
		<>
			<Touchable aria-label="Profiles" pressedScale={0.9} onPress={() => setOpen(true)}>
				<ProfileAvatar color={front.settings.color} />
				{profiles.map(
					({ id, client }) =>
						client &&
						id !== front.id && (
							<ClientContext key={id} value={client}>
								<UnreadDot />
							</ClientContext>
						),
				)}
			</Touchable>
			{isOpen && (
				<ProfileSwitcher onClose={() => setOpen(false)}>
					<RowGroup note={isFull ? PROFILE_LIMIT_NOTE : undefined}>
						<Row
							icon="moon"
							label="Label and quiet hours"
							onPress={() => goTo("/profiles/options")}
						/>
						<Row
							icon="add"
							label="Add profile"
							disabled={isFull}
							onPress={() => goTo("/profiles/add")}
						/>
					</RowGroup>
				</ProfileSwitcher>
			)}
		</>
	);
}

function UnreadDot(): ReactElement | null {
	const styles = useStyles();
	if (useUnreadTotal() === 0) return null;
	return <View role="img" aria-label="Unread in another profile" style={styles.dot} />;
}

const useStyles = themedStyles((colors) => ({
	dot: {
		position: "absolute",
		top: -space.xxs,
		end: -space.xxs,
		width: space.lg,
		height: space.lg,
		borderRadius: radius.pill,
		borderWidth: space.xxs,
		borderColor: colors.ground,
		backgroundColor: colors.ink,
	},
}));
