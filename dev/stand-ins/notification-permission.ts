import type { PermissionStatus } from "@/src/ports/notifications";
import { systemPrompt } from "./system-prompt";

export interface NotificationPermission {
	status(): Promise<PermissionStatus>;
	openSettings(): Promise<void>;
}

const CHOICES: Record<string, PermissionStatus> = {
	"Don't allow": "denied",
	Allow: "granted",
};

/** Granted until it is changed in the stand-in for the phone's settings. */
export function createNotificationPermission(
	deviceName: string,
	isDenied: boolean,
): NotificationPermission {
	const key = `${deviceName}/notifications`;
	return {
		async status() {
			return CHOICES[localStorage.getItem(key) ?? ""] ?? (isDenied ? "denied" : "granted");
		},
		async openSettings() {
			const question = "Allow Alcove to show notifications?";
			const choice = await systemPrompt("Phone settings", question, Object.keys(CHOICES));
			if (choice) localStorage.setItem(key, choice);
			// Coming back from a phone's settings makes the app active again.
			document.dispatchEvent(new Event("visibilitychange"));
		},
	};
}
