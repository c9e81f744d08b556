import type { LocalNotification, Notifier, PermissionStatus } from "@/src/ports/notifications";
import { createSignal } from "@/src/support/signal";

export interface FakeNotifier extends Notifier {
	status: PermissionStatus;
	/** What the user says when asked. */
	answer: PermissionStatus;
	tray: Map<string, LocalNotification>;
	/** All that were ever shown, oldest first. */
	history: LocalNotification[];
	tap(id: string): void;
}

export function fakeNotifier(): FakeNotifier {
	const taps = createSignal<string>();
	const tray = new Map<string, LocalNotification>();
	const notifier: FakeNotifier = {
		status: "undetermined",
		answer: "granted",
		tray,
		history: [],
		permission: async () => notifier.status,
		async requestPermission() {
			if (notifier.status === "undetermined") notifier.status = notifier.answer;
			return notifier.status;
		},
		async show(notification) {
			if (notifier.status !== "granted") return;
			tray.set(notification.id, notification);
			notifier.history.push(notification);
		},
		async dismiss(id) {
			tray.delete(id);
		},
		shownIds: async () => [...tray.keys()],
		onTap: taps.subscribe,
		tap(id) {
			const notification = tray.get(id);
			if (!notification) throw new Error("The tray holds no such notification");
			tray.delete(id);
			taps.emit(notification.href);
		},
	};
	return notifier;
}
