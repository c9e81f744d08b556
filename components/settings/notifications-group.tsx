import type { ReactElement } from "react";
import { LinkRow, SwitchRow } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { useShell } from "@/contexts/shell";
import { useAction } from "@/hooks/useAction";
import { useObserved } from "@/hooks/useObserved";
import { usePreference } from "@/hooks/usePreference";

const WITHOUT_BACKGROUND =
	"An iPhone can’t wake a closed app without Apple’s push service, which Alcove doesn’t use. Messages and calls arrive while Alcove is open.";

export function NotificationsGroup(): ReactElement {
	const { device, notifications } = useShell();
	const permission = useObserved(notifications.permission);
	const previews = usePreference("showsPreviews");
	const connection = usePreference("staysConnected");
	const isDenied = permission === "denied";
	const allow = useAction(
		isDenied ? device.launcher.openSettings : notifications.requestPermission,
	);

	return (
		<RowGroup
			label="Notifications"
			note={device.backgroundConnection ? undefined : WITHOUT_BACKGROUND}
		>
			{permission !== "granted" && (
				<LinkRow
					danger
					icon="notifications-off"
					label="Notifications are off"
					detail={`You see messages and calls only while Alcove is open. ${isDenied ? "Turn them on in the phone’s settings." : "Tap to turn them on."}`}
					onPress={allow.run}
				/>
			)}
			<SwitchRow
				icon="notifications"
				label="Notification previews"
				detail="Show the sender and the text, even while Alcove is locked."
				{...previews}
			/>
			{device.backgroundConnection && (
				<SwitchRow
					icon="pulse"
					label="Background connection"
					detail="Receive messages and calls while Alcove is closed. Uses some battery."
					{...connection}
				/>
			)}
		</RowGroup>
	);
}
