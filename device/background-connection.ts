import BackgroundService from "react-native-background-actions";
import type { BackgroundConnection } from "@/src/ports/notifications";

/** The task has no work. While it lasts, Android keeps the process and its timers running. */
function untilStopped(): Promise<void> {
	return new Promise(() => {});
}

/** An Android foreground service. plugins/messaging-service.ts declares its type. */
export const backgroundConnection: BackgroundConnection = {
	async start() {
		if (BackgroundService.isRunning()) return;
		await BackgroundService.start(untilStopped, {
			taskName: "connection",
			taskTitle: "Background connection",
			taskDesc: "Alcove is ready to receive messages",
			taskIcon: { name: "notification_icon", type: "drawable" },
			foregroundServiceType: ["remoteMessaging"],
		});
	},
	stop: () => BackgroundService.stop(),
};
