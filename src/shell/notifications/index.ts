import type { PermissionStatus } from "../../ports/notifications";
import { type Observable, observable } from "../../support/observable";
import type { ShellParts } from "../parts";
import { parsePlace } from "../place";
import { switchProfile } from "../profile-actions";
import { startAnnouncer } from "./announcer";

export interface Notifications {
	permission: Observable<PermissionStatus>;
	requestPermission(): Promise<void>;
	/** Asks for the permission, unless the app has done so before. */
	askOnce(): void;
	/** Once the profiles are open: answers taps, and keeps the background connection as wanted. */
	start(): void;
}

export function createNotifications(shell: ShellParts): Notifications {
	const { device, preferences, profiles, tasks } = shell;
	const { notifier, lifecycle, backgroundConnection } = device;
	const permission = observable<PermissionStatus>("undetermined");
	profiles.onOpened(({ id, client }) => startAnnouncer(shell, id, client));

	const review = tasks.chore("reviewing notification settings", async () => {
		permission.set(await notifier.permission());
		const isWanted =
			permission.get() === "granted" &&
			preferences.get().staysConnected &&
			profiles.get().length > 0;
		if (!isWanted) await backgroundConnection?.stop();
		// Android lets only an app that is on screen start a foreground service.
		else if (lifecycle.phase() === "active") await backgroundConnection?.start();
	});

	async function requestPermission(): Promise<void> {
		await notifier.requestPermission();
		await preferences.update({ hasAskedToNotify: true });
	}

	function open(tapped: string): void {
		const { profileId, href } = parsePlace(tapped);
		if (profiles.find(profileId))
			tasks.detach("opening a notification", switchProfile(shell, profileId, href));
	}

	return {
		permission,
		requestPermission,
		askOnce() {
			if (!preferences.get().hasAskedToNotify)
				tasks.detach("asking to notify", requestPermission());
		},
		start() {
			tasks.onStop(notifier.onTap(open));
			for (const subscribe of [lifecycle.onChange, preferences.subscribe, profiles.subscribe])
				tasks.onStop(subscribe(review));
			review();
		},
	};
}
