import type { Unsubscribe } from "./system";

/** A wake-up. It names the token that it is for and nothing else. */
interface PushNotification {
	token: string;
}

export interface PushGateway {
	register(token: string): Promise<void>;
	unregister(): Promise<void>;
	onNotification(handler: (notification: PushNotification) => void): Unsubscribe;
}

/** Tells a vendor-free gateway that the app's own connection has brought something. */
export type WakeSource = (wake: () => void) => Unsubscribe;

/** Keeps the app, and so its connection, running in the background. */
export interface BackgroundConnection {
	start(): Promise<void>;
	stop(): Promise<void>;
}

export type PermissionStatus = "granted" | "denied" | "undetermined";

export interface LocalNotification {
	/** Showing another with the same id replaces it. */
	id: string;
	title: string;
	body?: string;
	/** The route that a tap opens. */
	href: string;
	/** Without sound or vibration. */
	isSilent?: boolean;
}

export interface Notifier {
	permission(): Promise<PermissionStatus>;
	requestPermission(): Promise<PermissionStatus>;
	show(notification: LocalNotification): Promise<void>;
	dismiss(id: string): Promise<void>;
	/** The ids of those in the tray, which outlive the app's process. */
	shownIds(): Promise<string[]>;
	/** Also reports the tap that started the app. */
	onTap(listener: (href: string) => void): Unsubscribe;
}
