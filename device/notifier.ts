import * as Notifications from "expo-notifications";
import type { Notifier, PermissionStatus } from "@/src/ports/notifications";

const CHANNEL_ID = "messages";

// Not by `status`, which on Android 13 and later says "denied" before the user has been asked.
function toStatus({
	granted,
	canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionStatus {
	if (granted) return "granted";
	return canAskAgain ? "undetermined" : "denied";
}

/** Android needs the channel both to ask and to show. On iOS this does nothing. */
async function ensureChannel(): Promise<void> {
	await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
		name: "Messages",
		importance: Notifications.AndroidImportance.HIGH,
		lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
	});
}

/** Local notifications only: it never asks Apple or Google for a push token. */
export function createNotifier(): Notifier {
	Notifications.setNotificationHandler({
		handleNotification: async ({ request }) => ({
			shouldShowBanner: !request.content.data?.isSilent,
			shouldShowList: true,
			shouldPlaySound: true,
			shouldSetBadge: false,
		}),
	});

	return {
		permission: async () => toStatus(await Notifications.getPermissionsAsync()),
		async requestPermission() {
			await ensureChannel();
			return (await Notifications.requestPermissionsAsync()).granted ? "granted" : "denied";
		},
		async show({ id, title, body, href, isSilent = false }) {
			await ensureChannel();
			await Notifications.scheduleNotificationAsync({
				identifier: id,
				content: { title, body, sound: !isSilent, data: { href, isSilent } },
				trigger: { channelId: CHANNEL_ID },
			});
		},
		dismiss: (id) => Notifications.dismissNotificationAsync(id),
		async shownIds() {
			const shown = await Notifications.getPresentedNotificationsAsync();
			return shown.map(({ request }) => request.identifier);
		},
		onTap(listener) {
			function report(response: Notifications.NotificationResponse | null): void {
				const href = response?.notification.request.content.data?.href;
				if (typeof href !== "string") return;
				Notifications.clearLastNotificationResponse();
				listener(href);
			}
			const subscription = Notifications.addNotificationResponseReceivedListener(report);
			report(Notifications.getLastNotificationResponse());
			return () => subscription.remove();
		},
	};
}
