import type { ReactElement } from "react";
import { View } from "react-native";
import { Avatar } from "@/components/ui/avatar";
import { CountBadge } from "@/components/ui/count-badge";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { ClientContext, useClient } from "@/contexts/client";
import { useProfile } from "@/contexts/profile";
import { useUnreadTotal } from "@/hooks/useUnreadTotal";
import { useValue } from "@/hooks/useValue";
import { type LocalProfile, labelOf } from "@/src/shell/profile";
import { isQuiet } from "@/src/shell/quiet";
import { connectionStatus } from "@/src/stores/connection";
import { hostOf } from "@/src/text/server-address";
import { ProfileAvatar } from "./profile-avatar";

const CONNECTION_NOTES = {
	online: null,
	connecting: null,
	offline: "Offline",
	version_mismatch: "Update needed",
};

interface ProfileRowProps {
	profile: LocalProfile;
	onPress: () => void;
}

export function ProfileRow({ profile, onPress }: ProfileRowProps): ReactElement {
	if (!profile.client) {
		return (
			<Row
				leading={<Avatar name="" />}
				label={labelOf(profile)}
				detail="Can’t be opened"
				onPress={onPress}
			/>
		);
	}
	return (
		<ClientContext value={profile.client}>
			<RunningRow profile={profile} onPress={onPress} />
		</ClientContext>
	);
}

function RunningRow({ profile, onPress }: ProfileRowProps): ReactElement {
	const { settings } = profile;
	const { clock } = useClient();
	const isInFront = useProfile().id === profile.id;
	const unread = useUnreadTotal();
	const notes = [
		hostOf(settings.serverUrl),
		CONNECTION_NOTES[useValue(connectionStatus)],
		isQuiet(settings, clock.now()) && (settings.isPaused ? "Paused" : "Quiet hours"),
	];
	return (
		<Row
			leading={<ProfileAvatar color={settings.color} />}
			label={labelOf(profile)}
			detail={notes.filter(Boolean).join(" · ")}
			trailing={
				<>
					<CountBadge count={unread} label="unread" />
					{isInFront && (
						<View role="img" aria-label="In use">
							<Icon name="checkmark" />
						</View>
					)}
				</>
			}
			onPress={onPress}
		/>
	);
}
