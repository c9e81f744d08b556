import type { Notifier } from "@/src/ports/notifications";
import type { NotificationPermission } from "./notification-permission";

/** A tray above the app. It takes room only while it holds something, and covers nothing. */
export function createNotifier(permission: NotificationPermission): Notifier {
	const tray = Object.assign(document.createElement("aside"), {
		className: "notification-tray",
		ariaLabel: "Notification tray",
	});
	document.body.prepend(tray);
	const shown = new Map<string, HTMLElement>();
	const tapListeners = new Set<(href: string) => void>();

	function remove(id: string): void {
		shown.get(id)?.remove();
		shown.delete(id);
	}

	return {
		permission: permission.status,
		requestPermission: permission.status,
		async show({ id, title, body = "", href }) {
			if ((await permission.status()) !== "granted") return;
			const item = document.createElement("button");
			item.append(
				Object.assign(document.createElement("strong"), { textContent: title }),
				` ${body}`,
			);
			item.addEventListener("click", () => {
				remove(id);
				for (const listener of tapListeners) listener(href);
			});
			remove(id);
			shown.set(id, item);
			tray.prepend(item);
		},
		dismiss: async (id) => remove(id),
		shownIds: async () => [...shown.keys()],
		onTap(listener) {
			tapListeners.add(listener);
			return () => tapListeners.delete(listener);
		},
	};
}
